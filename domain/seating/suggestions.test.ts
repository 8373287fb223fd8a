import { createFloorBuilder } from '../../tests/support/floorBuilder';
import type { Floor } from '../floor/types';

import { getSeatingSuggestions } from './suggestions';

function formatSuggestions(floor: Floor) {
  return getSeatingSuggestions(floor).map(
    ({ guestId, tableId, seatNo }) => `${guestId} to ${tableId} seat ${seatNo}`,
  );
}

describe('getSeatingSuggestions from the waitlist', () => {
  it('pairs an empty seat with the guest at the head of the list', () => {
    const { floor, addTable, addEntry } = createFloorBuilder();
    addTable('T1', 8);
    addEntry('second', { position: 20 });
    addEntry('first', { position: 10 });

    expect(formatSuggestions(floor)).toEqual(['first to T1 seat 9']);
  });

  it('gives each empty seat its own guest', () => {
    const { floor, addTable, addEntry } = createFloorBuilder();
    addTable('T1', 7);
    for (const guestId of ['ana', 'ben', 'cy']) addEntry(guestId);

    expect(formatSuggestions(floor)).toEqual(['ana to T1 seat 8', 'ben to T1 seat 9']);
  });

  it('sends each new player to the table that then has the fewest players', () => {
    const { floor, addTable, addEntry } = createFloorBuilder();
    addTable('T1', 7);
    addTable('T2', 6);
    for (const guestId of ['ana', 'ben', 'cy']) addEntry(guestId);

    expect(formatSuggestions(floor)).toEqual([
      'ana to T2 seat 7',
      'ben to T1 seat 8',
      'cy to T2 seat 8',
    ]);
  });

  it('skips a guest who has not arrived', () => {
    const { floor, addTable, addEntry } = createFloorBuilder();
    addTable('T1', 8);
    addEntry('absent', { arrivalDeadlineAt: 1 });
    addEntry('present');

    expect(formatSuggestions(floor)).toEqual(['present to T1 seat 9']);
  });

  it('keeps suggesting a guest who has been called', () => {
    const { floor, addTable, addEntry } = createFloorBuilder();
    addTable('T1', 8);
    addEntry('ana', { status: 'called', calledAt: 1 });
    addEntry('ben');

    expect(formatSuggestions(floor)).toEqual(['ana to T1 seat 9']);
  });

  it('suggests a guest on two lists once', () => {
    const { floor, addTable, addEntry } = createFloorBuilder();
    addTable('T1', 8);
    addTable('T2', 8, { game: 'omaha' });
    addEntry('ana');
    addEntry('ana', { game: 'omaha' });
    addEntry('ben', { game: 'omaha' });

    expect(formatSuggestions(floor)).toEqual(['ana to T1 seat 9', 'ben to T2 seat 9']);
  });

  it.each([
    ['is breaking', { status: 'breaking' }],
    ['is closed', { status: 'closed' }],
    ['has other stakes', { stakesLabel: '2/5' }],
  ] as const)('offers no seat at a table that %s', (_description, fields) => {
    const { floor, addTable, addEntry } = createFloorBuilder();
    addTable('T1', 0, fields);
    addEntry('ana');

    expect(formatSuggestions(floor)).toEqual([]);
  });

  it('does not offer a listed player their own table', () => {
    const { floor, addTable, addEntry } = createFloorBuilder();
    addTable('T1', 8);
    addEntry('T1-1');

    expect(formatSuggestions(floor)).toEqual([]);
  });
});

describe('getSeatingSuggestions from other tables', () => {
  it('ranks a transfer request, then must-move order, then the list', () => {
    const { floor, addTable, addEntry, addTransferRequest } = createFloorBuilder();
    addTable('T1', 6);
    addTable('T2', 1, { mainTableId: 'T1', maxSeats: 2, status: 'breaking' });
    addTable('T3', 9);
    addEntry('ana');
    addTransferRequest('T3-5');

    expect(formatSuggestions(floor)).toEqual([
      'T3-5 to T1 seat 7',
      'T2-1 to T1 seat 8',
      'ana to T1 seat 9',
    ]);
  });

  it('skips a transfer that would leave the old table with fewer players than the new one', () => {
    const { floor, addTable, addEntry, addTransferRequest } = createFloorBuilder();
    addTable('T1', 8);
    addTable('T2', 9);
    addTransferRequest('T2-1');
    addEntry('ana');

    expect(formatSuggestions(floor)).toEqual(['ana to T1 seat 9']);
  });

  it('grants the oldest transfer request, and no more than keep the tables level', () => {
    const { floor, addTable, addTransferRequest } = createFloorBuilder();
    addTable('T1', 7);
    addTable('T2', 9);
    addTransferRequest('T2-1', { createdAt: 20 });
    addTransferRequest('T2-2', { createdAt: 10 });

    expect(formatSuggestions(floor)).toEqual(['T2-2 to T1 seat 8']);
  });

  it('offers a transfer only the table that it names', () => {
    const { floor, addTable, addTransferRequest } = createFloorBuilder();
    addTable('T1', 2);
    addTable('T2', 7);
    addTable('T3', 9);
    addTransferRequest('T3-1', { toTableId: 'T2' });

    expect(formatSuggestions(floor)).toEqual(['T3-1 to T2 seat 8']);
  });

  it('moves must-move players in the order in which they sat down', () => {
    const { floor, addTable, addPlayer } = createFloorBuilder();
    addTable('T1', 8);
    addTable('T2', 0, { mainTableId: 'T1' });
    addPlayer('T2', 1, 200);
    addPlayer('T2', 7, 100);

    expect(formatSuggestions(floor)).toEqual(['T2-7 to T1 seat 9']);
  });
});
