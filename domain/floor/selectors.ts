import type { Floor } from './types';
import type { DealerShift } from '../dealers/types';
import { getSeatId } from '../seating/rules';
import type { Seat } from '../seating/types';
import { getSeatNumbers, isTableRunning } from '../tables/rules';
import type { Table } from '../tables/types';
import type { VenueCounters } from '../venues/types';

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

export function findDealerShift(
  floor: Pick<Floor, 'shifts'>,
  userId: string | null,
): DealerShift | undefined {
  return [...floor.shifts.values()].find((shift) => shift.userId === userId);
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
