import { getEmptySeatNumbers } from '../floor/selectors';
import type { Floor } from '../floor/types';
import { compareNaturally } from '../text/format';

import { getDistinctGames, getGameKey } from './games';
import { isTableRunning } from './rules';
import type { GameStakes, Table } from './types';

/** A room with fewer tables is quicker to scan than to filter. */
export const MIN_TABLES_FOR_FILTERS = 13;

export interface TableFilter {
  /** `getGameKey` of a game, or null for every game. */
  gameKey: string | null;
  requiresEmptySeat: boolean;
}

export const NO_TABLE_FILTER: TableFilter = { gameKey: null, requiresEmptySeat: false };

export function hasOfferedSeat(floor: Pick<Floor, 'seats'>, table: Table): boolean {
  return table.status === 'open' && getEmptySeatNumbers(floor, table).length > 0;
}

export function filterTables(
  floor: Pick<Floor, 'seats'>,
  tables: readonly Table[],
  { gameKey, requiresEmptySeat }: TableFilter,
): Table[] {
  return tables.filter(
    (table) =>
      (gameKey === null || (isTableRunning(table) && getGameKey(table) === gameKey)) &&
      (!requiresEmptySeat || hasOfferedSeat(floor, table)),
  );
}

export function getRunningGames(tables: readonly Table[]): GameStakes[] {
  return getDistinctGames(tables.filter(isTableRunning)).sort((first, second) =>
    compareNaturally(getGameKey(first), getGameKey(second)),
  );
}
