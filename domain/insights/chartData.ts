import type { Game } from '../tables/types';
import { formatCount } from '../text/format';
import { CUTOFF_HOUR } from '../time/calendar';
import { formatCalendarDate } from '../time/format';
import { DAYS_PER_WEEK } from '../time/types';

import { formatDateRange, formatDecimal, formatHour } from './format';
import { HOURS_PER_DAY, mapHours, mergeRows, sumBy } from './sums';
import type { DayAttendance, GameStats, InsightsSummary } from './types';

const MAX_DAILY_BAR_COUNT = 62;
const MAX_GRID_INTERVAL_COUNT = 4;

/** The hours of the clock in the order of a business day: 6, 7, ... 23, 0, ... 5. */
export const BUSINESS_HOURS = mapHours((index) => (index + CUTOFF_HOUR) % HOURS_PER_DAY);

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export interface Bar {
  value: number;
  axisLabel: string;
  /** Shown while the bar is selected. */
  description: string;
}

export interface AttendanceChart {
  interval: 'hour' | 'day' | 'week';
  bars: Bar[];
}

function getHourBars(checkInCountsByHour: number[]): Bar[] {
  return BUSINESS_HOURS.map((hour) => {
    const value = checkInCountsByHour[hour] ?? 0;
    const description = `${formatHour(hour)} to ${formatHour(hour + 1)} · ${formatCount(value, 'check-in')}`;
    return { value, axisLabel: formatHour(hour), description };
  });
}

function getDayBars(days: DayAttendance[]): Bar[] {
  return days.map(({ businessDate, checkInCount, guestCount }) => ({
    value: checkInCount,
    axisLabel: formatCalendarDate(businessDate, days.length <= DAYS_PER_WEEK ? 'EEE' : 'MMM d'),
    description: [
      formatCalendarDate(businessDate, 'EEE, MMM d'),
      formatCount(checkInCount, 'check-in'),
      formatCount(guestCount, 'guest'),
    ].join(' · '),
  }));
}

/** Counts weeks back from the last day, so that only the earliest can be short. */
function getWeekBars(days: DayAttendance[]): Bar[] {
  const bars: Bar[] = [];
  for (let endIndex = days.length; endIndex > 0; endIndex -= DAYS_PER_WEEK) {
    const week = days.slice(Math.max(0, endIndex - DAYS_PER_WEEK), endIndex);
    const startDate = week[0]?.businessDate ?? '';
    const endDate = week.at(-1)?.businessDate ?? '';
    const value = sumBy(week, (day) => day.checkInCount);
    bars.unshift({
      value,
      axisLabel: formatCalendarDate(startDate, 'MMM d'),
      description: `${formatDateRange({ startDate, endDate })} · ${formatCount(value, 'check-in')}`,
    });
  }
  return bars;
}

export function getAttendanceChart({
  days,
  checkInCountsByHour,
}: Pick<InsightsSummary, 'days' | 'checkInCountsByHour'>): AttendanceChart {
  if (days.length === 1) return { interval: 'hour', bars: getHourBars(checkInCountsByHour) };
  if (days.length <= MAX_DAILY_BAR_COUNT) return { interval: 'day', bars: getDayBars(days) };
  return { interval: 'week', bars: getWeekBars(days) };
}

/** The index of the first highest value. */
export function findPeakIndex(values: readonly number[]): number {
  return values.indexOf(Math.max(...values));
}

/** Round whole numbers from 0 up to `maxValue`, and at least 0 and 1. */
export function getAxisValues(maxValue: number): number[] {
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(maxValue / MAX_GRID_INTERVAL_COUNT)));
  const factor = [1, 2, 5].find(
    (value) => maxValue < value * magnitude * (MAX_GRID_INTERVAL_COUNT + 1),
  );
  const step = (factor ?? 10) * magnitude;
  const intervalCount = Math.max(1, Math.floor(maxValue / step));
  return Array.from({ length: intervalCount + 1 }, (_value, index) => index * step);
}

export interface HeatCell {
  /** Null for an hour that the range does not contain. */
  value: number | null;
  description: string;
}

export interface HeatRow {
  label: string;
  /** In the order of `BUSINESS_HOURS`. */
  cells: HeatCell[];
}

function describeHeatCell(weekdayName: string, hour: number, value: number | null): string {
  const figure = value === null ? 'not in this range' : `${formatDecimal(value)} seated on average`;
  return `${weekdayName}, ${formatHour(hour)} · ${figure}`;
}

/** A row for each weekday that the range contains. */
export function getHeatRows(seatedAverages: readonly (number | null)[][]): HeatRow[] {
  return WEEKDAY_NAMES.map((weekdayName, weekday) => ({
    label: weekdayName.slice(0, 3),
    cells: BUSINESS_HOURS.map((hour) => {
      const value = seatedAverages[weekday]?.[hour] ?? null;
      return { value, description: describeHeatCell(weekdayName, hour, value) };
    }),
  })).filter((row) => row.cells.some((cell) => cell.value !== null));
}

/** Adds up the stakes of each game, the longest open first. */
export function getOpenTimeByGame(games: readonly GameStats[]): { game: Game; openMs: number }[] {
  const rows = games.map(({ game, openMs }) => ({ game, openMs }));
  return mergeRows(rows, (row) => row.game)
    .filter((row) => row.openMs > 0)
    .sort((first, second) => second.openMs - first.openMs);
}
