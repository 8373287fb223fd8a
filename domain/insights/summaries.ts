import { parseISO } from 'date-fns';

import { getGameKey } from '../tables/games';
import { compareNaturally } from '../text/format';
import { DAYS_PER_WEEK } from '../time/types';

import { countRangeDays, getPreviousRange, getRangeDates, isDateInRange } from './periods';
import { addRows, getRatio, mapHours, mergeRows, sumBy, sumByHour } from './sums';
import { computeTotals } from './totals';
import type {
  DailyStats,
  DateRange,
  DayAttendance,
  DealerStats,
  FrequentGuest,
  GameStats,
  InsightsSummary,
  RequestStats,
  TableStats,
} from './types';
import { countDistinctGuests, countVisits } from './visits';

export function selectDays(days: readonly DailyStats[], range: DateRange): DailyStats[] {
  return days.filter((day) => isDateInRange(day.businessDate, range));
}

function mergeGames(games: readonly GameStats[]): GameStats[] {
  return mergeRows(games, getGameKey).sort((first, second) => second.openMs - first.openMs);
}

/** Adds up the rows of each date, and gives zeros to a date without one. */
function mergeAttendance(rows: readonly DayAttendance[], range: DateRange): DayAttendance[] {
  const emptyRows = getRangeDates(range).map((businessDate) => ({
    businessDate,
    checkInCount: 0,
    guestCount: 0,
  }));
  return mergeRows([...emptyRows, ...rows], (row) => row.businessDate);
}

function isDayFinished({ startAt, endAt, elapsedMsByHour }: DailyStats): boolean {
  return sumBy(elapsedMsByHour, (elapsedMs) => elapsedMs) === endAt - startAt;
}

/** `history` is in date order, and covers `range` and the range before it. */
export function summarizeRange(history: readonly DailyStats[], range: DateRange): InsightsSummary {
  const days = selectDays(history, range);
  const previousDays = selectDays(history, getPreviousRange(range));
  const finishedDays = days.filter(isDayFinished);
  const attendanceRows = days.map((day) => ({
    businessDate: day.businessDate,
    checkInCount: day.checkInCount,
    guestCount: countDistinctGuests([day]),
  }));
  return {
    range,
    totals: computeTotals(days),
    previousTotals: computeTotals(previousDays),
    finishedTotals: computeTotals(finishedDays),
    previousFinishedTotals: computeTotals(previousDays.slice(0, finishedDays.length)),
    isPreviousRangeComplete: previousDays.length === countRangeDays(range),
    days: mergeAttendance(attendanceRows, range),
    checkInCountsByHour: sumByHour(days.map((day) => day.checkInCountsByHour)),
    games: mergeGames(days.flatMap((day) => day.games)),
  };
}

/** A guest belongs to one venue, so distinct guests can be added. Venues can be on different dates. */
export function mergeSummaries(first: InsightsSummary, second: InsightsSummary): InsightsSummary {
  const range = {
    startDate:
      first.range.startDate < second.range.startDate
        ? first.range.startDate
        : second.range.startDate,
    endDate:
      first.range.endDate > second.range.endDate ? first.range.endDate : second.range.endDate,
  };
  return {
    range,
    totals: addRows(first.totals, second.totals),
    previousTotals: addRows(first.previousTotals, second.previousTotals),
    finishedTotals: addRows(first.finishedTotals, second.finishedTotals),
    previousFinishedTotals: addRows(first.previousFinishedTotals, second.previousFinishedTotals),
    isPreviousRangeComplete: first.isPreviousRangeComplete && second.isPreviousRangeComplete,
    days: mergeAttendance([...first.days, ...second.days], range),
    checkInCountsByHour: sumByHour([first.checkInCountsByHour, second.checkInCountsByHour]),
    games: mergeGames([...first.games, ...second.games]),
  };
}

export function summarizeTables(days: readonly DailyStats[]): TableStats[] {
  const rows = days.flatMap((day) => day.tables);
  return mergeRows(rows, (row) => row.tableId).sort((first, second) =>
    compareNaturally(first.tableLabel, second.tableLabel),
  );
}

export function summarizeDealers(days: readonly DailyStats[]): DealerStats[] {
  const rows = days.flatMap((day) => day.dealers);
  return mergeRows(rows, (row) => row.userId).sort(
    (first, second) => second.shiftMs - first.shiftMs,
  );
}

export function summarizeRequests(days: readonly DailyStats[]): RequestStats[] {
  const rows = days.flatMap((day) => day.requests);
  return mergeRows(rows, (row) => row.type).sort(
    (first, second) => second.answeredRequestCount - first.answeredRequestCount,
  );
}

/** Guests with more than one visit, the most visits first. */
export function rankGuests(
  days: readonly DailyStats[],
  limit: number,
): Omit<FrequentGuest, 'name'>[] {
  return [...countVisits(days)]
    .map(([guestId, visitCount]) => ({ guestId, visitCount }))
    .filter((guest) => guest.visitCount > 1)
    .sort((first, second) => second.visitCount - first.visitCount)
    .slice(0, limit);
}

/** Hours after midnight belong to the weekday on which their business day began. */
export function computeSeatedAverages(days: readonly DailyStats[]): (number | null)[][] {
  return Array.from({ length: DAYS_PER_WEEK }, (_value, weekday) => {
    const weekdayStats = days.filter((day) => parseISO(day.businessDate).getDay() === weekday);
    const occupiedMs = sumByHour(weekdayStats.map((day) => day.occupiedSeatMsByHour));
    const elapsedMs = sumByHour(weekdayStats.map((day) => day.elapsedMsByHour));
    return mapHours((hour) => getRatio(occupiedMs[hour] ?? 0, elapsedMs[hour] ?? 0));
  });
}
