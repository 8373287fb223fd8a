import { createFloorBuilder } from '../../tests/support/floorBuilder';

import { getDestinationTables } from './destinations';

describe('getDestinationTables', () => {
  it('gives a player their table, then their game with empty seats first, then other games', () => {
    const { floor, addTable, addPlayer } = createFloorBuilder();
    addTable('T1', 0, { game: 'omaha' });
    addTable('T2', 9);
    addTable('T3', 8);
    addTable('T4', 0);

    const tables = getDestinationTables(floor, addPlayer('T4', 1));

    expect(tables.map(({ label }) => label)).toEqual(['T4', 'T3', 'T2', 'T1']);
  });

  it('gives a guest without a seat only the tables that can seat them', () => {
    const { floor, addTable, addGuest } = createFloorBuilder();
    addTable('T1', 9);
    addTable('T2', 3, { status: 'breaking' });
    addTable('T3', 8);

    const tables = getDestinationTables(floor, addGuest('ana'));

    expect(tables.map(({ label }) => label)).toEqual(['T3']);
  });
});
