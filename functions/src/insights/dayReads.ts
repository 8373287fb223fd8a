import {
  getPreviousRange,
  getUnstoredDays,
  isDateInRange,
  resolvePeriod,
  type UnstoredDays,
} from '@floorcall/domain/insights/periods';
import type { BusinessDay, DailyStats, DateRange, Period } from '@floorcall/domain/insights/types';
import { addCalendarDays } from '@floorcall/domain/time/calendar';
import type { CalendarDate, EpochMs, TimeRange } from '@floorcall/domain/time/types';

import type { VenueContext } from '../pipeline/context';

import { computeDays } from './historyReads';

export async function loadUnstoredDays({
  now,
  reader,
  refs,
  venue,
}: VenueContext): Promise<UnstoredDays> {
  const [lastStoredDay] = await reader.query(
    refs.dailyStats.orderBy('businessDate', 'desc').limit(1),
  );
  return getUnstoredDays(venue, lastStoredDay, now);
}

function listDays({ finishedDays, currentDay }: UnstoredDays): BusinessDay[] {
  return [...finishedDays, currentDay];
}

export function getFirstUnstoredDay({ finishedDays, currentDay }: UnstoredDays): BusinessDay {
  return finishedDays[0] ?? currentDay;
}

/** The stored days of `range`, then the ones computed from records, in date order. */
export async function loadDailyStats(
  context: VenueContext,
  unstoredDays: UnstoredDays,
  range: DateRange,
): Promise<DailyStats[]> {
  // The last filter leaves out a day that the job has stored since `unstoredDays` was read.
  const storedQuery = context.refs.dailyStats
    .where('businessDate', '>=', range.startDate)
    .where('businessDate', '<=', range.endDate)
    .where('businessDate', '<', getFirstUnstoredDay(unstoredDays).businessDate)
    .orderBy('businessDate');
  const [storedStats, computedStats] = await Promise.all([
    context.reader.query(storedQuery),
    computeDays(
      context,
      listDays(unstoredDays).filter((day) => isDateInRange(day.businessDate, range)),
    ),
  ]);
  return [...storedStats, ...computedStats];
}

/** The days of `period` and of the equally long range before it. */
export async function loadComparedDays(
  context: VenueContext,
  period: Period,
): Promise<{ today: CalendarDate; range: DateRange; history: DailyStats[] }> {
  const unstoredDays = await loadUnstoredDays(context);
  const today = unstoredDays.currentDay.businessDate;
  const range = resolvePeriod(period, today);
  const { startDate } = getPreviousRange(range);
  return {
    today,
    range,
    history: await loadDailyStats(context, unstoredDays, { ...range, startDate }),
  };
}

/** When the venue's first business day on or after `date` starts. */
async function loadDayStart(
  { reader, refs }: VenueContext,
  unstoredDays: UnstoredDays,
  date: CalendarDate,
): Promise<EpochMs> {
  const storedDays = await reader.query(
    refs.dailyStats.where('businessDate', '>=', date).orderBy('businessDate').limit(1),
  );
  const day = [...storedDays, ...listDays(unstoredDays)].find(
    ({ businessDate }) => businessDate >= date,
  );
  return day?.startAt ?? unstoredDays.currentDay.endAt;
}

/** Follows the stored days' own boundaries, which a later change of time zone does not move. */
export async function loadTimeRange(
  context: VenueContext,
  unstoredDays: UnstoredDays,
  range: DateRange,
): Promise<TimeRange> {
  const [startAt, endAt] = await Promise.all([
    loadDayStart(context, unstoredDays, range.startDate),
    loadDayStart(context, unstoredDays, addCalendarDays(range.endDate, 1)),
  ]);
  return { startAt, endAt };
}
