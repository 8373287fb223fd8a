import type { DealerShift } from '../dealers/types';
import { sortOldestFirst } from '../floorRequests/rules';
import type { FloorRequest } from '../floorRequests/types';
import type { Guest } from '../guests/types';
import { getSeatId } from '../seating/rules';
import type { Seat } from '../seating/types';
import { getSeatNumbers, isTableRunning, sortTables } from '../tables/rules';
import type { Table } from '../tables/types';
import type { VenueCounters } from '../venues/types';

import type { Floor } from './types';

const sortedTablesCache = new WeakMap<Floor['tables'], readonly Table[]>();

/** The tables in label order. The result is cached, so a seat change does not sort them again. */
export function getSortedTables({ tables }: Pick<Floor, 'tables'>): readonly Table[] {
  const sortedTables = sortedTablesCache.get(tables) ?? sortTables(tables.values());
  sortedTablesCache.set(tables, sortedTables);
  return sortedTables;
}

/** The seats in use at `table`, by seat number. */
export function getTableSeats(floor: Pick<Floor, 'seats'>, table: Table): Seat[] {
  return getSeatNumbers(table).flatMap(
    (seatNo) => floor.seats.get(getSeatId({ tableId: table.id, seatNo })) ?? [],
  );
}

export function getEmptySeatNumbers(floor: Pick<Floor, 'seats'>, table: Table): number[] {
  return getSeatNumbers(table).filter(
    (seatNo) => !floor.seats.has(getSeatId({ tableId: table.id, seatNo })),
  );
}

/** The guests at `table`, by seat number. One whose document lags behind their seat's is left out. */
export function getTableGuests(floor: Pick<Floor, 'seats' | 'guests'>, table: Table): Guest[] {
  return getTableSeats(floor, table).flatMap((seat) => {
    const guest = floor.guests.get(seat.guestId);
    return guest?.seat?.tableId === table.id ? guest : [];
  });
}

/** A table without players has no key. */
export function countSeatsByTable(floor: Pick<Floor, 'seats'>): Map<string, number> {
  const countsByTableId = new Map<string, number>();
  for (const { tableId } of floor.seats.values())
    countsByTableId.set(tableId, (countsByTableId.get(tableId) ?? 0) + 1);
  return countsByTableId;
}

export function findDealerShift(
  floor: Pick<Floor, 'shifts'>,
  userId: string | null,
): DealerShift | undefined {
  return [...floor.shifts.values()].find((shift) => shift.userId === userId);
}

/** The table's unresolved request that matters most: an unanswered one first, then the oldest. */
export function findTableRequest(
  floor: Pick<Floor, 'floorRequests'>,
  tableId: string,
): FloorRequest | undefined {
  const requests = sortOldestFirst(
    [...floor.floorRequests.values()].filter((request) => request.tableId === tableId),
  );
  return requests.find((request) => request.status === 'open') ?? requests[0];
}

export function countFloor(floor: Floor): VenueCounters {
  const runningTables = [...floor.tables.values()].filter(isTableRunning);
  return {
    tableCount: floor.tables.size,
    openTableCount: runningTables.length,
    seatCapacity: runningTables.reduce((sum, table) => sum + table.maxSeats, 0),
    seatedCount: floor.seats.size,
    waitingCount: floor.entries.size,
    dealerCount: floor.shifts.size,
    openRequestCount: floor.floorRequests.size,
  };
}
