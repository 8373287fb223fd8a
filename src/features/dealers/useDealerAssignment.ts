import { getDealerName } from '@floorcall/domain/dealers/rules';
import type { DealerShift } from '@floorcall/domain/dealers/types';
import { findDealerShift } from '@floorcall/domain/floor/selectors';
import type { Table } from '@floorcall/domain/tables/types';

import { showToast } from '../../components/toast';
import type { ActionOptions } from '../../hooks/useAction';
import { useCommand, type Command } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { useFloorStore } from '../../stores/floorStore';

interface DealerAssignment extends Command<'assignDealer'> {
  /** Asks first if the dealer is at another table. Resolves to true once they are assigned. */
  assignDealer: (shift: DealerShift, table: Table) => Promise<boolean>;
}

/** The table that the dealer is at. */
export function useShiftTable(shift: DealerShift | undefined): Table | undefined {
  return useFloorStore((floor) => (shift?.tableId ? floor.tables.get(shift.tableId) : undefined));
}

export function useDealerAssignment(options?: ActionOptions): DealerAssignment {
  const command = useCommand('assignDealer', options);
  const requestConfirmation = useConfirm();

  async function assignDealer(shift: DealerShift, table: Table): Promise<boolean> {
    const floor = useFloorStore.getState();
    const name = getDealerName(shift);
    const currentTable = shift.tableId ? floor.tables.get(shift.tableId) : undefined;
    const replacedShift = findDealerShift(floor, table.dealerUserId);
    const replacementText = replacedShift
      ? ` ${getDealerName(replacedShift)} comes off ${table.label}.`
      : '';
    const isReassignmentConfirmed =
      currentTable !== undefined &&
      (await requestConfirmation({
        title: `Move ${name} to ${table.label}?`,
        message: `${name} is dealing ${currentTable.label}, which will have no dealer.${replacementText}`,
        confirmLabel: `Move to ${table.label}`,
      }));
    if (currentTable && !isReassignmentConfirmed) return false;

    const result = await command.execute({
      venueId: table.venueId,
      tableId: table.id,
      dealerUserId: shift.userId,
      isReassignmentConfirmed,
    });
    if (result) showToast({ message: `${name} is dealing ${table.label}` });
    return result !== null;
  }

  return { ...command, assignDealer };
}
