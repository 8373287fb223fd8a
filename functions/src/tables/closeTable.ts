import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkTableClosing } from '@floorcall/domain/tables/rules';

import { loadSeats, loadTable } from './tableReads';
import { endTableLinks, endTableSession } from './tableWrites';
import { releaseTableDealer } from '../dealers/shiftWrites';
import { endTableRequests } from '../floorRequests/floorRequestWrites';
import type { VenueCommand } from '../pipeline/definitions';

export const closeTable: VenueCommand<'closeTable'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { tableId }) => [refs.tables.doc(tableId)],
  async execute(context, { tableId }) {
    const table = await loadTable(context, tableId);
    const seats = await loadSeats(context, table);
    throwIfRefused(checkTableClosing(table, seats.length));

    endTableSession(context, table);
    context.writes.update(context.refs.tables.doc(tableId), {
      status: 'closed',
      openedAt: null,
      sessionId: null,
    });
    await Promise.all([
      releaseTableDealer(context, table),
      endTableRequests(context, tableId),
      endTableLinks(context, tableId),
    ]);
    return {
      activity: {
        action: 'tableClosed',
        targetId: tableId,
        tableIds: [tableId],
        details: { tableLabel: table.label },
      },
    };
  },
};
