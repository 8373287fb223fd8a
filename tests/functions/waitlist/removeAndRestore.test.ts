import { MINUTE_MS } from '@floorcall/domain/time/types';
import { RESTORE_WINDOW_MS } from '@floorcall/domain/waitlist/rules';

import { findInvariantViolations } from '../../support/invariants';
import { createTestRoom } from '../../support/testBackend';
import { readEntry, readListNames } from '../../support/waitlistBackend';
import {
  listGuest,
  listNewGuest,
  listNewGuests,
  OMAHA,
  runEntryCommand,
} from '../../support/waitlistCommands';

const TIME = '2027-03-02T01:00:00Z';

/** Ben was between Ana and Cleo, and was removed a minute ago. */
async function createRoomWithRemoval() {
  const room = await createTestRoom({ time: TIME });
  const [, ben] = await listNewGuests(room, ['Ana', 'Ben', 'Cleo']);
  await runEntryCommand(room, 'removeWaitlistEntry', ben);
  room.backend.advanceTime(MINUTE_MS);
  const guestInput = { venueId: room.venueId, guestId: ben.guestId };
  return {
    room,
    ben,
    guestInput,
    restoreEntry: () => runEntryCommand(room, 'restoreWaitlistEntry', ben),
  };
}

describe('removeWaitlistEntry', () => {
  it('records that staff removed the entry', async () => {
    const { room, ben } = await createRoomWithRemoval();

    expect(await readEntry(room, ben)).toMatchObject({
      status: 'removed',
      removalReason: 'removed',
    });
  });

  it('keeps the guest on their other lists', async () => {
    const room = await createTestRoom();
    const ana = await listNewGuest(room);
    await listGuest(room, ana.guestId, { waitlistKeys: [OMAHA] });

    await runEntryCommand(room, 'removeWaitlistEntry', ana);

    expect((await room.readGuest(ana.guestId)).activeEntries).toMatchObject([OMAHA]);
  });

  it('rejects a second removal', async () => {
    const { room, ben } = await createRoomWithRemoval();

    await expect(runEntryCommand(room, 'removeWaitlistEntry', ben)).rejects.toMatchObject({
      code: 'entryNotActive',
    });
  });
});

describe('restoreWaitlistEntry', () => {
  it('returns the entry to its position', async () => {
    const { room, restoreEntry } = await createRoomWithRemoval();

    await restoreEntry();

    expect(await readListNames(room)).toEqual(['Ana', 'Ben', 'Cleo']);
    expect(await findInvariantViolations(room.backend, room.venueId)).toEqual([]);
  });

  it('keeps the time waited and clears the removal', async () => {
    const { room, ben, restoreEntry } = await createRoomWithRemoval();

    await restoreEntry();

    expect(await readEntry(room, ben)).toMatchObject({
      createdAt: Date.parse(TIME),
      removalReason: null,
      closedAt: null,
    });
  });

  it('restores a call-in as arrived if the guest has checked in since', async () => {
    const room = await createTestRoom();
    const ana = await listNewGuest(room, 'Ana', { isCallIn: true });
    await runEntryCommand(room, 'removeWaitlistEntry', ana);
    await room.owner.executeCommand('checkInGuest', {
      venueId: room.venueId,
      guestId: ana.guestId,
    });

    await runEntryCommand(room, 'restoreWaitlistEntry', ana);

    expect((await readEntry(room, ana)).arrivalDeadlineAt).toBeNull();
  });

  it('restores a guest who was under cutoff review, with a new check-in', async () => {
    const room = await createTestRoom({ time: '2027-03-02T05:50:00-05:00' });
    const ana = await listNewGuest(room);
    room.backend.advanceTime(20 * MINUTE_MS);
    await room.backend.runJobs();
    await runEntryCommand(room, 'removeWaitlistEntry', ana);

    await runEntryCommand(room, 'restoreWaitlistEntry', ana);

    expect(await room.readGuest(ana.guestId)).toMatchObject({
      activeEntries: [{ entryId: ana.entryId, arrivalDeadlineAt: null }],
      openAttendance: { checkInAt: room.backend.getTime() },
    });
  });

  it('is rejected after the guest rejoined the list', async () => {
    const { room, ben, restoreEntry } = await createRoomWithRemoval();
    await listGuest(room, ben.guestId);

    await expect(restoreEntry()).rejects.toMatchObject({ code: 'guestAlreadyListed' });

    expect(await readListNames(room)).toEqual(['Ana', 'Cleo', 'Ben']);
  });

  it('leaves one entry when it races with the guest rejoining', async () => {
    const { room, ben, restoreEntry } = await createRoomWithRemoval();

    await Promise.allSettled([restoreEntry(), listGuest(room, ben.guestId)]);

    expect((await readListNames(room)).sort()).toEqual(['Ana', 'Ben', 'Cleo']);
    expect(await findInvariantViolations(room.backend, room.venueId)).toEqual([]);
  });

  it('is rejected after the guest checked out', async () => {
    const { room, guestInput, restoreEntry } = await createRoomWithRemoval();
    await room.owner.executeCommand('checkOutGuest', guestInput);

    await expect(restoreEntry()).rejects.toMatchObject({ code: 'entryNotRestorable' });
  });

  it('is rejected after the guest was seated in that game', async () => {
    const { room, guestInput, restoreEntry } = await createRoomWithRemoval();
    await room.owner.executeCommand('seatGuest', {
      ...guestInput,
      tableId: await room.openTable(),
      seatNo: 1,
    });

    await expect(restoreEntry()).rejects.toMatchObject({ code: 'entryNotRestorable' });
  });

  it('is rejected after the restore window', async () => {
    const { room, restoreEntry } = await createRoomWithRemoval();
    room.backend.advanceTime(RESTORE_WINDOW_MS);

    await expect(restoreEntry()).rejects.toMatchObject({ code: 'entryNotRestorable' });
  });
});
