import { SYSTEM_ACTOR_ID } from '@floorcall/domain/activity/types';
import { splitIntoChunks } from '@floorcall/domain/arrays/splitIntoChunks';
import { MAX_GUESTS_PER_COMMAND, type CutoffResolution } from '@floorcall/domain/attendance/api';
import { buildGuest } from '@floorcall/domain/guests/rules';

import { admitGuest } from '../../../functions/src/attendance/attendanceWrites';
import { runCutoffs } from '../../../functions/src/attendance/runCutoffs';
import { saveGuest } from '../../../functions/src/guests/guestWrites';
import { createContext, scopeToVenue } from '../../../functions/src/pipeline/context';
import { runTransaction } from '../../../functions/src/pipeline/runTransaction';
import { addEntry } from '../../../functions/src/waitlist/entryWrites';
import { readDocument, readDocuments } from '../../support/documents';
import { createGuestRoom, type GuestRoom } from '../../support/guestRoom';

const CUTOFF = '2027-01-11T06:00:00-05:00';

/** Runs this job alone, and returns what it read and wrote. */
async function runCutoffsAt({ backend }: GuestRoom, time: string) {
  backend.setTime(time);
  const context = createContext(backend.dependencies, SYSTEM_ACTOR_ID);
  await runCutoffs(context);
  return context.usage;
}

function resolveReview(room: GuestRoom, resolution: CutoffResolution, guestIds = [room.guestId]) {
  const { owner, venueId } = room;
  return owner.executeCommand('resolveCutoffReview', { venueId, guestIds, resolution });
}

describe('the cutoff job', () => {
  it('closes and flags an open check-in', async () => {
    const room = await createGuestRoom();
    await room.checkIn();
    room.backend.setTime(CUTOFF);

    await room.backend.runJobs();

    expect(await room.readAttendance()).toMatchObject([
      { checkOutAt: Date.parse(CUTOFF), isFlagged: true },
    ]);
  });

  it('leaves a check-in open until 06:00', async () => {
    const room = await createGuestRoom();
    await room.checkIn();

    await runCutoffsAt(room, '2027-01-11T05:59:59-05:00');

    expect(await room.readAttendance()).toMatchObject([{ checkOutAt: null }]);
  });

  it.each([
    ['three days late', '2027-01-10T20:00:00-05:00', CUTOFF, '2027-01-14T09:00:00-05:00'],
    [
      'as clocks go forward',
      '2027-03-13T20:00:00-05:00',
      '2027-03-14T06:00:00-04:00',
      '2027-03-14T06:01:00-04:00',
    ],
    [
      'as clocks go back',
      '2027-11-06T20:00:00-04:00',
      '2027-11-07T06:00:00-05:00',
      '2027-11-07T06:01:00-05:00',
    ],
  ])('stamps exactly 06:00 %s', async (_title, time, expectedTime, jobTime) => {
    const room = await createGuestRoom({ time });
    await room.checkIn();

    await runCutoffsAt(room, jobTime);

    expect(await room.readAttendance()).toMatchObject([{ checkOutAt: Date.parse(expectedTime) }]);
  });

  it('leaves open a check-in from between 06:00 and a late run', async () => {
    const room = await createGuestRoom();
    room.backend.setTime('2027-01-11T06:05:00-05:00');
    await room.checkIn();

    await runCutoffsAt(room, '2027-01-11T06:30:00-05:00');

    expect(await room.readAttendance()).toMatchObject([{ checkOutAt: null }]);
  });

  it('keeps a seated guest in their seat, for review', async () => {
    const room = await createGuestRoom();
    const tableId = await room.seatGuest();

    await runCutoffsAt(room, CUTOFF);

    expect(await room.readSeat(tableId, 1)).toMatchObject({ guestId: room.guestId });
    expect(await room.readGuest(room.guestId)).toMatchObject({ needsCutoffReview: true });
  });

  it('keeps a waiting guest on their list, for review', async () => {
    const room = await createGuestRoom();
    await room.listGuest();

    await runCutoffsAt(room, CUTOFF);

    expect(await room.readEntries()).toMatchObject([{ status: 'waiting' }]);
    expect(await room.readGuest(room.guestId)).toMatchObject({ needsCutoffReview: true });
  });

  it('asks for no review of a guest who is neither seated nor listed', async () => {
    const room = await createGuestRoom();
    await room.checkIn();

    await runCutoffsAt(room, CUTOFF);

    expect(await room.readGuest(room.guestId)).toMatchObject({
      needsCutoffReview: false,
      isOnFloor: false,
    });
  });

  it('removes an overdue call-in as a no-show', async () => {
    const room = await createGuestRoom();
    await room.listGuest({ isCallIn: true });

    await runCutoffsAt(room, '2027-01-11T06:20:00-05:00');

    expect(await room.readEntries()).toMatchObject([
      { status: 'removed', removalReason: 'noShow', closedAt: Date.parse(CUTOFF) },
    ]);
    expect(await room.readSummary()).toMatchObject({ waitingCount: 0 });
  });

  it('keeps a call-in who was not overdue at 06:00, however late it runs', async () => {
    const room = await createGuestRoom({ time: '2027-01-11T05:30:00-05:00' });
    await room.listGuest({ isCallIn: true });

    await runCutoffsAt(room, '2027-01-11T09:00:00-05:00');

    expect(await room.readEntries()).toMatchObject([{ status: 'waiting' }]);
  });

  it('logs each check-in once when two runs overlap', async () => {
    const room = await createGuestRoom();
    await room.seatGuest();

    await Promise.all([runCutoffsAt(room, CUTOFF), runCutoffsAt(room, CUTOFF)]);

    expect(await room.readActivity('attendanceClosedAtCutoff')).toHaveLength(1);
  });

  it('makes one read and no write when no venue is due', async () => {
    const room = await createGuestRoom();
    await room.createVenue();
    await room.createVenue();
    await runCutoffsAt(room, CUTOFF);

    const usage = await runCutoffsAt(room, '2027-01-11T06:01:00-05:00');

    expect(usage).toEqual({ readCount: 1, writeCount: 0 });
  });

  it('finishes the other venues when one fails', async () => {
    const room = await createGuestRoom();
    await room.checkIn();
    // Chicago is due an hour later, so the failing venue is processed first.
    const venueId = await room.createVenue({ timeZone: 'America/Chicago' });
    const guestId = await room.createGuest({ venueId });
    await room.owner.executeCommand('checkInGuest', { venueId, guestId });
    await room.backend.dependencies.firestore.recursiveDelete(room.refs.attendance);

    await runCutoffsAt(room, '2027-01-11T06:00:00-06:00');

    expect(room.backend.loggedErrors).toHaveLength(1);
    expect(await readDocuments(room.backend.getVenueRefs(venueId).attendance)).toMatchObject([
      { isFlagged: true },
    ]);
  });
});

describe('resolveCutoffReview', () => {
  async function createFlaggedRoom(fields: Parameters<typeof createGuestRoom>[0] = {}) {
    const room = await createGuestRoom(fields);
    const tableId = await room.seatGuest();
    await room.listGuest();
    await runCutoffsAt(room, '2027-01-11T06:10:00-05:00');
    return { ...room, tableId };
  }

  it('gives a present guest a new check-in and keeps their seat', async () => {
    const room = await createFlaggedRoom();

    await resolveReview(room, 'present');

    expect(await room.readGuest(room.guestId)).toMatchObject({
      needsCutoffReview: false,
      openAttendance: { checkInAt: room.backend.getTime() },
      seat: { tableId: room.tableId },
    });
  });

  it('clears the seat and entries of an absent guest', async () => {
    const room = await createFlaggedRoom();

    await resolveReview(room, 'absent');

    expect(await room.readSummary()).toMatchObject({ seatedCount: 0, waitingCount: 0 });
    expect(await room.readAttendance()).toMatchObject([{ checkOutAt: Date.parse(CUTOFF) }]);
  });

  it('keeps a colleague’s earlier answer', async () => {
    const room = await createFlaggedRoom();
    await resolveReview(room, 'present');

    const result = await resolveReview(room, 'absent');

    expect(result.resolvedCount).toBe(0);
    expect(await room.readSeat(room.tableId, 1)).toBeDefined();
  });

  it('resolves a repeated guestId once', async () => {
    const room = await createFlaggedRoom();

    await resolveReview(room, 'absent', [room.guestId, room.guestId]);

    expect(await room.readSummary()).toMatchObject({ seatedCount: 0 });
  });

  it('reports a guest who may no longer be admitted', async () => {
    const room = await createFlaggedRoom({ birthDate: '2007-06-01' });
    await room.setMinimumAge(21);

    expect(await resolveReview(room, 'present')).toEqual({ resolvedCount: 0, refusedCount: 1 });
  });
});

describe('a room of 2,000 guests', () => {
  const GUEST_COUNT = 2000;
  const TIMEOUT_MS = 300_000;

  /** Uses the commands' write functions in bulk, since 4,000 commands would take minutes. */
  async function listGuestsInBulk({ backend, owner, venueId }: GuestRoom, guestIds: string[]) {
    const venue = await readDocument(backend.rootRefs.venues.doc(venueId));
    const venueContext = scopeToVenue(createContext(backend.dependencies, owner.userId), venue);
    await runTransaction(venueContext, (context) => {
      for (const [position, memberNo] of guestIds.entries()) {
        const profile = {
          firstName: 'Ana',
          lastName: 'Ruiz',
          memberNo,
          phone: null,
          birthDate: null,
        };
        const guest = admitGuest(context, buildGuest(memberNo, venueId, profile, context.now));
        const entry = { game: 'holdem', stakesLabel: '1/2', source: 'floor' } as const;
        saveGuest(
          context,
          addEntry(context, guest, { ...entry, position, arrivalDeadlineAt: null }),
        );
      }
    });
  }

  it(
    'is flagged by one run of the job and resolved in chunks',
    async () => {
      const room = await createGuestRoom();
      const guestIds = Array.from({ length: GUEST_COUNT }, (_value, index) => `guest-${index}`);
      const chunks = splitIntoChunks(guestIds, MAX_GUESTS_PER_COMMAND);
      for (const chunk of chunks) await listGuestsInBulk(room, chunk);

      await runCutoffsAt(room, CUTOFF);
      let resolvedCount = 0;
      for (const chunk of chunks) {
        resolvedCount += (await resolveReview(room, 'present', chunk)).resolvedCount;
      }

      expect(resolvedCount).toBe(GUEST_COUNT);
    },
    TIMEOUT_MS,
  );
});
