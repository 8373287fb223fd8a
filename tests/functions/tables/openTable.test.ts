import { MAX_TABLES_PER_VENUE } from '@floorcall/domain/tables/rules';

import { getOutcomes } from '../../support/tableRoom';
import { createTestRoom } from '../../support/testBackend';

describe('openTable', () => {
  it('opens a table with its game and seats', async () => {
    const room = await createTestRoom();

    const tableId = await room.openTable({
      label: 'T1',
      game: 'omaha',
      stakesLabel: '2/5',
      maxSeats: 8,
    });

    expect(await room.readTable(tableId)).toMatchObject({
      label: 'T1',
      game: 'omaha',
      stakesLabel: '2/5',
      maxSeats: 8,
      status: 'open',
    });
  });

  it('adds the table and its seats to the summary', async () => {
    const room = await createTestRoom();

    await room.openTable({ maxSeats: 8 });

    expect(await room.readSummary()).toMatchObject({
      tableCount: 1,
      openTableCount: 1,
      seatCapacity: 8,
    });
  });

  it('rejects the 301st table of a venue, and names the limit', async () => {
    const room = await createTestRoom();
    const table = await room.readTable(await room.openTable());
    const batch = room.backend.dependencies.firestore.batch();
    for (let index = 1; index < MAX_TABLES_PER_VENUE; index += 1) {
      const id = `copy${index}`;
      batch.set(room.refs.tables.doc(id), { ...table, id, label: id, labelKey: id });
    }
    await batch.commit();

    await expect(room.openTable()).rejects.toMatchObject({
      code: 'tableLimitReached',
      parameters: { limit: 300 },
    });
  });

  it('opens one of two tables that take the same label at once', async () => {
    const room = await createTestRoom();

    const outcomes = await getOutcomes(['T1', 't1'].map((label) => room.openTable({ label })));

    expect(outcomes).toEqual(['applied', 'tableLabelInUse']);
  });

  it('rejects the label of an open table, whatever its case and spaces', async () => {
    const room = await createTestRoom();
    await room.openTable({ label: 'T1' });

    await expect(room.openTable({ label: ' t1 ' })).rejects.toMatchObject({
      code: 'tableLabelInUse',
    });
  });
});
