import { getFullName } from '@floorcall/domain/guests/rules';
import {
  getDrawnGuestIds,
  type SeatAssignment,
  type SeatDraw,
} from '@floorcall/domain/seating/draw';
import { formatSeat } from '@floorcall/domain/seating/rules';
import { formatGame } from '@floorcall/domain/tables/games';
import type { Table } from '@floorcall/domain/tables/types';
import { type ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useFloorStore } from '../../stores/floorStore';
import { useIsNarrow } from '../tables/useIsNarrow';
import { useTable } from '../tables/useTable';

function DrawnGuestRow({ guestId, outcome }: { guestId: string; outcome: ReactNode }): ReactNode {
  const guest = useFloorStore((floor) => floor.guests.get(guestId));
  const isNarrow = useIsNarrow();
  const name = guest ? getFullName(guest) : 'Player';
  return (
    <ListRow
      leading={!isNarrow && <Avatar name={name} />}
      title={name}
      subtitle={guest?.seat ? `From seat ${guest.seat.seatNo}` : undefined}
      trailing={outcome}
    />
  );
}

function AssignmentRow({ assignment }: { assignment: SeatAssignment }): ReactNode {
  const { guestId, tableId, seatNo } = assignment;
  const tableLabel = useTable(tableId)?.label ?? 'Removed table';
  return (
    <DrawnGuestRow
      guestId={guestId}
      outcome={
        <Badge icon="arrow-forward" label={formatSeat({ tableLabel, seatNo })} tone="success" />
      }
    />
  );
}

export function DrawResult({ draw, table }: { draw: SeatDraw; table: Table }): ReactNode {
  const { assignments, waitlistedGuestIds } = draw;
  if (getDrawnGuestIds(draw).length === 0)
    return (
      <EmptyState
        picture="checkmark-done"
        title="Nobody to move"
        message={`${table.label} is empty and can close.`}
      />
    );
  return (
    <>
      {assignments.length > 0 && (
        <>
          <SectionLabel label="New seats" />
          <ListGroup>
            {assignments.map((assignment) => (
              <AssignmentRow key={assignment.guestId} assignment={assignment} />
            ))}
          </ListGroup>
        </>
      )}
      {waitlistedGuestIds.length > 0 && (
        <>
          <SectionLabel label={`Head of the ${formatGame(table)} list`} />
          <ListGroup>
            {waitlistedGuestIds.map((guestId, index) => (
              <DrawnGuestRow
                key={guestId}
                guestId={guestId}
                outcome={<Badge label={`List no. ${index + 1}`} tone="info" />}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
