import { getDealerName, getGivenName } from '@floorcall/domain/dealers/rules';
import type { DealerShift } from '@floorcall/domain/dealers/types';
import { findDealerShift } from '@floorcall/domain/floor/selectors';
import type { Floor } from '@floorcall/domain/floor/types';
import type { FloorRequest } from '@floorcall/domain/floorRequests/types';
import { formatGame } from '@floorcall/domain/tables/games';
import { isTableRunning } from '@floorcall/domain/tables/rules';
import type { Table } from '@floorcall/domain/tables/types';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet, useClose } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';
import { useGrantBreak } from '../floorRequests/useGrantBreak';

import { DealerPickerSheet } from './DealerPickerSheet';
import { useDealerAssignment } from './useDealerAssignment';
import { useUndoUnassignment } from './useUndoUnassignment';

/** The unresolved request for a break by the table's current dealer. */
function findBreakRequest(floor: Floor, table: Table): FloorRequest | undefined {
  return [...floor.floorRequests.values()].find(
    ({ type, tableId, raisedBy }) =>
      type === 'break' && tableId === table.id && raisedBy === table.dealerUserId,
  );
}

function RunningTableSheet({ table }: { table: Table }): ReactNode {
  const closeSheet = useClose();
  const currentShift = useFloorStore((floor) => findDealerShift(floor, table.dealerUserId));
  const assignment = useDealerAssignment({ errorDisplay: 'inline' });
  const unassignDealer = useCommand('unassignDealer', { errorDisplay: 'inline' });
  const breakRequest = useFloorStore((floor) => findBreakRequest(floor, table));
  const grantBreak = useGrantBreak();
  const getUndoAction = useUndoUnassignment();

  async function pickDealer(shift: DealerShift): Promise<void> {
    if (!(await assignment.assignDealer(shift, table))) return;
    closeSheet();
    if (breakRequest && currentShift) await grantBreak(breakRequest, getDealerName(currentShift));
  }

  async function removeDealer(shift: DealerShift): Promise<void> {
    if (!(await unassignDealer.execute({ venueId: shift.venueId, dealerUserId: shift.userId })))
      return;
    closeSheet();
    showToast({ message: `${table.label} has no dealer`, action: getUndoAction(shift, table) });
  }

  return (
    <DealerPickerSheet
      title={`Dealer for ${table.label}`}
      subtitle={`${formatGame(table)} · ${currentShift ? `${getDealerName(currentShift)} is dealing` : 'No dealer'}`}
      header={
        <>
          {breakRequest && currentShift && (
            <Notice
              tone="info"
              icon="cafe"
              message={`${getGivenName(getDealerName(currentShift))} asked for a break. It starts when you pick a dealer.`}
            />
          )}
          <Notice message={assignment.errorMessage ?? unassignDealer.errorMessage} />
        </>
      }
      footer={
        currentShift && (
          <Button
            label={`Take ${getGivenName(getDealerName(currentShift))} off ${table.label}`}
            variant="secondary"
            onPress={() => removeDealer(currentShift)}
            {...unassignDealer.buttonProps}
          />
        )
      }
      isCandidate={(shift) => shift.tableId !== table.id}
      pendingUserId={assignment.pendingInput?.dealerUserId}
      onPick={pickDealer}
    />
  );
}

export function AssignDealerSheet({ route }: RouteProps<'AssignDealer'>): ReactNode {
  const table = useFloorStore((floor) => floor.tables.get(route.params.tableId));
  if (table && isTableRunning(table)) return <RunningTableSheet table={table} />;
  return (
    <Sheet title="Assign a dealer">
      <Notice tone="warning" message="This table is closed. Reopen it to assign a dealer." />
    </Sheet>
  );
}
