import { DomainError } from '../errors/DomainError';
import { getEmptySeatNumbers, getTableSeats } from '../floor/selectors';
import type { Floor } from '../floor/types';
import { isSameGame } from '../tables/games';
import type { Table } from '../tables/types';

import type { Seat, SeatLocation } from './types';

export interface SeatAssignment extends SeatLocation {
  guestId: string;
}

/** Where the players of a table go when it breaks. Both lists are in draw order. */
export interface SeatDraw {
  assignments: SeatAssignment[];
  /** The players left without a seat, who go to the head of the waitlist. */
  waitlistedGuestIds: string[];
}

function shuffleItems<Item>(items: readonly Item[], getRandom: () => number): Item[] {
  return items
    .map((item) => ({ item, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** The empty seats of the table's game, in the order that keeps the other tables balanced. */
function getDrawableSeats(
  floor: Pick<Floor, 'tables' | 'seats'>,
  table: Table,
  getRandom: () => number,
): SeatLocation[] {
  const otherTables = [...floor.tables.values()].filter(
    (other) => other.id !== table.id && other.status === 'open' && isSameGame(other, table),
  );
  return shuffleItems(otherTables, getRandom)
    .flatMap((other) => {
      const seatNumbers = shuffleItems(getEmptySeatNumbers(floor, other), getRandom);
      return seatNumbers.map((seatNo, index) => ({
        location: { tableId: other.id, seatNo },
        precedingPlayerCount: other.maxSeats - seatNumbers.length + index,
      }));
    })
    .sort((first, second) => first.precedingPlayerCount - second.precedingPlayerCount)
    .map(({ location }) => location);
}

/** Draws the table's players for the empty seats of its game. `getRandom` is like `Math.random`. */
export function drawSeats(
  floor: Pick<Floor, 'tables' | 'seats'>,
  table: Table,
  getRandom: () => number,
): SeatDraw {
  const guestIds = shuffleItems(getTableSeats(floor, table), getRandom).map((seat) => seat.guestId);
  const locations = getDrawableSeats(floor, table, getRandom);
  return {
    assignments: guestIds.flatMap((guestId, index) => {
      const location = locations[index];
      return location ? { guestId, ...location } : [];
    }),
    waitlistedGuestIds: guestIds.slice(locations.length),
  };
}

export function getDrawnGuestIds({ assignments, waitlistedGuestIds }: SeatDraw): string[] {
  return [...assignments.map((assignment) => assignment.guestId), ...waitlistedGuestIds];
}

/** Checks that the draw names each player in `seats` once, and moves them all away from `table`. */
export function checkDrawComplete(
  draw: SeatDraw,
  table: Table,
  seats: readonly Seat[],
): DomainError | null {
  const guestIds = getDrawnGuestIds(draw);
  const isComplete =
    guestIds.length === seats.length &&
    seats.every((seat) => guestIds.includes(seat.guestId)) &&
    draw.assignments.every((assignment) => assignment.tableId !== table.id);
  if (isComplete) return null;
  return new DomainError('drawOutdated', `the draw does not empty tableId ${table.id}`, {
    label: table.label,
  });
}
