import type { ActivityLogEntry } from '@floorcall/domain/activity/types';
import { getRangeEndingOn } from '@floorcall/domain/insights/periods';

import { loadTimeRange, loadUnstoredDays } from '../insights/dayReads';
import { whereInRange } from '../insights/historyReads';
import type { VenueQuery } from '../pipeline/definitions';

import { createLogQuery, describeEntries, matchesTable } from './activityReads';

const DEFAULT_PAGE_SIZE = 40;

export const getActivityLog: VenueQuery<'getActivityLog'> = {
  permission: 'manageVenue',
  async execute(context, { businessDate, cursor, pageSize = DEFAULT_PAGE_SIZE, ...filter }) {
    // One entry more than a page shows whether another page follows.
    const limit = pageSize + 1;
    let query = createLogQuery(context, filter).limit(limit);
    if (businessDate) {
      const range = getRangeEndingOn(businessDate, 1);
      const timeRange = await loadTimeRange(context, await loadUnstoredDays(context), range);
      query = whereInRange(query, 'at', timeRange);
    }
    const entries: ActivityLogEntry[] = [];
    let position = cursor;
    do {
      const batch = await context.reader.query(
        position ? query.startAfter(position.at, position.id) : query,
      );
      entries.push(...batch.filter((entry) => matchesTable(entry, filter)));
      position = batch[limit - 1];
    } while (position && entries.length < limit);

    const lastEntry = entries.length > pageSize ? entries[pageSize - 1] : undefined;
    return {
      items: await describeEntries(context, entries.slice(0, pageSize)),
      nextCursor: lastEntry ? { at: lastEntry.at, id: lastEntry.id } : null,
    };
  },
};
