import { getDealerName, getGivenName } from '@floorcall/domain/dealers/rules';
import type { DealerShift } from '@floorcall/domain/dealers/types';
import { findDealerShift } from '@floorcall/domain/floor/selectors';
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

import { DealerPicker } from './DealerPicker';
import { useDealerAssignment } from './useDealerAssignment';

function RunningTableSheet({ table }: { table: Table }): ReactNode {
  const closeSheet = useClose();
  const currentShift = useFloorStore((floor) => findDealerShift(floor, table.dealerUserId));
  const assignment = useDealerAssignment({ errorDisplay: 'inline' });
  const unassignDealer = useCommand('unassignDealer', { errorDisplay: 'inline' });

  async function pickDealer(shift: DealerShift): Promise<void> {
    if (await assignment.assignDealer(shift, table)) closeSheet();
  }

  async function removeDealer({ venueId, userId }: DealerShift): Promise<void> {
    if (!(await unassignDealer.execute({ venueId, dealerUserId: userId }))) return;
    closeSheet();
    showToast({ message: `${table.label} has no dealer` });
  }

  return (
    <Sheet
      title={`Dealer for ${table.label}`}
      subtitle={`${formatGame(table)} · ${currentShift ? `${getDealerName(currentShift)} is dealing` : 'No dealer'}`}
      header={<Notice message={assignment.errorMessage ?? unassignDealer.errorMessage} />}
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
    >
      <DealerPicker
        isCandidate={(shift) => shift.tableId !== table.id}
        pendingUserId={assignment.pendingInput?.dealerUserId}
        onPick={pickDealer}
      />
    </Sheet>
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
