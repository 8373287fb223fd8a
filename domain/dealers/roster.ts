import type { Floor } from '../floor/types';
import { isTableRunning, sortTables } from '../tables/rules';
import type { Table } from '../tables/types';

import { getRotationSlots, sortRotations, type RotationSlot } from './rotations';
import { isAwaitingAssignment } from './rules';
import type { DealerShift, Rotation } from './types';

export interface TableStaffing {
  table: Table;
  shift: DealerShift | null;
}

/** Every running table and every dealer on duty, each in one group. */
export interface DealerRoster {
  rotations: { rotation: Rotation; slots: RotationSlot[] }[];
  /** Running tables outside every rotation. */
  otherTables: TableStaffing[];
  /** Longest wait first. */
  waitingShifts: DealerShift[];
  /** Breaks outside every rotation, longest first. */
  breakShifts: DealerShift[];
}

function sortLongestFirst(shifts: Iterable<DealerShift>): DealerShift[] {
  return [...shifts].sort((first, second) => first.since - second.since);
}

/** The running tables by label, each with its dealer. */
export function getTableStaffing(floor: Pick<Floor, 'tables' | 'shifts'>): TableStaffing[] {
  const shiftsByTableId = new Map(
    [...floor.shifts.values()].map((shift) => [shift.tableId, shift]),
  );
  return sortTables(floor.tables.values())
    .filter(isTableRunning)
    .map((table) => ({ table, shift: shiftsByTableId.get(table.id) ?? null }));
}

/** Waiting dealers, then those on break, then those at a table; within each, longest first. */
export function sortByAvailability(shifts: Iterable<DealerShift>): DealerShift[] {
  const sortedShifts = sortLongestFirst(shifts);
  return [
    ...sortedShifts.filter(isAwaitingAssignment),
    ...sortedShifts.filter((shift) => shift.isOnBreak),
    ...sortedShifts.filter((shift) => shift.tableId !== null),
  ];
}

export function getDealerRoster(
  floor: Pick<Floor, 'tables' | 'shifts' | 'rotations'>,
): DealerRoster {
  const shifts = sortLongestFirst(floor.shifts.values());
  const rotations = sortRotations(floor.rotations.values());
  const rotationTableIds = new Set(rotations.flatMap((rotation) => rotation.tableIds));
  return {
    rotations: rotations.map((rotation) => ({
      rotation,
      slots: getRotationSlots(rotation, floor.tables, shifts),
    })),
    otherTables: getTableStaffing(floor).filter(({ table }) => !rotationTableIds.has(table.id)),
    waitingShifts: shifts.filter(isAwaitingAssignment),
    breakShifts: shifts.filter((shift) => shift.isOnBreak && !shift.breakStep),
  };
}
