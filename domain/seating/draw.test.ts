import { createFloorBuilder } from '../../tests/support/floorBuilder';
import { getTableSeats } from '../floor/selectors';

import { checkDrawComplete, drawSeats, getDrawnGuestIds } from './draw';

describe('drawSeats', () => {
  it('draws every player exactly once', () => {
    const { floor, addTable } = createFloorBuilder();
    const table = addTable('T1', 3);
    addTable('T2', 7);

    const draw = drawSeats(floor, table, Math.random);

    expect(getDrawnGuestIds(draw).sort()).toEqual(['T1-1', 'T1-2', 'T1-3']);
  });

  it('fills every empty seat before it lists a player', () => {
    const { floor, addTable } = createFloorBuilder();
    const table = addTable('T1', 3);
    addTable('T2', 7);

    const { assignments } = drawSeats(floor, table, Math.random);

    expect(assignments.map(({ seatNo }) => seatNo).sort()).toEqual([8, 9]);
  });

  it('orders the players by the random values', () => {
    const { floor, addTable } = createFloorBuilder();
    const table = addTable('T1', 3);
    const getRandom = jest
      .fn()
      .mockReturnValueOnce(0.9)
      .mockReturnValueOnce(0.1)
      .mockReturnValue(0.5);

    expect(drawSeats(floor, table, getRandom).waitlistedGuestIds).toEqual(['T1-2', 'T1-3', 'T1-1']);
  });

  it('fills the shortest tables first', () => {
    const { floor, addTable } = createFloorBuilder();
    const table = addTable('T1', 4);
    addTable('T2', 7);
    addTable('T3', 5);

    const { assignments } = drawSeats(floor, table, Math.random);

    expect(assignments.map(({ tableId }) => tableId).sort()).toEqual(['T2', 'T3', 'T3', 'T3']);
  });

  it('draws no seat of another game or of a breaking table', () => {
    const { floor, addTable } = createFloorBuilder();
    const table = addTable('T1', 1);
    addTable('T2', 0, { game: 'omaha' });
    addTable('T3', 0, { status: 'breaking' });

    expect(drawSeats(floor, table, Math.random)).toEqual({
      assignments: [],
      waitlistedGuestIds: ['T1-1'],
    });
  });
});

describe('checkDrawComplete', () => {
  it.each([
    ['omits a player', { assignments: [], waitlistedGuestIds: ['T1-1'] }],
    ['names a player twice', { assignments: [], waitlistedGuestIds: ['T1-1', 'T1-1'] }],
    [
      'names a guest from elsewhere',
      { assignments: [], waitlistedGuestIds: ['T1-1', 'T1-2', 'ana'] },
    ],
    [
      'keeps a player at the table',
      {
        assignments: [{ guestId: 'T1-2', tableId: 'T1', seatNo: 5 }],
        waitlistedGuestIds: ['T1-1'],
      },
    ],
  ])('refuses a draw that %s', (_description, draw) => {
    const { floor, addTable } = createFloorBuilder();
    const table = addTable('T1', 2);

    expect(checkDrawComplete(draw, table, getTableSeats(floor, table))?.code).toBe('drawOutdated');
  });
});
