import { getRatio, sumBy } from './sums';
import type { DailyStats, ResponseSums, TableSums, Totals, WaitSums } from './types';
import { countDistinctGuests } from './visits';

export function computeTotals(days: readonly DailyStats[]): Totals {
  const games = days.flatMap((day) => day.games);
  const requests = days.flatMap((day) => day.requests);
  const dealers = days.flatMap((day) => day.dealers);
  return {
    checkInCount: sumBy(days, (day) => day.checkInCount),
    guestCount: countDistinctGuests(days),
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
