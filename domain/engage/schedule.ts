import { parseISO } from 'date-fns';

import {
  addCalendarDays,
  countDaysBetween,
  formatZonedTime,
  getCalendarDate,
  getZonedTime,
} from '../time/calendar';
import { formatClockTime } from '../time/format';
import { type CalendarDate, DAY_MS, DAYS_PER_WEEK, type EpochMs } from '../time/types';

import type { Schedule, ScheduleInput } from './types';

/** What the clocks of a time zone show at an instant. */
export interface LocalDateTime {
  date: CalendarDate;
  /** `HH:mm` */
  time: string;
}

export function parseSchedule({ startsAt, endsAt }: ScheduleInput): Schedule {
  return { startsAt: parseISO(startsAt).getTime(), endsAt: parseISO(endsAt).getTime() };
}

export function serializeSchedule({ startsAt, endsAt }: Schedule): ScheduleInput {
  return { startsAt: new Date(startsAt).toISOString(), endsAt: new Date(endsAt).toISOString() };
}

export function getLocalDateTime(instant: EpochMs, timeZone: string): LocalDateTime {
  return {
    date: getCalendarDate(instant, timeZone),
    time: formatZonedTime(instant, timeZone, 'HH:mm'),
  };
}

export function getInstant({ date, time }: LocalDateTime, timeZone: string): EpochMs {
  return getZonedTime(date, timeZone, Number(time.slice(0, 2)), Number(time.slice(3)));
}

/** Keeps the time of day, also across a daylight-saving change. */
function addLocalDays(instant: EpochMs, dayCount: number, timeZone: string): EpochMs {
  const { date, time } = getLocalDateTime(instant, timeZone);
  return getInstant({ date: addCalendarDays(date, dayCount), time }, timeZone);
}

function shiftSchedule(schedule: Schedule, dayCount: number, timeZone: string): Schedule {
  return {
    startsAt: addLocalDays(schedule.startsAt, dayCount, timeZone),
    endsAt: addLocalDays(schedule.endsAt, dayCount, timeZone),
  };
}

/** Moves the start, and moves the end with it only if it would otherwise not be later. */
export function moveScheduleStart(schedule: Schedule, startsAt: EpochMs): Schedule {
  if (startsAt < schedule.endsAt) return { ...schedule, startsAt };
  return { startsAt, endsAt: schedule.endsAt + startsAt - schedule.startsAt };
}

/** The same weekday and times, at least a week later and after today. It is for a duplicate. */
export function getRepeatedSchedule(schedule: Schedule, timeZone: string, now: EpochMs): Schedule {
  const elapsedDayCount = countDaysBetween(
    getCalendarDate(schedule.startsAt, timeZone),
    getCalendarDate(now, timeZone),
  );
  const weekCount = Math.max(0, Math.floor(elapsedDayCount / DAYS_PER_WEEK)) + 1;
  return shiftSchedule(schedule, weekCount * DAYS_PER_WEEK, timeZone);
}

function isMultiDay({ startsAt, endsAt }: Schedule): boolean {
  return endsAt - startsAt >= DAY_MS;
}

/** For a list row: `Thu, Jan 14 · 7:00 PM`, or `Jan 14 – Jan 31` from a day's length on. */
export function formatShortSchedule(schedule: Schedule, timeZone: string): string {
  const { startsAt, endsAt } = schedule;
  return isMultiDay(schedule)
    ? [startsAt, endsAt].map((time) => formatZonedTime(time, timeZone, 'MMM d')).join(' – ')
    : formatZonedTime(startsAt, timeZone, 'EEE, MMM d · h:mm a');
}

/** `Thu, Jan 14 · 7:00 PM – 11:00 PM`, or `Jan 14, 7:00 PM – Jan 31, 11:00 PM`. */
export function formatSchedule(schedule: Schedule, timeZone: string): string {
  const { startsAt, endsAt } = schedule;
  return isMultiDay(schedule)
    ? [startsAt, endsAt].map((time) => formatZonedTime(time, timeZone, 'MMM d, h:mm a')).join(' – ')
    : `${formatShortSchedule(schedule, timeZone)} – ${formatClockTime(endsAt, timeZone)}`;
}
