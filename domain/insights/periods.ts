import { DomainError, throwIfRefused } from '../errors/DomainError';
import {
  addCalendarDays,
  countDaysBetween,
  getBusinessDate,
  getBusinessDayRange,
} from '../time/calendar';
import type { CalendarDate, EpochMs } from '../time/types';
import type { Venue } from '../venues/types';

import type { BusinessDay, DateRange, Period } from './types';

export const MAX_RANGE_DAY_COUNT = 366;

export function countRangeDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function getRangeDates(range: DateRange): CalendarDate[] {
  return Array.from({ length: countRangeDays(range) }, (_value, index) =>
    addCalendarDays(range.startDate, index),
  );
}

export function isDateInRange(date: CalendarDate, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

export function getRangeEndingOn(endDate: CalendarDate, dayCount: number): DateRange {
  return { startDate: addCalendarDays(endDate, 1 - dayCount), endDate };
}

export function getPreviousRange(range: DateRange): DateRange {
  return getRangeEndingOn(addCalendarDays(range.startDate, -1), countRangeDays(range));
}

export function checkDateRange(range: DateRange): DomainError | null {
  const dayCount = countRangeDays(range);
  if (dayCount < 1) {
    return new DomainError(
      'rangeReversed',
      `endDate ${range.endDate} precedes startDate ${range.startDate}`,
    );
  }
  if (dayCount > MAX_RANGE_DAY_COUNT) {
    return new DomainError('rangeTooLong', `the range has ${dayCount} days`, {
      dayCount,
      limit: MAX_RANGE_DAY_COUNT,
    });
  }
  return null;
}

export function resolvePeriod(period: Period, today: CalendarDate): DateRange {
  const { dayCount, startDate, endDate } = period;
  if (dayCount && !startDate && !endDate) return getRangeEndingOn(today, dayCount);
  if (dayCount || !startDate || !endDate)
    throw new DomainError('periodIncomplete', 'send either dayCount, or startDate and endDate');
  throwIfRefused(checkDateRange({ startDate, endDate }));
  return { startDate, endDate };
}

function getFollowingDay(day: BusinessDay, timeZone: string): BusinessDay {
  const businessDate = addCalendarDays(day.businessDate, 1);
  // A move across the date line can put this date's cutoff in the past. The day is then empty.
  const endAt = Math.max(day.endAt, getBusinessDayRange(businessDate, timeZone).endAt);
  return { businessDate, timeZone, startAt: day.endAt, endAt };
}

function getFirstDay({ createdAt, timeZone }: Pick<Venue, 'createdAt' | 'timeZone'>): BusinessDay {
  const businessDate = getBusinessDate(createdAt, timeZone);
  return { businessDate, timeZone, ...getBusinessDayRange(businessDate, timeZone) };
}

/** The business days that have no stored DailyStats. */
export interface UnstoredDays {
  finishedDays: BusinessDay[];
  currentDay: BusinessDay;
}

export function getUnstoredDays(
  venue: Pick<Venue, 'createdAt' | 'timeZone'>,
  lastStoredDay: BusinessDay | undefined,
  now: EpochMs,
): UnstoredDays {
  const finishedDays: BusinessDay[] = [];
  let day = lastStoredDay ? getFollowingDay(lastStoredDay, venue.timeZone) : getFirstDay(venue);
  while (day.endAt <= now) {
    finishedDays.push(day);
    day = getFollowingDay(day, venue.timeZone);
  }
  return { finishedDays, currentDay: day };
}
