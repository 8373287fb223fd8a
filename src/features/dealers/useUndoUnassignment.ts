import { getDealerName } from '@floorcall/domain/dealers/rules';
import type { DealerShift } from '@floorcall/domain/dealers/types';
import type { Table } from '@floorcall/domain/tables/types';

import { showToast, type ToastContent } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';

/** Returns a function that builds the toast's Undo for a dealer who has just left `table`. */
export function useUndoUnassignment(): (
  shift: DealerShift,
  table: Table,
) => ToastContent['action'] {
  const restoreAssignment = useCommand('restoreDealerAssignment');

  async function undoUnassignment(shift: DealerShift, table: Table): Promise<void> {
    const input = { venueId: table.venueId, tableId: table.id, dealerUserId: shift.userId };
    if (await restoreAssignment.execute(input))
      showToast({ message: `${getDealerName(shift)} is back at ${table.label}` });
  }

  return (shift, table) => ({ label: 'Undo', onPress: () => undoUnassignment(shift, table) });
}
