import { createFloorBuilder } from '../../tests/support/floorBuilder';

import { filterTables, getRunningGames, NO_TABLE_FILTER } from './filters';
import { formatGame, getGameKey, getRecentGames, normalizeStakesLabel } from './games';
import { suggestTableLabel } from './rules';

describe('normalizeStakesLabel', () => {
  it.each(['1/2', '$1/$2', '1-2', ' 1 / 2 ', '1.00/2.00', '€1–€2', '１／２'])(
    'reads "%s" as 1/2',
    (stakesLabel) => {
      expect(normalizeStakesLabel(stakesLabel)).toBe('1/2');
    },
  );
});

describe('getRecentGames', () => {
  it('lists each game once, the most recently started first', () => {
    const { addTable } = createFloorBuilder();
    const tables = [
      addTable('T1', 0, { gameStartedAt: 1 }),
      addTable('T2', 0, { gameStartedAt: 3, game: 'omaha' }),
      addTable('T3', 0, { gameStartedAt: 2 }),
    ];

    expect(getRecentGames(tables).map(formatGame)).toEqual(['Omaha 1/2', 'Hold’em 1/2']);
  });
});

describe('suggestTableLabel', () => {
  it('suggests the first label that no running table uses', () => {
    const { addTable } = createFloorBuilder();
    const tables = [addTable('t1', 0), addTable('T2', 0, { status: 'closed' }), addTable('T3', 0)];

    expect(suggestTableLabel(tables)).toBe('T2');
  });
});

describe('table filters', () => {
  function createMixedFloor() {
    const { floor, addTable } = createFloorBuilder();
    const tables = [
      addTable('T1', 9),
      addTable('T2', 8),
      addTable('T3', 2, { game: 'omaha' }),
      addTable('T4', 2, { status: 'breaking' }),
      addTable('T5', 0, { status: 'closed', game: 'stud' }),
    ];
    return { floor, tables };
  }

  it('keeps the running tables of the chosen game', () => {
    const { floor, tables } = createMixedFloor();
    const filter = {
      ...NO_TABLE_FILTER,
      gameKey: getGameKey({ game: 'holdem', stakesLabel: '1/2' }),
    };

    expect(filterTables(floor, tables, filter).map(({ label }) => label)).toEqual([
      'T1',
      'T2',
      'T4',
    ]);
  });

  it('keeps the tables that can take a player', () => {
    const { floor, tables } = createMixedFloor();
    const filter = { ...NO_TABLE_FILTER, requiresEmptySeat: true };

    expect(filterTables(floor, tables, filter).map(({ label }) => label)).toEqual(['T2', 'T3']);
  });

  it('offers only the games that are running', () => {
    const { tables } = createMixedFloor();

    expect(getRunningGames(tables).map(formatGame)).toEqual(['Hold’em 1/2', 'Omaha 1/2']);
  });
});
