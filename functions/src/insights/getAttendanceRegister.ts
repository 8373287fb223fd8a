import { getRangeEndingOn } from '@floorcall/domain/insights/periods';

import type { VenueQuery } from '../pipeline/definitions';

import { loadTimeRange, loadUnstoredDays } from './dayReads';
import { loadRegisterRecords } from './registerReads';

export const getAttendanceRegister: VenueQuery<'getAttendanceRegister'> = {
  permission: 'manageVenue',
  async execute(context, input) {
    const unstoredDays = await loadUnstoredDays(context);
    const today = unstoredDays.currentDay.businessDate;
    const businessDate = input.businessDate ?? today;
    const timeRange = await loadTimeRange(context, unstoredDays, getRangeEndingOn(businessDate, 1));
    const records = await loadRegisterRecords(context, timeRange);
    return { businessDate, today, records: records.reverse() };
  },
};
