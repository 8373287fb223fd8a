import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkTableRunning } from '@floorcall/domain/tables/rules';

import type { Activity } from '../activity/activityWrites';
import type { VenueWriteContext } from '../pipeline/context';
import type { VenueCommand } from '../pipeline/definitions';

import { createTableActivity } from './tableActivity';
import { loadTable } from './tableReads';

async function setTableStatus(
  context: VenueWriteContext,
  tableId: string,
  status: 'open' | 'breaking',
): Promise<Activity | null> {
  const table = await loadTable(context, tableId);
  throwIfRefused(checkTableRunning(table));
  if (table.status === status) return null;

  context.writes.update(context.refs.tables.doc(tableId), { status });
  return createTableActivity(status === 'breaking' ? 'tableMarkedBreaking' : 'tableResumed', table);
}

export const markTableBreaking: VenueCommand<'markTableBreaking'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { tableId }) => [refs.tables.doc(tableId)],
  execute: async (context, { tableId }) => ({
    activity: await setTableStatus(context, tableId, 'breaking'),
  }),
};

export const resumeTable: VenueCommand<'resumeTable'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { tableId }) => [refs.tables.doc(tableId)],
  execute: async (context, { tableId }) => ({
    activity: await setTableStatus(context, tableId, 'open'),
  }),
};
