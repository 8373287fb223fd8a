import { createFloorBuilder } from '../../tests/support/floorBuilder';

import { countFloor, getSortedTables } from './selectors';

describe('getSortedTables', () => {
  it('puts T2 before T10', () => {
    const { floor, addTable } = createFloorBuilder();
    for (const label of ['T10', 't2', 'T1']) addTable(label, 0);

    expect(getSortedTables(floor).map(({ label }) => label)).toEqual(['T1', 't2', 'T10']);
  });

  it('returns the same array after a seat change', () => {
    const { floor, addTable } = createFloorBuilder();
    addTable('T1', 1);
    const changedFloor = { ...floor, seats: new Map() };

    expect(getSortedTables(changedFloor)).toBe(getSortedTables(floor));
  });
});

describe('countFloor', () => {
  it('counts a closed table in the total, but not its seats', () => {
    const { floor, addTable } = createFloorBuilder();
    addTable('T1', 4);
    addTable('T2', 2, { status: 'breaking', maxSeats: 6 });
    addTable('T3', 0, { status: 'closed' });

    expect(countFloor(floor)).toMatchObject({
      tableCount: 3,
      openTableCount: 2,
      seatCapacity: 15,
      seatedCount: 6,
    });
  });
});
