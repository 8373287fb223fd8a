import { matchesFloorSearch } from '../floor/search';
import { isTableRunning } from '../tables/rules';
import type { Table } from '../tables/types';

import { isAwaitingAssignment } from './rules';
import type { DealerShift } from './types';

export type RosterGroup = 'all' | 'unstaffed' | 'waiting' | 'onBreak';

export interface RosterFilter {
  group: RosterGroup;
  query: string;
}

/** A table, a dealer, or a dealer at a table. */
export interface RosterRow {
  table?: Table | null;
  shift: DealerShift | null;
  rotationName?: string;
}

export function isInRosterGroup({ table, shift }: RosterRow, group: RosterGroup): boolean {
  switch (group) {
    case 'all':
      return true;
    case 'unstaffed':
      return shift === null && !!table && isTableRunning(table);
    case 'waiting':
      return shift !== null && isAwaitingAssignment(shift);
    case 'onBreak':
      return shift !== null && shift.isOnBreak;
  }
}

export function matchesRosterFilter(row: RosterRow, { group, query }: RosterFilter): boolean {
  const names = [row.table?.label, row.shift?.displayName, row.rotationName];
  return isInRosterGroup(row, group) && matchesFloorSearch(names, query);
}
