import { getSummaryKey } from '@floorcall/domain/tables/games';
import { HOUR_MS } from '@floorcall/domain/time/types';

import { findInvariantViolations } from '../../support/invariants';
import { getOutcomes } from '../../support/tableRoom';
import { createTestRoom } from '../../support/testBackend';
import { fillList, readEntry, readListNames } from '../../support/waitlistBackend';
import {
  HOLDEM,
  listGuest,
  listNewGuest,
  listNewGuests,
  OMAHA,
  runEntryCommand,
} from '../../support/waitlistCommands';

const TIME = '2027-03-02T01:00:00Z';

describe('addWaitlistEntries', () => {
  it('adds a waiting entry to a list that has no table', async () => {
    const room = await createTestRoom({ time: TIME });

    const ana = await listNewGuest(room);

    expect(await readEntry(room, ana)).toMatchObject({
      ...HOLDEM,
      status: 'waiting',
      source: 'floor',
      createdAt: Date.parse(TIME),
      arrivalDeadlineAt: null,
    });
  });

  it('checks in a guest who is in the room', async () => {
    const room = await createTestRoom();

    const { guestId } = await listNewGuest(room);

    expect((await room.readGuest(guestId)).openAttendance).not.toBeNull();
  });

  it('adds a guest to several lists at once', async () => {
    const room = await createTestRoom();

    await listNewGuest(room, 'Ana', { waitlistKeys: [HOLDEM, OMAHA] });

    expect((await room.readSummary()).entryCounts).toEqual({
      [getSummaryKey(HOLDEM)]: 1,
      [getSummaryKey(OMAHA)]: 1,
    });
  });

  it('takes differently written stakes as one list', async () => {
    const room = await createTestRoom();
    const waitlistKeys = ['1/2', '$1/$2', ' 1 - 2 '].map((stakesLabel) => ({
      game: 'holdem',
      stakesLabel,
    }));

    const { entryIds } = await listNewGuest(room, 'Ana', { waitlistKeys });

    expect(entryIds).toHaveLength(1);
  });

  it('keeps the order of guests who are added in the same millisecond', async () => {
    const room = await createTestRoom({ time: TIME });
    const [ana] = await listNewGuests(room, ['Ana', 'Ben', 'Cleo']);
    await runEntryCommand(room, 'removeWaitlistEntry', ana);

    await listNewGuests(room, ['Dev', 'Eli']);

    expect(await readListNames(room)).toEqual(['Ben', 'Cleo', 'Dev', 'Eli']);
  });

  it('lists a seated guest without unseating them', async () => {
    const room = await createTestRoom();
    const guestId = await room.seatNewGuest(await room.openTable(OMAHA), 1);

    await listGuest(room, guestId);

    expect(await room.readGuest(guestId)).toMatchObject({
      seat: { seatNo: 1 },
      activeEntries: [HOLDEM],
    });
  });

  it('adds to no list when the guest is already on one of them', async () => {
    const room = await createTestRoom();
    const { guestId } = await listNewGuest(room);

    await expect(listGuest(room, guestId, { waitlistKeys: [OMAHA, HOLDEM] })).rejects.toMatchObject(
      { code: 'guestAlreadyListed' },
    );

    expect((await room.readSummary()).waitingCount).toBe(1);
  });

  it('lists a guest once when two devices add them at the same time', async () => {
    const room = await createTestRoom();
    const guestId = await room.createGuest();

    await Promise.allSettled([listGuest(room, guestId), listGuest(room, guestId)]);

    expect(await readListNames(room)).toEqual(['Ana']);
    expect(await findInvariantViolations(room.backend, room.venueId)).toEqual([]);
  });

  it('rejects the 301st entry of a list and names the limit', async () => {
    const room = await createTestRoom();
    await fillList(room.backend, room.venueId, 300);

    await expect(listNewGuest(room)).rejects.toMatchObject({
      code: 'waitlistFull',
      parameters: { limit: 300 },
    });
  });

  it('gives a list’s last two positions to two of three simultaneous additions', async () => {
    const room = await createTestRoom();
    await fillList(room.backend, room.venueId, 298);
    const guestIds = [await room.createGuest(), await room.createGuest(), await room.createGuest()];

    const outcomes = await getOutcomes(guestIds.map((guestId) => listGuest(room, guestId)));

    expect(outcomes).toEqual(['applied', 'applied', 'waitlistFull']);
  });

  it('rejects a guest’s 21st list and names the limit', async () => {
    const room = await createTestRoom();
    const waitlistKeys = Array.from({ length: 20 }, (_value, index) => ({
      game: 'stud',
      stakesLabel: `${index}/50`,
    }));
    const { guestId } = await listNewGuest(room, 'Ana', { waitlistKeys });

    await expect(listGuest(room, guestId)).rejects.toMatchObject({
      code: 'guestEntryLimitReached',
      parameters: { limit: 20 },
    });
  });

  it('applies ten simultaneous additions to a list that is nearly full', async () => {
    const room = await createTestRoom();
    await fillList(room.backend, room.venueId, 280);
    const guestIds = await Promise.all(Array.from({ length: 10 }, () => room.createGuest()));

    const outcomes = await getOutcomes(guestIds.map((guestId) => listGuest(room, guestId)));

    expect(outcomes).toEqual(Array(10).fill('applied'));
  });

  it('rejects an empty choice of lists', async () => {
    const room = await createTestRoom();

    await expect(listNewGuest(room, 'Ana', { waitlistKeys: [] })).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });
});

describe('a call-in', () => {
  it('is due within the arrival timeout', async () => {
    const room = await createTestRoom({ time: TIME });

    const ana = await listNewGuest(room, 'Ana', { isCallIn: true });

    expect((await readEntry(room, ana)).arrivalDeadlineAt).toBe(Date.parse(TIME) + HOUR_MS);
  });

  it('is due within the venue’s own arrival timeout', async () => {
    const room = await createTestRoom({ time: '2027-03-02T01:00:00Z' });
    await room.owner.executeCommand('updateVenueSettings', {
      venueId: room.venueId,
      settings: { arrivalTimeoutMinutes: 20 },
    });

    const entry = await listNewGuest(room, 'Ana', { isCallIn: true });

    expect((await readEntry(room, entry)).arrivalDeadlineAt).toBe(
      Date.parse('2027-03-02T01:20:00Z'),
    );
  });

  it('does not check the guest in', async () => {
    const room = await createTestRoom();

    const { guestId } = await listNewGuest(room, 'Ana', { isCallIn: true });

    expect((await room.readGuest(guestId)).openAttendance).toBeNull();
  });

  it('becomes an ordinary entry at check-in', async () => {
    const room = await createTestRoom();
    const ana = await listNewGuest(room, 'Ana', { isCallIn: true });

    await room.owner.executeCommand('checkInGuest', {
      venueId: room.venueId,
      guestId: ana.guestId,
    });

    expect((await readEntry(room, ana)).arrivalDeadlineAt).toBeNull();
  });

  it('keeps its position at check-in', async () => {
    const room = await createTestRoom();
    const { guestId } = await listNewGuest(room, 'Ana', { isCallIn: true });
    await listNewGuest(room, 'Ben');

    await room.owner.executeCommand('checkInGuest', { venueId: room.venueId, guestId });

    expect(await readListNames(room)).toEqual(['Ana', 'Ben']);
  });

  it('is an ordinary entry for a guest who is already checked in', async () => {
    const room = await createTestRoom();
    const guestId = await room.createGuest();
    await room.owner.executeCommand('checkInGuest', { venueId: room.venueId, guestId });

    const ana = await listGuest(room, guestId, { isCallIn: true });

    expect((await readEntry(room, ana)).arrivalDeadlineAt).toBeNull();
  });

  it('is an ordinary entry for a guest who has waited in the room since before the cutoff', async () => {
    const room = await createTestRoom({ time: '2027-03-02T05:50:00-05:00' });
    const { guestId } = await listNewGuest(room, 'Ana', { waitlistKeys: [OMAHA] });
    room.backend.advanceTime(HOUR_MS);

    const ana = await listGuest(room, guestId, { isCallIn: true });

    expect((await readEntry(room, ana)).arrivalDeadlineAt).toBeNull();
  });

  it('is rejected for a barred guest', async () => {
    const room = await createTestRoom();
    const guestId = await room.createGuest();
    await room.refs.guests
      .doc(guestId)
      .update({ restriction: { type: 'barred', endDate: null, createdAt: 0 } });

    await expect(listGuest(room, guestId, { isCallIn: true })).rejects.toMatchObject({
      code: 'guestRestricted',
    });
  });
});
