import { getSortedTables } from '../floor/selectors';
import type { Floor } from '../floor/types';
import type { Guest } from '../guests/types';
import { hasOfferedSeat } from '../tables/filters';
import { isSameGame } from '../tables/games';
import type { Table } from '../tables/types';

/**
 * The tables at which a guest can take a seat or swap one, the likeliest first: their own table,
 * then the games that they play or wait for, then the others. In each group, tables with an empty
 * seat lead.
 */
export function getDestinationTables(
  floor: Pick<Floor, 'tables' | 'seats'>,
  guest: Pick<Guest, 'seat' | 'activeEntries'>,
): Table[] {
  const ownTable = guest.seat ? floor.tables.get(guest.seat.tableId) : undefined;
  const preferredGames = ownTable ? [ownTable, ...guest.activeEntries] : guest.activeEntries;
  const otherTables = getSortedTables(floor).filter(
    (table) => table.status === 'open' && table !== ownTable,
  );
  const availableTables = otherTables.filter((table) => hasOfferedSeat(floor, table));
  const tables = ownTable ? [...new Set([...availableTables, ...otherTables])] : availableTables;
  const preferredTables = tables.filter((table) =>
    preferredGames.some((game) => isSameGame(game, table)),
  );
  return [...new Set([...(ownTable ? [ownTable] : []), ...preferredTables, ...tables])];
}
