import { DomainError } from '@floorcall/domain/errors/DomainError';
import { isTableRunning } from '@floorcall/domain/tables/rules';

import type { VenueCommand } from '../pipeline/definitions';
import { incrementCounter } from '../venues/summaryWrites';

import { createTableActivity } from './tableActivity';
import { loadTable } from './tableReads';

export const removeTable: VenueCommand<'removeTable'> = {
  permission: 'manageVenue',
  getPrefetchRefs: (refs, { tableId }) => [refs.tables.doc(tableId)],
  async execute(context, { tableId }) {
    const table = await loadTable(context, tableId);
    if (isTableRunning(table)) {
      throw new DomainError('tableNotClosed', `tableId ${tableId} is ${table.status}`, {
        label: table.label,
      });
    }

    context.writes.delete(context.refs.tables.doc(tableId));
    incrementCounter(context, 'tableCount', -1);
    return { activity: createTableActivity('tableRemoved', table) };
  },
};
