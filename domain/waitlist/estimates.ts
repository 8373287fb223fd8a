import { getDistinctGames, isSameGame } from '../tables/games';
import type { GameStakes } from '../tables/types';
import { formatDuration } from '../time/format';
import { HOUR_MS, MINUTE_MS } from '../time/types';

import type { WaitEstimate, WaitlistEntry } from './types';

/** Older seatings say little about the present wait. */
export const ESTIMATE_WINDOW_MS = 3 * HOUR_MS;
const MIN_SEATING_COUNT = 3;
const MAX_SEATING_COUNT = 9;
const ROUNDING_MINUTES = 5;

type SeatedEntry = GameStakes & Pick<WaitlistEntry, 'createdAt' | 'seatedAt'>;

/** The median, so that one call-in who came hours later does not distort the figure. */
function estimateWaitMinutes(entries: readonly SeatedEntry[]): number | null {
  const waitsMs = entries
    .flatMap(({ createdAt, seatedAt }) => (seatedAt === null ? [] : [seatedAt - createdAt]))
    .slice(0, MAX_SEATING_COUNT)
    .sort((first, second) => first - second);
  const medianMs = waitsMs[Math.floor(waitsMs.length / 2)];
  if (waitsMs.length < MIN_SEATING_COUNT || medianMs === undefined) return null;
  return Math.max(1, Math.round(medianMs / MINUTE_MS / ROUNDING_MINUTES)) * ROUNDING_MINUTES;
}

/** `seatedEntries` are ordered from the latest seating. A list with too few has no estimate. */
export function estimateWaits(seatedEntries: readonly SeatedEntry[]): WaitEstimate[] {
  return getDistinctGames(seatedEntries).flatMap((game) => {
    const minutes = estimateWaitMinutes(seatedEntries.filter((entry) => isSameGame(entry, game)));
    return minutes === null ? [] : [{ ...game, minutes }];
  });
}

export function findEstimatedMinutes(
  estimates: readonly WaitEstimate[],
  game: GameStakes,
): number | null {
  return estimates.find((estimate) => isSameGame(estimate, game))?.minutes ?? null;
}

/** `about 25 min` */
export function formatEstimatedWait(minutes: number): string {
  return `about ${formatDuration(minutes * MINUTE_MS)}`;
}
