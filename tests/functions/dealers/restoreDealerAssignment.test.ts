import { MINUTE_MS, SECOND_MS } from '@floorcall/domain/time/types';

import { addDealerOnDuty, assignDealer, createStaffedRotation } from '../../support/dealers';
import { readDocuments } from '../../support/documents';
import { createTestRoom } from '../../support/testBackend';

import { readShift } from './dealerDocuments';

/** Dana has dealt T1 of a rotation for 20 minutes. */
async function createDealingRoom() {
  const room = await createTestRoom();
  const { dana, firstTableId: tableId } = await createStaffedRotation(room);
  room.backend.advanceTime(20 * MINUTE_MS);
  const input = { venueId: room.venueId, dealerUserId: dana.userId };
  return {
    room,
    dana,
    tableId,
    removeDealer: (commandName = 'unassignDealer') => room.owner.executeCommand(commandName, input),
    restoreAssignment: (fields = {}) =>
      room.owner.executeCommand('restoreDealerAssignment', { ...input, tableId, ...fields }),
  };
}

const NOT_RESTORABLE = { code: 'assignmentNotRestorable' };

describe('restoreDealerAssignment', () => {
  it.each(['unassignDealer', 'startDealerBreak'])(
    'restores the shift as it was before %s',
    async (commandName) => {
      const { room, dana, removeDealer, restoreAssignment } = await createDealingRoom();
      const expectedShift = await readShift(room, dana);
      await removeDealer(commandName);
      room.backend.advanceTime(5 * SECOND_MS);

      await restoreAssignment();

      expect(await readShift(room, dana)).toMatchObject(expectedShift);
    },
  );

  it('gives the table its dealer back', async () => {
    const { room, dana, tableId, removeDealer, restoreAssignment } = await createDealingRoom();
    await removeDealer();

    await restoreAssignment();

    expect(await room.readTable(tableId)).toMatchObject({ dealerUserId: dana.userId });
  });

  it('reopens the assignment instead of starting a second', async () => {
    const { room, dana, removeDealer, restoreAssignment } = await createDealingRoom();
    await removeDealer();

    await restoreAssignment();

    expect(
      await readDocuments(room.refs.dealerAssignments.where('userId', '==', dana.userId)),
    ).toMatchObject([{ endedAt: null }]);
  });

  it('rejects a table that another dealer has taken', async () => {
    const { room, tableId, removeDealer, restoreAssignment } = await createDealingRoom();
    await removeDealer();
    await addDealerOnDuty(room, { displayName: 'Lena Fischer', tableId });

    await expect(restoreAssignment()).rejects.toMatchObject(NOT_RESTORABLE);
  });

  it('rejects a dealer who is at another table', async () => {
    const { room, dana, restoreAssignment } = await createDealingRoom();
    await assignDealer(room, dana, await room.openTable());

    await expect(restoreAssignment()).rejects.toMatchObject(NOT_RESTORABLE);
  });

  it('rejects a table that the dealer did not leave', async () => {
    const { room, removeDealer, restoreAssignment } = await createDealingRoom();
    await removeDealer();
    const tableId = await room.openTable();

    await expect(restoreAssignment({ tableId })).rejects.toMatchObject(NOT_RESTORABLE);
  });

  it('rejects a dealer who has had no assignment', async () => {
    const { room, removeDealer, restoreAssignment } = await createDealingRoom();
    await removeDealer();
    const { userId } = await addDealerOnDuty(room, { displayName: 'Lena Fischer' });

    await expect(restoreAssignment({ dealerUserId: userId })).rejects.toMatchObject(NOT_RESTORABLE);
  });

  it('rejects an assignment that ended over a minute ago', async () => {
    const { room, removeDealer, restoreAssignment } = await createDealingRoom();
    await removeDealer();
    room.backend.advanceTime(MINUTE_MS + SECOND_MS);

    await expect(restoreAssignment()).rejects.toMatchObject(NOT_RESTORABLE);
  });
});
