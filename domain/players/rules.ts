import { getDistinctGames, getSummaryKey, isSameGame } from '../tables/games';
import { GAMES, type GameStakes, type Table } from '../tables/types';
import type { Venue } from '../venues/types';
import { findEstimatedMinutes } from '../waitlist/estimates';
import { compareGames } from '../waitlist/lists';
import type { WaitEstimate } from '../waitlist/types';

import type { PlayerGame, PlayerVenue } from './types';

export function toPlayerVenue({ id, name, addressText, timeZone }: Venue): PlayerVenue {
  return { venueId: id, name, addressText, timeZone };
}

/** The inverse of `getSummaryKey`. */
function parseSummaryKey(summaryKey: string): GameStakes | undefined {
  const [gameName, ...stakesWords] = decodeURIComponent(summaryKey).split(' ');
  const game = GAMES.find((name) => name === gameName);
  return game && { game, stakesLabel: stakesWords.join(' ') };
}

/** The games that have a running table or a waiting guest. `entryCounts` is the summary's. */
export function getPlayerGames(
  runningTables: readonly Table[],
  entryCounts: Record<string, number>,
  estimates: readonly WaitEstimate[],
): PlayerGame[] {
  const listedGames = Object.entries(entryCounts)
    .filter(([, entryCount]) => entryCount > 0)
    .flatMap(([summaryKey]) => parseSummaryKey(summaryKey) ?? []);
  return getDistinctGames([...runningTables, ...listedGames])
    .sort(compareGames)
    .map((game) => ({
      ...game,
      tableCount: runningTables.filter((table) => isSameGame(table, game)).length,
      waitingCount: entryCounts[getSummaryKey(game)] ?? 0,
      estimatedWaitMinutes: findEstimatedMinutes(estimates, game),
    }));
}
