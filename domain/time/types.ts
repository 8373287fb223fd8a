/** An instant, in milliseconds since the Unix epoch. Every stored time has this form. */
export type EpochMs = number;

/** A date without a time zone, as `YYYY-MM-DD`. It stays a string, since `new Date` would shift it. */
export type CalendarDate = string;

export interface TimeRange {
  /** Inclusive. */
  startAt: EpochMs;
  /** Exclusive. */
  endAt: EpochMs;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;
