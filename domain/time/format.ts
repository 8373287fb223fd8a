import { format, parseISO } from 'date-fns';

import { countDaysBetween, formatZonedTime, getCalendarDate } from './calendar';
import { MINUTE_MS, SECOND_MS, type CalendarDate, type EpochMs } from './types';

/** `9:41 PM` */
export function formatClockTime(time: EpochMs, timeZone: string): string {
  return formatZonedTime(time, timeZone, 'h:mm a');
}

/** `Jan 2, 2027` by default. */
export function formatCalendarDate(date: CalendarDate, pattern = 'MMM d, yyyy'): string {
  return format(parseISO(date), pattern);
}

/** `today`, `yesterday`, `Tuesday`, `Jan 2` or `Dec 19, 2025`. */
export function formatRelativeDay(time: EpochMs, now: EpochMs, timeZone: string): string {
  const date = getCalendarDate(time, timeZone);
  const dayCount = countDaysBetween(date, getCalendarDate(now, timeZone));
  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  if (dayCount < 7) return formatCalendarDate(date, 'EEEE');
  return dayCount < 300 ? formatCalendarDate(date, 'MMM d') : formatCalendarDate(date);
}

/** Whole minutes in `durationMs`; a negative duration counts as zero. */
export function countMinutes(durationMs: number): number {
  return Math.max(0, Math.floor(durationMs / MINUTE_MS));
}

/** `26 min`, `3 h` or `3 h 36 min`. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = countMinutes(durationMs);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** `7:12`, as minutes and seconds. */
export function formatStopwatch(durationMs: number): string {
  const seconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
