import { addDealerOnDuty, assignDealer, openStaffedTable } from '../../support/dealers';
import { registerDevice } from '../../support/devices';
import { readDocument, readDocuments } from '../../support/documents';
import { createTestRoom } from '../../support/testBackend';

import { readOpenAssignments, readShift } from './dealerDocuments';

describe('assignDealer', () => {
  it('links the table, the shift and an open assignment', async () => {
    const room = await createTestRoom();

    const { dealer, tableId } = await openStaffedTable(room);

    expect(await room.readTable(tableId)).toMatchObject({ dealerUserId: dealer.userId });
    expect(await readShift(room, dealer)).toMatchObject({ tableId, consecutiveAssignmentCount: 1 });
    expect(await readOpenAssignments(room)).toMatchObject([{ tableId, userId: dealer.userId }]);
  });

  it('keeps the copy in openShifts equal to the shift', async () => {
    const room = await createTestRoom();

    const { dealer } = await openStaffedTable(room);

    const openShift = await readDocument(room.backend.rootRefs.openShifts.doc(dealer.userId));
    expect(openShift?.shift).toEqual(await readShift(room, dealer));
  });

  it('notifies the dealer', async () => {
    const room = await createTestRoom();
    const dealer = await addDealerOnDuty(room);
    await registerDevice(room, dealer);

    await assignDealer(room, dealer, await room.openTable());

    expect(room.backend.pushSender.sentMessages).toEqual([
      {
        token: dealer.userId,
        title: 'You’re dealing T1',
        body: 'Hold’em 1/2 at North Room',
        data: { venueId: room.venueId, screen: 'DealerHome' },
      },
    ]);
  });

  it('refuses a dealer who is off duty', async () => {
    const room = await createTestRoom();
    const dealer = await room.addStaff('dealer');

    await expect(assignDealer(room, dealer, await room.openTable())).rejects.toMatchObject({
      code: 'dealerOffDuty',
    });
  });

  it('refuses a closed table', async () => {
    const room = await createTestRoom();
    const tableId = await room.openTable();
    await room.owner.executeCommand('closeTable', { venueId: room.venueId, tableId });

    await expect(assignDealer(room, await addDealerOnDuty(room), tableId)).rejects.toMatchObject({
      code: 'tableClosed',
    });
  });

  it('refuses an unconfirmed move from another table', async () => {
    const room = await createTestRoom();
    const { dealer } = await openStaffedTable(room);
    const input = {
      venueId: room.venueId,
      tableId: await room.openTable(),
      dealerUserId: dealer.userId,
    };

    await expect(room.owner.executeCommand('assignDealer', input)).rejects.toMatchObject({
      code: 'dealerAtAnotherTable',
      parameters: { name: 'Dana Wolfe', label: 'T1' },
    });
  });

  it('frees the previous table on a confirmed move', async () => {
    const room = await createTestRoom();
    const { dealer, tableId: previousTableId } = await openStaffedTable(room);
    const tableId = await room.openTable();

    await assignDealer(room, dealer, tableId);

    expect(await room.readTable(previousTableId)).toMatchObject({ dealerUserId: null });
    expect(await readOpenAssignments(room)).toMatchObject([{ tableId }]);
  });

  it('leaves the replaced dealer waiting', async () => {
    const room = await createTestRoom();
    const { dealer: replacedDealer, tableId } = await openStaffedTable(room);

    const dealer = await addDealerOnDuty(room, { tableId });

    expect(await readShift(room, replacedDealer)).toMatchObject({
      tableId: null,
      isOnBreak: false,
    });
    expect(await room.readTable(tableId)).toMatchObject({ dealerUserId: dealer.userId });
  });

  it('keeps the running assignment when it is repeated', async () => {
    const room = await createTestRoom();
    const { dealer, tableId } = await openStaffedTable(room);

    await assignDealer(room, dealer, tableId);

    expect(await readDocuments(room.refs.dealerAssignments)).toHaveLength(1);
  });

  it('reads no more documents in a venue with more tables', async () => {
    const room = await createTestRoom();
    await openStaffedTable(room);
    const expectedReadCount = room.backend.lastUsage.readCount;
    for (let tableIndex = 0; tableIndex < 10; tableIndex += 1) await room.openTable();

    await openStaffedTable(room);

    expect(room.backend.lastUsage.readCount).toBe(expectedReadCount);
  });

  it('leaves one dealer at a table that two are assigned to at once', async () => {
    const room = await createTestRoom();
    const tableId = await room.openTable();
    const dealers = [await addDealerOnDuty(room), await addDealerOnDuty(room)];

    await Promise.allSettled(dealers.map((dealer) => assignDealer(room, dealer, tableId)));

    const userId = (await room.readTable(tableId))?.dealerUserId;
    expect(
      await readDocuments(room.refs.dealerShifts.where('tableId', '==', tableId)),
    ).toMatchObject([{ userId }]);
    expect(await readOpenAssignments(room)).toMatchObject([{ userId }]);
  });

  it('gives one table to a dealer who is assigned to two at once', async () => {
    const room = await createTestRoom();
    const tableIds = [await room.openTable(), await room.openTable()];
    const dealer = await addDealerOnDuty(room);
    const input = { venueId: room.venueId, dealerUserId: dealer.userId };

    await Promise.allSettled(
      tableIds.map((tableId) => room.owner.executeCommand('assignDealer', { ...input, tableId })),
    );

    const tableId = (await readShift(room, dealer))?.tableId;
    expect(
      await readDocuments(room.refs.tables.where('dealerUserId', '==', dealer.userId)),
    ).toMatchObject([{ id: tableId }]);
    expect(await readDocuments(room.refs.dealerAssignments)).toMatchObject([{ tableId }]);
  });
});

describe('unassignDealer', () => {
  it('frees the table and keeps the dealer on duty', async () => {
    const room = await createTestRoom();
    const { dealer, tableId } = await openStaffedTable(room);

    await room.owner.executeCommand('unassignDealer', {
      venueId: room.venueId,
      dealerUserId: dealer.userId,
    });

    expect(await room.readTable(tableId)).toMatchObject({ dealerUserId: null });
    expect(await readShift(room, dealer)).toMatchObject({ tableId: null, clockOffAt: null });
  });
});
