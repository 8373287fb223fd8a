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

  it('rejects the label of an open table, whatever its case and spaces', async () => {
    const room = await createTestRoom();
    await room.openTable({ label: 'T1' });

    await expect(room.openTable({ label: ' t1 ' })).rejects.toMatchObject({
      code: 'tableLabelInUse',
    });
  });
});
