import { DEFAULT_VENUE_SETTINGS } from '../venues/rules';

import { canStartGame, getWaitlists, suggestPlayerEntries } from './lists';

const HOLDEM = { game: 'holdem', stakesLabel: '1/2' };

function createFloor({ tables = [], entries = [] }) {
  return {
    seats: new Map(),
    tables: new Map(
      tables.map((fields, index) => [
        `t${index}`,
        { id: `t${index}`, ...HOLDEM, status: 'open', maxSeats: 9, ...fields },
      ]),
    ),
    entries: new Map(
      entries.map((fields, index) => [
        `e${index}`,
        { id: `e${index}`, ...HOLDEM, status: 'waiting', position: index, ...fields },
      ]),
    ),
  };
}

describe('getWaitlists', () => {
  it('has a list for each running game and each game with an entry, by game and stakes', () => {
    const floor = createFloor({
      tables: [{ game: 'omaha' }, { stakesLabel: '10/20' }, { game: 'stud', status: 'closed' }],
      entries: [{ stakesLabel: '2/5' }],
    });

    expect(getWaitlists(floor).map((list) => list.key)).toEqual([
      'holdem 2/5',
      'holdem 10/20',
      'omaha 1/2',
    ]);
  });

  it('orders entries by position and then by id', () => {
    const [list] = getWaitlists(
      createFloor({ entries: [{ position: 7 }, { position: 7 }, { position: 3 }] }),
    );

    expect(list.entries.map((entry) => entry.id)).toEqual(['e2', 'e0', 'e1']);
  });

  it('counts no empty seats at a breaking table', () => {
    const [list] = getWaitlists(createFloor({ tables: [{ maxSeats: 6 }, { status: 'breaking' }] }));

    expect(list).toMatchObject({ tableCount: 2, emptySeatCount: 6 });
  });
});

describe('canStartGame', () => {
  it.each([
    [5, false],
    [6, true],
  ])('with %d names is %s', (entryCount, expectedResult) => {
    const [list] = getWaitlists(createFloor({ entries: Array(entryCount).fill({}) }));

    expect(canStartGame(list, DEFAULT_VENUE_SETTINGS)).toBe(expectedResult);
  });
});

describe('suggestPlayerEntries', () => {
  it('fills the seats with the first guests who are in the room', () => {
    const entries = [1, null, null, null].map((arrivalDeadlineAt, id) => ({
      id,
      arrivalDeadlineAt,
    }));

    expect(suggestPlayerEntries(entries, 2).map((entry) => entry.id)).toEqual([1, 2]);
  });
});
