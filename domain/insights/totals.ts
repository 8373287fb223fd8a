import { getRatio, sumBy } from './sums';
import type { DailyStats, ResponseSums, TableSums, Totals, WaitSums } from './types';

/** The guests' visit counts over `days`, by guest id. */
export function countVisits(days: readonly DailyStats[]): Map<string, number> {
  const visitCounts = new Map<string, number>();
  for (const day of days) {
    for (const [guestId, visitCount] of Object.entries(day.visitCountsByGuestId))
      visitCounts.set(guestId, (visitCounts.get(guestId) ?? 0) + visitCount);
  }
  return visitCounts;
}

export function computeTotals(days: readonly DailyStats[]): Totals {
  const games = days.flatMap((day) => day.games);
  const requests = days.flatMap((day) => day.requests);
  const dealers = days.flatMap((day) => day.dealers);
  return {
    checkInCount: sumBy(days, (day) => day.checkInCount),
    guestCount: countVisits(days).size,
    newGuestCount: sumBy(days, (day) => day.newGuestCount),
    openMs: sumBy(games, (game) => game.openMs),
    offeredSeatMs: sumBy(games, (game) => game.offeredSeatMs),
    occupiedSeatMs: sumBy(games, (game) => game.occupiedSeatMs),
    waitMs: sumBy(games, (game) => game.waitMs),
    seatedEntryCount: sumBy(games, (game) => game.seatedEntryCount),
    abandonedEntryCount: sumBy(games, (game) => game.abandonedEntryCount),
    responseMs: sumBy(requests, (request) => request.responseMs),
    answeredRequestCount: sumBy(requests, (request) => request.answeredRequestCount),
    shiftMs: sumBy(dealers, (dealer) => dealer.shiftMs),
  };
}

export function hasActivity(totals: Totals): boolean {
  return Object.values(totals).some((value) => value > 0);
}

export function countReturningGuests(totals: Totals): number {
  return totals.guestCount - totals.newGuestCount;
}

/** From 0 to 1. Null if no seat was offered. */
export function getOccupancy(sums: TableSums): number | null {
  return getRatio(sums.occupiedSeatMs, sums.offeredSeatMs);
}

export function getAverageWaitMs(sums: WaitSums): number | null {
  return getRatio(sums.waitMs, sums.seatedEntryCount);
}

export function getAverageResponseMs(sums: ResponseSums): number | null {
  return getRatio(sums.responseMs, sums.answeredRequestCount);
}
