import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkMainTable } from '@floorcall/domain/seating/mustMove';
import type { Table } from '@floorcall/domain/tables/types';

import type { VenueContext } from '../pipeline/context';
import type { VenueCommand } from '../pipeline/definitions';

import { createTableActivity } from './tableActivity';
import { loadTable } from './tableReads';

/** `firstTable`, its main table, that table's main table, and so on, by id. */
async function loadTableChain(
  context: VenueContext,
  firstTable: Table,
): Promise<Map<string, Table>> {
  const tablesById = new Map([[firstTable.id, firstTable]]);
  let table = firstTable;
  while (table.mainTableId) {
    table = await loadTable(context, table.mainTableId);
    tablesById.set(table.id, table);
  }
  return tablesById;
}

/** A null `mainTableId` ends the must-move link. */
export const setMainTable: VenueCommand<'setMainTable'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { tableId }) => [refs.tables.doc(tableId)],
  async execute(context, { tableId, mainTableId }) {
    const table = await loadTable(context, tableId);
    if (table.mainTableId === mainTableId) return { activity: null };
    const mainTable = mainTableId === null ? null : await loadTable(context, mainTableId);
    if (mainTable)
      throwIfRefused(checkMainTable(table, mainTable, await loadTableChain(context, mainTable)));

    context.writes.update(context.refs.tables.doc(tableId), { mainTableId });
    if (!mainTable) return { activity: createTableActivity('mainTableCleared', table) };
    return {
      activity: {
        ...createTableActivity('mainTableSet', table, { mainTableLabel: mainTable.label }),
        tableIds: [tableId, mainTable.id],
      },
    };
  },
};
