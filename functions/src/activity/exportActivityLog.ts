import { formatActivityCsv } from '@floorcall/domain/activity/csv';
import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkExportSize, createCsvFile } from '@floorcall/domain/insights/csv';
import { resolvePeriod } from '@floorcall/domain/insights/periods';

import { loadTimeRange, loadUnstoredDays } from '../insights/dayReads';
import { whereInRange } from '../insights/historyReads';
import type { VenueQuery } from '../pipeline/definitions';

import { createLogQuery, describeEntries, matchesTable } from './activityReads';

export const exportActivityLog: VenueQuery<'exportActivityLog'> = {
  permission: 'manageVenue',
  async execute(context, input) {
    const { reader, venue } = context;
    const unstoredDays = await loadUnstoredDays(context);
    const range = resolvePeriod(input, unstoredDays.currentDay.businessDate);
    const timeRange = await loadTimeRange(context, unstoredDays, range);
    const query = whereInRange(createLogQuery(context, input), 'at', timeRange);
    throwIfRefused(checkExportSize(await reader.count(query)));

    const entries = (await reader.query(query)).filter((entry) => matchesTable(entry, input));
    const items = await describeEntries(context, entries.reverse());
    return createCsvFile(venue.name, 'activity', range, formatActivityCsv(items, venue.timeZone));
  },
};
