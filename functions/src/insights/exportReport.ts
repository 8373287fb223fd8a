import { getStaffName } from '@floorcall/domain/activity/names';
import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkExportSize, createCsvFile } from '@floorcall/domain/insights/csv';
import { resolvePeriod, type UnstoredDays } from '@floorcall/domain/insights/periods';
import {
  formatAttendanceCsv,
  formatDailyFiguresCsv,
  formatDealerHoursCsv,
} from '@floorcall/domain/insights/reports';
import type { DateRange, Report } from '@floorcall/domain/insights/types';

import { loadDirectory } from '../activity/activityReads';
import type { VenueContext } from '../pipeline/context';
import type { VenueQuery } from '../pipeline/definitions';

import { loadDailyStats, loadTimeRange, loadUnstoredDays } from './dayReads';
import { createAttendanceQuery, loadRegisterRecords } from './registerReads';

interface ReportDefinition {
  fileSubject: string;
  loadCsv(context: VenueContext, unstoredDays: UnstoredDays, range: DateRange): Promise<string>;
}

const REPORT_DEFINITIONS: Record<Report, ReportDefinition> = {
  dailyFigures: {
    fileSubject: 'daily-figures',
    async loadCsv(context, unstoredDays, range) {
      return formatDailyFiguresCsv(await loadDailyStats(context, unstoredDays, range), range);
    },
  },
  dealerHours: {
    fileSubject: 'dealer-hours',
    async loadCsv(context, unstoredDays, range) {
      const days = await loadDailyStats(context, unstoredDays, range);
      const userIds = days.flatMap((day) => day.dealers.map((dealer) => dealer.userId));
      const directory = await loadDirectory(context, { userIds });
      return formatDealerHoursCsv(days, (userId) => getStaffName(directory, userId));
    },
  },
  attendance: {
    fileSubject: 'attendance',
    async loadCsv(context, unstoredDays, range) {
      const timeRange = await loadTimeRange(context, unstoredDays, range);
      throwIfRefused(
        checkExportSize(await context.reader.count(createAttendanceQuery(context, timeRange))),
      );
      return formatAttendanceCsv(
        await loadRegisterRecords(context, timeRange),
        context.venue.timeZone,
      );
    },
  },
};

export const exportReport: VenueQuery<'exportReport'> = {
  permission: 'manageVenue',
  async execute(context, { report, ...period }) {
    const unstoredDays = await loadUnstoredDays(context);
    const range = resolvePeriod(period, unstoredDays.currentDay.businessDate);
    const { fileSubject, loadCsv } = REPORT_DEFINITIONS[report];
    return createCsvFile(
      context.venue.name,
      fileSubject,
      range,
      await loadCsv(context, unstoredDays, range),
    );
  },
};
