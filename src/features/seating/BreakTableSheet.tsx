import { DomainError } from '@floorcall/domain/errors/DomainError';
import type { ErrorCode } from '@floorcall/domain/errors/errorMessages';
import { getFullName } from '@floorcall/domain/guests/rules';
import {
  drawSeats,
  getDrawnGuestIds,
  type SeatAssignment,
  type SeatDraw,
} from '@floorcall/domain/seating/draw';
import { formatSeat } from '@floorcall/domain/seating/rules';
import { formatGame } from '@floorcall/domain/tables/games';
import type { Table } from '@floorcall/domain/tables/types';
import { formatCount } from '@floorcall/domain/text/format';
import { useState, type ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';
import { useRunningTableSubject } from '../tables/useSheetSubject';
import { useTable } from '../tables/useTable';

/** The refusals that a new draw resolves. After any other, the same draw can be sent again. */
const OUTDATED_DRAW_CODES: readonly ErrorCode[] = [
  'seatOccupied',
  'seatOutOfRange',
  'drawOutdated',
  'guestNotFound',
  'tableBreaking',
  'tableClosed',
  'tableGameMismatch',
  'tableNotFound',
];

function createDraw(table: Table): SeatDraw {
  return drawSeats(useFloorStore.getState(), table, Math.random);
}

function DrawnGuestRow({ guestId, outcome }: { guestId: string; outcome: ReactNode }): ReactNode {
  const guest = useFloorStore((floor) => floor.guests.get(guestId));
  const name = guest ? getFullName(guest) : 'Player';
  return (
    <ListRow
      leading={<Avatar name={name} />}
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

function DrawResult({ draw, table }: { draw: SeatDraw; table: Table }): ReactNode {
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

function TableDraw({ table, onApplied }: { table: Table; onApplied: () => void }): ReactNode {
  const [draw, setDraw] = useState(() => createDraw(table));
  const redistribute = useCommand('redistributeGuests', { errorDisplay: 'inline' });
  const { error } = redistribute;
  const isOutdated = error instanceof DomainError && OUTDATED_DRAW_CODES.includes(error.code);
  const playerCount = getDrawnGuestIds(draw).length;
  const { label } = table;

  function drawAgain(): void {
    redistribute.clearError();
    setDraw(createDraw(table));
  }

  async function applyDraw(): Promise<void> {
    if (!(await redistribute.execute({ venueId: table.venueId, tableId: table.id, ...draw })))
      return;
    onApplied();
    showToast({
      message: `${label} closed · ${draw.assignments.length} moved, ${draw.waitlistedGuestIds.length} on the list`,
    });
  }

  return (
    <Sheet
      title={`Break ${label}`}
      subtitle="Drawn at random. Nobody moves until you confirm."
      footer={
        isOutdated ? (
          <>
            <Notice
              tone="warning"
              title="Nobody was moved"
              message="A seat was just taken, or the tables changed since this draw."
            />
            <Button label="Draw again" icon="shuffle" onPress={drawAgain} />
          </>
        ) : (
          <>
            <Notice message={redistribute.errorMessage} />
            <Button
              label={
                playerCount === 0
                  ? `Close ${label}`
                  : `Move ${formatCount(playerCount, 'player')} and close ${label}`
              }
              onPress={applyDraw}
              {...redistribute.buttonProps}
            />
          </>
        )
      }
    >
      <DrawResult draw={draw} table={table} />
    </Sheet>
  );
}

export function BreakTableSheet({ route, navigation }: RouteProps<'BreakTable'>): ReactNode {
  const table = useRunningTableSubject(route.params.tableId);
  return table && <TableDraw table={table} onApplied={() => navigation.popTo('Home')} />;
}
