import { countSeatsByTable, getEmptySeatNumbers, getSortedTables } from '../floor/selectors';
import type { Floor } from '../floor/types';
import { isSameGame } from '../tables/games';
import type { Table } from '../tables/types';
import { compareEntries, hasArrived } from '../waitlist/rules';

import { getMustMoveQueue } from './mustMove';
import { getSeatId } from './rules';
import { getTransferRequests } from './transfers';
import type { SeatLocation } from './types';

export interface SeatingSuggestion extends SeatLocation {
  guestId: string;
  source: 'transferRequest' | 'mustMove' | 'waitlist';
  /** Set when `source` is `waitlist`. */
  entryId: string | null;
}

export type SuggestionFloor = Pick<
  Floor,
  'tables' | 'seats' | 'guests' | 'entries' | 'transferRequests'
>;

/** The floor as it would be after the suggestions made so far. */
interface Projection {
  floor: SuggestionFloor;
  seatedCountsByTableId: Map<string, number>;
  /** The open tables that have an empty seat, in label order. */
  availableTables: Set<Table>;
  suggestedSeatIds: Set<string>;
  suggestionsByGuestId: Map<string, SeatingSuggestion>;
}

function getSeatedCount(projection: Projection, tableId: string): number {
  return projection.seatedCountsByTableId.get(tableId) ?? 0;
}

function changeSeatedCount(projection: Projection, tableId: string, amount: number): void {
  projection.seatedCountsByTableId.set(tableId, getSeatedCount(projection, tableId) + amount);
}

function findShortestTable(
  projection: Projection,
  isEligible: (table: Table) => boolean,
): Table | undefined {
  let shortestTable: Table | undefined;
  let lowestCount = Infinity;
  for (const table of projection.availableTables) {
    if (!isEligible(table)) continue;
    const seatedCount = getSeatedCount(projection, table.id);
    if (seatedCount >= lowestCount) continue;
    shortestTable = table;
    lowestCount = seatedCount;
  }
  return shortestTable;
}

/** Suggests the guest for the eligible table with the fewest players, unless they have a suggestion. */
function addSuggestion(
  projection: Projection,
  candidate: Omit<SeatingSuggestion, keyof SeatLocation>,
  isEligible: (table: Table) => boolean,
): void {
  const { floor, suggestedSeatIds, suggestionsByGuestId } = projection;
  const guest = floor.guests.get(candidate.guestId);
  if (!guest || suggestionsByGuestId.has(guest.id)) return;
  const table = findShortestTable(
    projection,
    (other) => isEligible(other) && other.id !== guest.seat?.tableId,
  );
  if (!table) return;
  const [location, ...otherLocations] = getEmptySeatNumbers(floor, table)
    .map((seatNo) => ({ tableId: table.id, seatNo }))
    .filter((emptyLocation) => !suggestedSeatIds.has(getSeatId(emptyLocation)));
  if (!location) return;

  suggestionsByGuestId.set(guest.id, { ...candidate, ...location });
  suggestedSeatIds.add(getSeatId(location));
  changeSeatedCount(projection, table.id, 1);
  if (guest.seat) changeSeatedCount(projection, guest.seat.tableId, -1);
  if (otherLocations.length === 0) projection.availableTables.delete(table);
}

function suggestTransfers(projection: Projection): void {
  const { floor } = projection;
  for (const { guestId, fromTableId, toTableId } of getTransferRequests(floor)) {
    const fromTable = floor.tables.get(fromTableId);
    if (!fromTable) continue;
    const remainingCount = getSeatedCount(projection, fromTableId) - 1;
    addSuggestion(
      projection,
      { guestId, source: 'transferRequest', entryId: null },
      (table) =>
        (toTableId ? table.id === toTableId : isSameGame(table, fromTable)) &&
        remainingCount >= getSeatedCount(projection, table.id) + 1,
    );
  }
}

function suggestMustMoves(projection: Projection): void {
  const { floor, availableTables } = projection;
  const mainTableIds = new Set([...floor.tables.values()].map((table) => table.mainTableId));
  for (const mainTable of [...availableTables].filter((table) => mainTableIds.has(table.id))) {
    for (const guest of getMustMoveQueue(floor, mainTable.id)) {
      addSuggestion(
        projection,
        { guestId: guest.id, source: 'mustMove', entryId: null },
        (table) => table === mainTable,
      );
    }
  }
}

function suggestWaitlistEntries(projection: Projection): void {
  const arrivedEntries = [...projection.floor.entries.values()]
    .filter(hasArrived)
    .sort(compareEntries);
  for (const entry of arrivedEntries) {
    addSuggestion(
      projection,
      { guestId: entry.guestId, source: 'waitlist', entryId: entry.id },
      (table) => isSameGame(table, entry),
    );
  }
}

/**
 * Pairs each empty seat with at most one guest, and each guest with at most one seat: transfer
 * requests first, then must-move order, then the waitlists. The result is in that order.
 */
export function getSeatingSuggestions(floor: SuggestionFloor): SeatingSuggestion[] {
  const seatedCountsByTableId = countSeatsByTable(floor);
  const availableTables = getSortedTables(floor).filter(
    (table) =>
      table.status === 'open' && (seatedCountsByTableId.get(table.id) ?? 0) < table.maxSeats,
  );
  const projection: Projection = {
    floor,
    seatedCountsByTableId,
    availableTables: new Set(availableTables),
    suggestedSeatIds: new Set(),
    suggestionsByGuestId: new Map(),
  };
  suggestTransfers(projection);
  suggestMustMoves(projection);
  suggestWaitlistEntries(projection);
  return [...projection.suggestionsByGuestId.values()];
}
