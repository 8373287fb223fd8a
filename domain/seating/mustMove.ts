import { DomainError } from '../errors/DomainError';
import { getTableGuests } from '../floor/selectors';
import type { Floor } from '../floor/types';
import type { Guest } from '../guests/types';
import { checkSameGame, checkTableOpen, checkTableRunning } from '../tables/rules';
import type { Table } from '../tables/types';

import { getRequiredSeat } from './rules';

/** The players who must move to `mainTableId`, in the order in which they sat down. */
export function getMustMoveQueue(
  floor: Pick<Floor, 'tables' | 'seats' | 'guests'>,
  mainTableId: string,
): Guest[] {
  return [...floor.tables.values()]
    .filter((table) => table.mainTableId === mainTableId)
    .flatMap((table) => getTableGuests(floor, table))
    .sort((first, second) => getRequiredSeat(first).seatedAt - getRequiredSeat(second).seatedAt);
}

function leadsToTable(
  startTable: Table,
  tableId: string,
  tablesById: ReadonlyMap<string, Table>,
): boolean {
  if (startTable.id === tableId) return true;
  const mainTable = startTable.mainTableId && tablesById.get(startTable.mainTableId);
  return mainTable ? leadsToTable(mainTable, tableId, tablesById) : false;
}

/** Links may form a chain but no cycle. `tablesById` holds at least the chain from `mainTable` on. */
export function checkMainTable(
  table: Table,
  mainTable: Table,
  tablesById: ReadonlyMap<string, Table>,
): DomainError | null {
  if (leadsToTable(mainTable, table.id, tablesById)) {
    return new DomainError(
      'mainTableCycle',
      `mainTableId ${mainTable.id} leads back to tableId ${table.id}`,
      { label: table.label, mainLabel: mainTable.label },
    );
  }
  return checkTableRunning(table) ?? checkTableOpen(mainTable) ?? checkSameGame(table, mainTable);
}
