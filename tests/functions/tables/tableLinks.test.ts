import { createTableRoom } from '../../support/tableRoom';

describe('a breaking table', () => {
  it('takes no new player', async () => {
    const { tableId, ...room } = await createTableRoom();

    await room.execute('markTableBreaking', { tableId });

    await expect(room.seatNewGuest(tableId, 1)).rejects.toMatchObject({ code: 'tableBreaking' });
  });

  it('lets its own players change seats', async () => {
    const { tableId, ...room } = await createTableRoom();
    const guestId = await room.seatNewGuest(tableId, 1);
    await room.execute('markTableBreaking', { tableId });

    await room.execute('moveGuest', { guestId, tableId, seatNo: 2 });

    expect((await room.readSeat(tableId, 2))?.guestId).toBe(guestId);
  });

  it('is open again once it resumes', async () => {
    const { tableId, ...room } = await createTableRoom();
    await room.execute('markTableBreaking', { tableId });

    await room.execute('resumeTable', { tableId });

    expect((await room.readTable(tableId))?.status).toBe('open');
  });

  it('cannot resume after it has closed', async () => {
    const { tableId, ...room } = await createTableRoom();
    await room.execute('markTableBreaking', { tableId });
    await room.execute('closeTable', { tableId });

    await expect(room.execute('resumeTable', { tableId })).rejects.toMatchObject({
      code: 'tableClosed',
    });
  });
});

describe('setMainTable', () => {
  it('links a table to a main table of the same game', async () => {
    const { tableId, otherTableId, ...room } = await createTableRoom();

    await room.execute('setMainTable', { tableId, mainTableId: otherTableId });

    expect((await room.readTable(tableId))?.mainTableId).toBe(otherTableId);
  });

  it('ends the link for a null mainTableId', async () => {
    const { tableId, otherTableId, ...room } = await createTableRoom();
    await room.execute('setMainTable', { tableId, mainTableId: otherTableId });

    await room.execute('setMainTable', { tableId, mainTableId: null });

    expect((await room.readTable(tableId))?.mainTableId).toBeNull();
  });

  it('rejects a main table of another game', async () => {
    const { tableId, ...room } = await createTableRoom();
    const mainTableId = await room.openTable({ game: 'omaha' });

    await expect(room.execute('setMainTable', { tableId, mainTableId })).rejects.toMatchObject({
      code: 'tableGameMismatch',
    });
  });

  it('rejects a link that would complete a cycle', async () => {
    const { tableId, otherTableId, ...room } = await createTableRoom();
    const thirdTableId = await room.openTable();
    await room.execute('setMainTable', { tableId: thirdTableId, mainTableId: otherTableId });
    await room.execute('setMainTable', { tableId: otherTableId, mainTableId: tableId });

    await expect(
      room.execute('setMainTable', { tableId, mainTableId: thirdTableId }),
    ).rejects.toMatchObject({ code: 'mainTableCycle' });
  });
});
