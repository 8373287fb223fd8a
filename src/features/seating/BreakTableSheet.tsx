import { DomainError } from '@floorcall/domain/errors/DomainError';
import type { ErrorCode } from '@floorcall/domain/errors/errorMessages';
import { drawSeats, getDrawnGuestIds, type SeatDraw } from '@floorcall/domain/seating/draw';
import type { Table } from '@floorcall/domain/tables/types';
import { formatCount } from '@floorcall/domain/text/format';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';
import { useRunningTableSubject } from '../tables/useTable';

import { DrawResult } from './DrawResult';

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

/** `T3 closed · 2 moved · 1 on the list`, without a count of zero. */
function formatOutcome(label: string, { assignments, waitlistedGuestIds }: SeatDraw): string {
  const parts = [
    `${label} closed`,
    assignments.length > 0 && `${assignments.length} moved`,
    waitlistedGuestIds.length > 0 && `${waitlistedGuestIds.length} on the list`,
  ];
  return parts.filter(Boolean).join(' · ');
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
    showToast({ message: formatOutcome(label, draw) });
  }

  return (
    <Sheet
      title={`Break ${label}`}
      subtitle="Random draw · nobody has moved yet"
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
