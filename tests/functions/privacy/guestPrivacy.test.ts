import { DAY_MS } from '@floorcall/domain/time/types';

import { findDocumentsContaining } from '../../support/databaseScan';
import { readDocument, readDocuments } from '../../support/documents';
import { createTestRoom, type TestRoom } from '../../support/testBackend';
import { listNewPlayer } from '../../support/waitlistBackend';

function eraseGuest({ owner, venueId }: TestRoom, guestId: string) {
  return owner.executeCommand('eraseGuest', { venueId, guestId });
}

async function createSelfExcludedGuest(room: TestRoom, endDate: string | null) {
  const guestId = await room.createGuest();
  await room.refs.guests
    .doc(guestId)
    .update({ restriction: { type: 'selfExcluded', endDate, createdAt: 0 } });
  return guestId;
}

describe('exportGuestData', () => {
  it('holds the profile, visits, seatings and private note', async () => {
    const room = await createTestRoom({ time: '2027-01-10T20:00:00Z' });
    const guestId = await room.seatNewGuest(await room.openTable(), 4, {
      phone: '555-010-2030',
      privateNote: 'Prefers seat 4',
    });

    const { guestData } = await room.owner.executeCommand('exportGuestData', {
      venueId: room.venueId,
      guestId,
    });

    expect(guestData).toMatchObject({
      profile: { venue: 'North Room', firstName: 'Ana', lastName: 'Ruiz', phone: '555-010-2030' },
      visits: [{ checkInAt: '2027-01-10T20:00:00.000Z' }],
      seatings: [{ game: 'holdem', seatNo: 4 }],
      privateNote: 'Prefers seat 4',
    });
  });

  it('is logged', async () => {
    const room = await createTestRoom();
    const guestId = await room.createGuest();

    await room.owner.executeCommand('exportGuestData', { venueId: room.venueId, guestId });

    expect(await room.readActivity('guestExported')).toMatchObject([{ guestIds: [guestId] }]);
  });
});

describe('eraseGuest', () => {
  it('deletes the guest and the note', async () => {
    const room = await createTestRoom();
    const guestId = await room.createGuest({ privateNote: 'Prefers seat 4' });

    await eraseGuest(room, guestId);

    expect(await room.readGuest(guestId)).toBeUndefined();
    expect(await readDocument(room.refs.guestNotes.doc(guestId))).toBeUndefined();
  });

  it('frees the member number', async () => {
    const room = await createTestRoom();

    await eraseGuest(room, await room.createGuest({ memberNo: '1001' }));

    await expect(room.createGuest({ memberNo: '1001' })).resolves.toEqual(expect.any(String));
  });

  it('frees the seat of a seated guest', async () => {
    const room = await createTestRoom();
    const tableId = await room.openTable();

    await eraseGuest(room, await room.seatNewGuest(tableId, 4));

    expect(await room.readSeat(tableId, 4)).toBeUndefined();
    expect(await room.readSummary()).toMatchObject({ seatedCount: 0 });
  });

  it('logs the check-out of a seated guest', async () => {
    const room = await createTestRoom();

    await eraseGuest(room, await room.seatNewGuest(await room.openTable(), 4));

    expect(await room.readActivity('guestCheckedOut')).toMatchObject([
      { details: { tableLabel: 'T1', seatNo: 4 } },
    ]);
  });

  it('leaves no document that ties the guest’s history to their player account', async () => {
    const room = await createTestRoom();
    const { player, guestId, entryId } = await listNewPlayer(room);
    const [request] = await readDocuments(room.refs.seatRequests);

    await eraseGuest(room, guestId);

    const guestPaths = await findDocumentsContaining(room.backend, [guestId, entryId]);
    const playerPaths = await findDocumentsContaining(room.backend, [player.userId, request.id]);
    expect(guestPaths.filter((path) => playerPaths.includes(path))).toEqual([]);
  });

  it('keeps the attendance records that totals come from', async () => {
    const room = await createTestRoom();
    const guestId = await room.createGuest();
    await room.owner.executeCommand('checkInGuest', { venueId: room.venueId, guestId });

    await eraseGuest(room, guestId);

    expect(await readDocuments(room.refs.attendance)).toMatchObject([
      { guestId, isVoided: false, checkOutAt: expect.any(Number) },
    ]);
  });

  it('leaves the guest counted in Insights', async () => {
    const room = await createTestRoom({ time: '2027-01-10T20:00:00Z' });
    const { owner, venueId } = room;

    await eraseGuest(room, await room.seatNewGuest(await room.openTable(), 1));

    room.backend.advanceTime(DAY_MS);
    const { totals } = await owner.executeQuery('getInsights', { venueId, dayCount: 7 });
    expect(totals).toMatchObject({ checkInCount: 1, guestCount: 1 });
  });

  it('rejects a restricted guest', async () => {
    const room = await createTestRoom();

    await expect(eraseGuest(room, await createSelfExcludedGuest(room, null))).rejects.toMatchObject(
      { code: 'restrictedGuestNotErasable' },
    );
  });

  it('erases a guest whose restriction has ended', async () => {
    const room = await createTestRoom({ time: '2027-01-10T20:00:00Z' });
    const guestId = await createSelfExcludedGuest(room, '2027-01-10');
    room.backend.advanceTime(DAY_MS);

    await eraseGuest(room, guestId);

    expect(await room.readGuest(guestId)).toBeUndefined();
  });
});
