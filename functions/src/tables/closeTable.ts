import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkTableClosing } from '@floorcall/domain/tables/rules';

import type { VenueCommand } from '../pipeline/definitions';

import { createTableActivity } from './tableActivity';
import { loadSeats, loadTable } from './tableReads';
import { stopTable } from './tableWrites';

export const closeTable: VenueCommand<'closeTable'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { tableId }) => [refs.tables.doc(tableId)],
  async execute(context, { tableId }) {
    const table = await loadTable(context, tableId);
    const seats = await loadSeats(context, table);
    throwIfRefused(checkTableClosing(table, seats.length));

    await stopTable(context, table);
    return { activity: createTableActivity('tableClosed', table) };
  },
};
