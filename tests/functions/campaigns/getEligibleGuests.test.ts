import { ELIGIBLE_GUEST_PAGE_SIZE } from '@floorcall/domain/campaigns/eligibility';
import type { GuestVisitCount } from '@floorcall/domain/campaigns/types';
import { DAY_MS } from '@floorcall/domain/time/types';

import { readDocuments } from '../../support/documents';
import { createLinkedPlayer, createVisitingGuest, getTimesDaysAgo } from '../../support/engage';
import { createTestRoom, type TestRoom } from '../../support/testBackend';

const time = '2027-01-14T20:00:00Z';
const WINDOW_START = Date.parse(time) - 30 * DAY_MS;

function loadEligibleGuests(room: TestRoom, minVisits: number, cursor?: GuestVisitCount | null) {
  return room.owner.executeQuery('getEligibleGuests', {
    venueId: room.venueId,
    rule: { minVisits, windowDays: 30 },
    cursor,
  });
}

describe('getEligibleGuests', () => {
  it('lists a guest with exactly minVisits check-ins', async () => {
    const room = await createTestRoom({ time });
    const guestId = await createVisitingGuest(room, getTimesDaysAgo(room, [1, 2, 3]), {
      memberNo: '1001',
    });

    expect((await loadEligibleGuests(room, 3)).guests).toEqual([
      { guestId, fullName: 'Ana Ruiz', memberNo: '1001', visitCount: 3, hasPlayerApp: false },
    ]);
  });

  it('omits a guest with one check-in fewer than minVisits', async () => {
    const room = await createTestRoom({ time });
    await createVisitingGuest(room, getTimesDaysAgo(room, [1, 2]));

    expect((await loadEligibleGuests(room, 3)).eligibleCount).toBe(0);
  });

  it.each([
    ['counts a check-in at the start of the window', WINDOW_START, 1],
    ['ignores a check-in 1 ms before the window', WINDOW_START - 1, 0],
    ['counts a check-in at the current instant', Date.parse(time), 1],
  ])('%s', async (_title, checkInAt, expectedCount) => {
    const room = await createTestRoom({ time });
    await createVisitingGuest(room, [checkInAt]);

    expect((await loadEligibleGuests(room, 1)).eligibleCount).toBe(expectedCount);
  });

  it('counts two check-ins on one day as two visits', async () => {
    const room = await createTestRoom({ time });
    await createVisitingGuest(room, getTimesDaysAgo(room, [1, 1.1]));

    expect((await loadEligibleGuests(room, 2)).eligibleCount).toBe(1);
  });

  it('ignores a voided check-in', async () => {
    const room = await createTestRoom({ time });
    room.backend.advanceTime(4 * DAY_MS);
    await createVisitingGuest(room, getTimesDaysAgo(room, [1, 2, 3]));
    const [attendance] = await readDocuments(room.refs.attendance);
    await room.owner.executeCommand('voidAttendance', {
      venueId: room.venueId,
      attendanceId: attendance.id,
      reason: 'Wrong guest',
    });

    expect((await loadEligibleGuests(room, 3)).eligibleCount).toBe(0);
  });

  describe('with stored days', () => {
    /** The venue is 31 days old, and its finished days are stored. */
    async function createRoomWithHistory(visitDaysAgo: number[]) {
      const room = await createTestRoom({ time });
      room.backend.advanceTime(31 * DAY_MS);
      await createVisitingGuest(room, getTimesDaysAgo(room, visitDaysAgo));
      await room.backend.runJobs();
      return room;
    }

    it('counts each check-in of the window once, in its first day, a stored day and today', async () => {
      const room = await createRoomWithHistory([30.01, 30, 10.1, 10, 1, 0]);

      expect((await loadEligibleGuests(room, 1)).guests).toMatchObject([{ visitCount: 5 }]);
    });

    it('ignores a check-in that was voided after its day was stored', async () => {
      const room = await createRoomWithHistory([10]);
      const [attendance] = await readDocuments(room.refs.attendance);

      await room.owner.executeCommand('voidAttendance', {
        venueId: room.venueId,
        attendanceId: attendance.id,
        reason: 'Wrong guest',
      });

      expect((await loadEligibleGuests(room, 1)).eligibleCount).toBe(0);
    });

    it('reads no more documents for more check-ins', async () => {
      const rooms = [await createRoomWithHistory([5]), await createRoomWithHistory([5, 6, 7, 8])];

      for (const room of rooms) await loadEligibleGuests(room, 1);

      expect(rooms[1].backend.lastUsage).toEqual(rooms[0].backend.lastUsage);
    });
  });

  it('omits a self-excluded guest', async () => {
    const room = await createTestRoom({ time });
    const { venueId } = room;
    const guestId = await createVisitingGuest(room, getTimesDaysAgo(room, [1]));
    await room.owner.executeCommand('restrictGuest', { venueId, guestId, type: 'selfExcluded' });

    expect((await loadEligibleGuests(room, 1)).eligibleCount).toBe(0);
  });

  it('omits an erased guest', async () => {
    const room = await createTestRoom({ time });
    const guestId = await createVisitingGuest(room, getTimesDaysAgo(room, [1]));
    await room.owner.executeCommand('eraseGuest', { venueId: room.venueId, guestId });

    expect((await loadEligibleGuests(room, 1)).eligibleCount).toBe(0);
  });

  it('counts the guests who use the player app', async () => {
    const room = await createTestRoom({ time });
    await createVisitingGuest(room, getTimesDaysAgo(room, [1]));
    await createLinkedPlayer(room, await createVisitingGuest(room, getTimesDaysAgo(room, [1])));

    expect(await loadEligibleGuests(room, 1)).toMatchObject({
      eligibleCount: 2,
      playerAppCount: 1,
    });
  });

  it('lists the guest with the most visits first', async () => {
    const room = await createTestRoom({ time });
    await createVisitingGuest(room, getTimesDaysAgo(room, [1]));
    await createVisitingGuest(room, getTimesDaysAgo(room, [1, 2]));

    expect((await loadEligibleGuests(room, 1)).guests).toMatchObject([
      { visitCount: 2 },
      { visitCount: 1 },
    ]);
  });

  it('gives each guest once over its pages', async () => {
    const room = await createTestRoom({ time });
    const guestIds: string[] = [];
    while (guestIds.length <= ELIGIBLE_GUEST_PAGE_SIZE)
      guestIds.push(await createVisitingGuest(room, getTimesDaysAgo(room, [1])));

    const firstPage = await loadEligibleGuests(room, 1);
    const lastPage = await loadEligibleGuests(room, 1, firstPage.nextCursor);

    expect([...firstPage.guests, ...lastPage.guests].map(({ guestId }) => guestId)).toEqual(
      guestIds.sort(),
    );
    expect(lastPage.nextCursor).toBeNull();
  });

  it('reads no more documents when there is history before the window', async () => {
    const room = await createTestRoom({ time });
    await createVisitingGuest(room, getTimesDaysAgo(room, [1, 2]));
    await loadEligibleGuests(room, 1);
    const { readCount } = room.backend.lastUsage;
    await createVisitingGuest(room, getTimesDaysAgo(room, [31, 40, 50, 60]));

    await loadEligibleGuests(room, 1);

    expect(room.backend.lastUsage.readCount).toBe(readCount);
  });
});
