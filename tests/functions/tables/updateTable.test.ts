import { addDealerOnDuty } from '../../support/dealers';
import { readDocuments } from '../../support/documents';
import { createTableRoom } from '../../support/tableRoom';

describe('updateTable', () => {
  it('changes only the fields that it is given', async () => {
    const { tableId, ...room } = await createTableRoom();

    await room.execute('updateTable', { tableId, stakesLabel: '$2-$5' });

    expect(await room.readTable(tableId)).toMatchObject({
      label: 'T1',
      game: 'holdem',
      stakesLabel: '2/5',
      maxSeats: 9,
    });
  });

  it('rejects maxSeats below the highest seat in use', async () => {
    const { tableId, ...room } = await createTableRoom();
    await room.seatNewGuest(tableId, 7);

    await expect(room.execute('updateTable', { tableId, maxSeats: 6 })).rejects.toMatchObject({
      code: 'maxSeatsTooLow',
    });
  });

  it('follows a change of maxSeats in the summary', async () => {
    const { tableId, ...room } = await createTableRoom();

    await room.execute('updateTable', { tableId, maxSeats: 6 });

    expect(await room.readSummary()).toMatchObject({ openTableCount: 2, seatCapacity: 15 });
  });

  it('rejects the label of another table', async () => {
    const { tableId, ...room } = await createTableRoom();

    await expect(room.execute('updateTable', { tableId, label: 't2' })).rejects.toMatchObject({
      code: 'tableLabelInUse',
    });
  });

  it('rejects the label of a closed table', async () => {
    const { tableId, otherTableId, ...room } = await createTableRoom();
    await room.execute('closeTable', { tableId: otherTableId });

    await expect(room.execute('updateTable', { tableId, label: 'T2' })).rejects.toMatchObject({
      code: 'tableLabelOnClosedTable',
    });
  });

  it('gives seated guests the new label', async () => {
    const { tableId, ...room } = await createTableRoom();
    const guestId = await room.seatNewGuest(tableId, 1);

    await room.execute('updateTable', { tableId, label: 'Main' });

    expect((await room.readGuest(guestId))?.seat?.tableLabel).toBe('Main');
  });

  it('gives an unresolved floor request the new label', async () => {
    const { tableId, ...room } = await createTableRoom();
    const dealer = await addDealerOnDuty(room, { tableId });
    await dealer.executeCommand('createFloorRequest', { venueId: room.venueId, type: 'callFloor' });

    await room.execute('updateTable', { tableId, label: 'Main' });

    expect(await readDocuments(room.refs.floorRequests)).toMatchObject([{ tableLabel: 'Main' }]);
  });

  it('starts new seat sessions when the game changes', async () => {
    const { tableId, ...room } = await createTableRoom();
    await room.seatNewGuest(tableId, 1);

    await room.execute('updateTable', { tableId, game: 'omaha' });

    expect(await readDocuments(room.refs.seatSessions.orderBy('game'))).toMatchObject([
      { game: 'holdem', endedAt: room.backend.getTime() },
      { game: 'omaha', endedAt: null },
    ]);
  });

  it('ends must-move links when the game changes', async () => {
    const { tableId, otherTableId, ...room } = await createTableRoom();
    await room.execute('setMainTable', { tableId: otherTableId, mainTableId: tableId });

    await room.execute('updateTable', { tableId, game: 'omaha' });

    expect((await room.readTable(otherTableId))?.mainTableId).toBeNull();
  });
});
