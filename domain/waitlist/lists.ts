import { getEmptySeatNumbers } from '../floor/selectors';
import type { Floor } from '../floor/types';
import { getDistinctGames, getGameKey, isSameGame } from '../tables/games';
import { isTableRunning } from '../tables/rules';
import { GAMES, type GameStakes } from '../tables/types';
import { compareNaturally, formatCount } from '../text/format';
import type { VenueSettings } from '../venues/types';

import { compareEntries, hasArrived, isEntryActive } from './rules';
import type { WaitlistEntry } from './types';

/** The list of one game and stakes. It exists while the game has a running table or an entry. */
export interface Waitlist extends GameStakes {
  /** `getGameKey` of the game. */
  key: string;
  entries: WaitlistEntry[];
  tableCount: number;
  /** At tables that take new players. */
  emptySeatCount: number;
}

/** Orders by game and then by stakes, so that a list keeps its index as entries come and go. */
export function compareGames(first: GameStakes, second: GameStakes): number {
  return (
    GAMES.indexOf(first.game) - GAMES.indexOf(second.game) ||
    compareNaturally(first.stakesLabel, second.stakesLabel)
  );
}

export function getWaitlists(floor: Pick<Floor, 'tables' | 'seats' | 'entries'>): Waitlist[] {
  const runningTables = [...floor.tables.values()].filter(isTableRunning);
  const entries = [...floor.entries.values()].filter(isEntryActive).sort(compareEntries);
  return getDistinctGames([...runningTables, ...entries])
    .sort(compareGames)
    .map((game) => {
      const tables = runningTables.filter((table) => isSameGame(table, game));
      return {
        ...game,
        key: getGameKey(game),
        entries: entries.filter((entry) => isSameGame(entry, game)),
        tableCount: tables.length,
        emptySeatCount: tables
          .filter((table) => table.status === 'open')
          .flatMap((table) => getEmptySeatNumbers(floor, table)).length,
      };
    });
}

export function canStartGame(list: Waitlist, settings: VenueSettings): boolean {
  return list.entries.length >= settings.minEntriesToStartGame;
}

/** `4 tables` or `No table yet` */
export function formatTableCount({ tableCount }: Pick<Waitlist, 'tableCount'>): string {
  return tableCount === 0 ? 'No table yet' : formatCount(tableCount, 'table');
}

/** The first entries whose guests are in the room, as the players of a new table. */
export function suggestPlayerEntries(
  entries: readonly WaitlistEntry[],
  maxSeats: number,
): WaitlistEntry[] {
  return entries.filter(hasArrived).slice(0, maxSeats);
}

/** The entries for other games that seating these guests would end. A move ends none of them. */
export function getOtherEntryIds(
  entries: readonly WaitlistEntry[],
  guests: Floor['guests'],
): string[] {
  return entries.flatMap((entry) => {
    const guest = guests.get(entry.guestId);
    if (!guest || guest.seat) return [];
    return guest.activeEntries
      .map(({ entryId }) => entryId)
      .filter((entryId) => entryId !== entry.id);
  });
}
