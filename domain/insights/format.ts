import { formatNumber } from '../text/format';
import { formatCalendarDate, formatDuration } from '../time/format';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/types';

import type { DateRange } from './types';

/** Shown for an average that has nothing to average over. */
export const NO_VALUE = '–';

/** One decimal under 10, and none from there on. */
export function formatDecimal(value: number): string {
  return value < 10 ? String(Math.round(value * 10) / 10) : formatNumber(Math.round(value));
}

/** `25 min`, `4.5 h`, `1,250 h` */
export function formatHours(durationMs: number): string {
  if (durationMs > 0 && durationMs < HOUR_MS) return formatDuration(durationMs);
  return `${formatDecimal(durationMs / HOUR_MS)} h`;
}

export function formatPercent(ratio: number | null): string {
  return ratio === null ? NO_VALUE : `${Math.round(ratio * 100)}%`;
}

/** `14 min`, to the nearest minute. */
export function formatWait(durationMs: number | null): string {
  return durationMs === null ? NO_VALUE : formatDuration(durationMs + MINUTE_MS / 2);
}

/** `48 s` or `1 min 12 s`. From ten minutes on, the seconds are left out. */
export function formatResponse(durationMs: number | null): string {
  if (durationMs === null || durationMs >= 10 * MINUTE_MS) return formatWait(durationMs);
  const seconds = Math.round(durationMs / SECOND_MS);
  if (seconds < 60) return `${seconds} s`;
  const minutes = `${Math.floor(seconds / 60)} min`;
  return seconds % 60 === 0 ? minutes : `${minutes} ${seconds % 60} s`;
}

/** `9 PM` */
export function formatHour(hour: number): string {
  return `${hour % 12 || 12} ${hour % 24 < 12 ? 'AM' : 'PM'}`;
}

/** `Jan 9`, `Jan 3–9`, `Dec 27–Jan 2`. Years are shown once a month could be mistaken. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatCalendarDate(startDate, 'MMM d');
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const isAmbiguous = !isSameMonth && startDate.slice(5, 7) === endDate.slice(5, 7);
  if (isAmbiguous) return `${formatCalendarDate(startDate)}–${formatCalendarDate(endDate)}`;
  return `${formatCalendarDate(startDate, 'MMM d')}–${formatCalendarDate(endDate, isSameMonth ? 'd' : 'MMM d')}`;
}
