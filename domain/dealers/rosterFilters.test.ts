import type { Table } from '../tables/types';

import { isInRosterGroup, matchesRosterFilter, type RosterGroup } from './rosterFilters';
import type { DealerShift } from './types';

const GROUPS: RosterGroup[] = ['all', 'unstaffed', 'waiting', 'onBreak'];

function createTable(status: Table['status']) {
  return { id: 'table', label: 'T4', status } as Table;
}

function createShift(fields: Partial<DealerShift> = {}) {
  return { displayName: 'Dana Wolfe', tableId: null, isOnBreak: false, ...fields } as DealerShift;
}

const STAFFED_ROW = { table: createTable('open'), shift: createShift({ tableId: 'table' }) };

describe('isInRosterGroup', () => {
  it.each([
    ['a staffed table', STAFFED_ROW, []],
    ['a table without a dealer', { table: createTable('open'), shift: null }, ['unstaffed']],
    ['a closed table', { table: createTable('closed'), shift: null }, []],
    ['an empty break step', { table: null, shift: null }, []],
    ['a waiting dealer', { shift: createShift() }, ['waiting']],
    ['a dealer on break', { shift: createShift({ isOnBreak: true }) }, ['onBreak']],
  ])('groups %s', (_description, row, expectedGroups) => {
    expect(GROUPS.filter((group) => isInRosterGroup(row, group))).toEqual([
      'all',
      ...expectedGroups,
    ]);
  });
});

describe('matchesRosterFilter', () => {
  const row = { ...STAFFED_ROW, rotationName: 'High Limit' };

  it.each(['4', 'wolfe', 'high'])('finds a row by the query %j', (query) => {
    expect(matchesRosterFilter(row, { group: 'all', query })).toBe(true);
  });

  it('leaves out a row that the query does not name', () => {
    expect(matchesRosterFilter(row, { group: 'all', query: 'priya' })).toBe(false);
  });
});
