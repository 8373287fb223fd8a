import { TZDate, tzOffset } from '@date-fns/tz';
import { addDays, differenceInCalendarDays, format, isValid, parseISO } from 'date-fns';

import { MINUTE_MS, SECOND_MS, type CalendarDate, type EpochMs, type TimeRange } from './types';

const CALENDAR_DATE_FORMAT = 'yyyy-MM-dd';

/** The local hour at which one business day ends and the next starts. */
export const CUTOFF_HOUR = 6;

export function isCalendarDate(value: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && isValid(parseISO(value));
}

/** Accepts IANA names only: a fixed offset such as `+02:00` would ignore daylight saving. */
export function isTimeZone(value: string): boolean {
  return /^(UTC|[A-Za-z]+(\/[A-Za-z_-]+)+)$/.test(value) && !isNaN(tzOffset(value, new Date()));
}

const MAX_CACHED_TEXTS = 2000;
const zonedTextsByKey = new Map<string, string>();

/**
 * Formats `time` in `timeZone` with a date-fns pattern, to the second. Results are cached, since
 * on a phone each conversion runs through the slow Intl polyfill.
 */
export function formatZonedTime(time: EpochMs, timeZone: string, pattern: string): string {
  const precisionMs = pattern.includes('s') ? SECOND_MS : MINUTE_MS;
  const roundedTime = Math.floor(time / precisionMs) * precisionMs;
  const key = `${roundedTime} ${timeZone} ${pattern}`;
  const text = zonedTextsByKey.get(key) ?? format(new TZDate(roundedTime, timeZone), pattern);
  if (zonedTextsByKey.size >= MAX_CACHED_TEXTS) zonedTextsByKey.clear();
  zonedTextsByKey.set(key, text);
  return text;
}

export function getCalendarDate(time: EpochMs, timeZone: string): CalendarDate {
  return formatZonedTime(time, timeZone, CALENDAR_DATE_FORMAT);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return format(addDays(parseISO(date), dayCount), CALENDAR_DATE_FORMAT);
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** The instant at which clocks in `timeZone` show `hour:minute` on `date`. */
export function getZonedTime(
  date: CalendarDate,
  timeZone: string,
  hour: number,
  minute = 0,
): EpochMs {
  const day = parseISO(date);
  return new TZDate(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    hour,
    minute,
    timeZone,
  ).getTime();
}

export function getBusinessDate(time: EpochMs, timeZone: string): CalendarDate {
  const date = getCalendarDate(time, timeZone);
  return Number(formatZonedTime(time, timeZone, 'H')) < CUTOFF_HOUR
    ? addCalendarDays(date, -1)
    : date;
}

/** The range is 23 or 25 hours long on a daylight-saving day. */
export function getBusinessDayRange(businessDate: CalendarDate, timeZone: string): TimeRange {
  return {
    startAt: getZonedTime(businessDate, timeZone, CUTOFF_HOUR),
    endAt: getZonedTime(addCalendarDays(businessDate, 1), timeZone, CUTOFF_HOUR),
  };
}

/** The first cutoff strictly after `time`. */
export function getNextCutoff(time: EpochMs, timeZone: string): EpochMs {
  return getBusinessDayRange(getBusinessDate(time, timeZone), timeZone).endAt;
}
