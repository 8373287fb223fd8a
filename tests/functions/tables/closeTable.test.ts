import { addDealerOnDuty } from '../../support/dealers';
import { readDocuments } from '../../support/documents';
import { createTableRoom, getOutcomes } from '../../support/tableRoom';

async function createRoomWithDealer() {
  const room = await createTableRoom();
  return { ...room, dealer: await addDealerOnDuty(room, { tableId: room.tableId }) };
}

describe('closeTable', () => {
  it('keeps the closed table in the venue’s total', async () => {
    const { tableId, ...room } = await createTableRoom();

    await room.execute('closeTable', { tableId });

    expect(await room.readSummary()).toMatchObject({
      tableCount: 2,
      openTableCount: 1,
      seatCapacity: 9,
    });
  });

  it('rejects a table whose only player is on break', async () => {
    const { tableId, ...room } = await createTableRoom();
    await room.execute('startGuestBreak', { guestId: await room.seatNewGuest(tableId, 3) });

    await expect(room.execute('closeTable', { tableId })).rejects.toMatchObject({
      code: 'tableNotEmpty',
    });
  });

  it('releases the dealer', async () => {
    const { tableId, ...room } = await createRoomWithDealer();

    await room.execute('closeTable', { tableId });

    expect(await room.readTable(tableId)).toMatchObject({ status: 'closed', dealerUserId: null });
    expect(await readDocuments(room.refs.dealerShifts)).toMatchObject([
      { tableId: null, clockOffAt: null },
    ]);
  });

  it('ends the table’s open floor requests', async () => {
    const { tableId, dealer, ...room } = await createRoomWithDealer();
    await dealer.executeCommand('createFloorRequest', { venueId: room.venueId, type: 'callFloor' });

    await room.execute('closeTable', { tableId });

    expect(await readDocuments(room.refs.floorRequests)).toMatchObject([
      { status: 'resolved', resolution: 'tableClosed' },
    ]);
  });

  it('ends transfer requests for the table', async () => {
    const { tableId, otherTableId, ...room } = await createTableRoom();
    const guestId = await room.seatNewGuest(otherTableId, 1);
    await room.execute('createTransferRequest', { guestId, toTableId: tableId });

    await room.execute('closeTable', { tableId });

    expect(await room.readTransferRequest(guestId)).toBeUndefined();
  });

  it('ends must-move links to the table', async () => {
    const { tableId, otherTableId, ...room } = await createTableRoom();
    await room.execute('setMainTable', { tableId: otherTableId, mainTableId: tableId });

    await room.execute('closeTable', { tableId });

    expect((await room.readTable(otherTableId))?.mainTableId).toBeNull();
  });

  it('ends the table’s own must-move link', async () => {
    const { tableId, otherTableId, ...room } = await createTableRoom();
    await room.execute('setMainTable', { tableId, mainTableId: otherTableId });

    await room.execute('closeTable', { tableId });

    expect((await room.readTable(tableId))?.mainTableId).toBeNull();
  });

  it('never leaves a guest at a closed table when it races with a seating', async () => {
    const { tableId, ...room } = await createTableRoom();
    const guestId = await room.createGuest();

    const outcomes = await getOutcomes([
      room.execute('seatGuest', { guestId, tableId, seatNo: 1 }),
      room.execute('closeTable', { tableId }),
    ]);

    const isClosed = (await room.readTable(tableId))?.status === 'closed';
    expect(outcomes).toEqual(['applied', isClosed ? 'tableClosed' : 'tableNotEmpty']);
    expect((await room.readSeat(tableId, 1))?.guestId).toBe(isClosed ? undefined : guestId);
  });

  it('lets its label reopen the same table', async () => {
    const { tableId, ...room } = await createTableRoom();
    await room.execute('closeTable', { tableId });

    expect(await room.openTable({ label: 't1' })).toBe(tableId);
    expect(await room.readSummary()).toMatchObject({ tableCount: 2, openTableCount: 2 });
  });
});

describe('removeTable', () => {
  it('takes a closed table out of the venue’s total', async () => {
    const { tableId, ...room } = await createTableRoom();
    await room.execute('closeTable', { tableId });

    await room.execute('removeTable', { tableId });

    expect(await room.readTable(tableId)).toBeUndefined();
    expect((await room.readSummary())?.tableCount).toBe(1);
  });

  it('rejects an open table', async () => {
    const { tableId, ...room } = await createTableRoom();

    await expect(room.execute('removeTable', { tableId })).rejects.toMatchObject({
      code: 'tableNotClosed',
    });
  });

  it('rejects a supervisor', async () => {
    const { tableId, venueId, ...room } = await createTableRoom();
    const supervisor = await room.addStaff('supervisor');
    await room.execute('closeTable', { tableId });

    await expect(
      supervisor.executeCommand('removeTable', { venueId, tableId }),
    ).rejects.toMatchObject({ code: 'noAccess' });
  });
});
