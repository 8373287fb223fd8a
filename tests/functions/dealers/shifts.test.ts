import { addDealerOnDuty, openStaffedTable } from '../../support/dealers';
import { readDocuments } from '../../support/documents';
import { createTestRoom } from '../../support/testBackend';

import { readOpenAssignments, readShift } from './dealerDocuments';

describe('startShift', () => {
  it('opens a shift and counts the dealer as on duty', async () => {
    const room = await createTestRoom({ time: '2027-03-01T20:00:00Z' });

    const dealer = await addDealerOnDuty(room);

    expect(await readShift(room, dealer)).toMatchObject({
      displayName: 'Dana Wolfe',
      clockOnAt: room.backend.getTime(),
      clockOffAt: null,
      tableId: null,
    });
    expect(await room.readSummary()).toMatchObject({ dealerCount: 1 });
  });

  it('opens no second shift in the same venue', async () => {
    const room = await createTestRoom();
    const dealer = await addDealerOnDuty(room);

    await dealer.executeCommand('startShift', { venueId: room.venueId });

    expect(await readDocuments(room.refs.dealerShifts)).toHaveLength(1);
  });

  it('names the other venue when a shift is open there', async () => {
    const room = await createTestRoom();
    const otherVenueId = await room.createVenue({ name: 'Riverside' });
    const dealer = await room.addStaff('dealer', { venueIds: [room.venueId, otherVenueId] });
    await dealer.executeCommand('startShift', { venueId: otherVenueId });

    await expect(
      dealer.executeCommand('startShift', { venueId: room.venueId }),
    ).rejects.toMatchObject({
      code: 'shiftInAnotherVenue',
      parameters: { venueName: 'Riverside' },
    });
  });

  it('opens one shift when the dealer clocks on in two venues at once', async () => {
    const room = await createTestRoom();
    const venueIds = [room.venueId, await room.createVenue()];
    const dealer = await room.addStaff('dealer', { venueIds });

    const outcomes = await Promise.allSettled(
      venueIds.map((venueId) => dealer.executeCommand('startShift', { venueId })),
    );

    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('endShift', () => {
  it('frees the table and ends the assignment', async () => {
    const room = await createTestRoom();
    const { dealer, tableId } = await openStaffedTable(room);

    await dealer.executeCommand('endShift', { venueId: room.venueId });

    expect(await readShift(room, dealer)).toMatchObject({
      tableId: null,
      clockOffAt: expect.any(Number),
      displayName: null,
    });
    expect(await room.readTable(tableId)).toMatchObject({ dealerUserId: null });
    expect(await readOpenAssignments(room)).toEqual([]);
  });

  it('changes nothing for a dealer who is off duty', async () => {
    const room = await createTestRoom();
    const dealer = await room.addStaff('dealer');

    await dealer.executeCommand('endShift', { venueId: room.venueId });

    expect(await room.readSummary()).toMatchObject({ dealerCount: 0 });
  });
});

describe('endDealerShift', () => {
  async function endForgottenShift() {
    const room = await createTestRoom();
    const dealer = await addDealerOnDuty(room);
    await room.owner.executeCommand('endDealerShift', {
      venueId: room.venueId,
      dealerUserId: dealer.userId,
    });
    return { room, dealer };
  }

  it('lets floor staff end a forgotten shift', async () => {
    const { room } = await endForgottenShift();

    expect(await room.readSummary()).toMatchObject({ dealerCount: 0 });
  });

  it('logs who ended the shift', async () => {
    const { room, dealer } = await endForgottenShift();

    expect(await room.readActivity('shiftEnded')).toMatchObject([
      { actorUserId: room.owner.userId, details: { subjectUserId: dealer.userId } },
    ]);
  });

  it('refuses a shift in another venue', async () => {
    const room = await createTestRoom();
    const dealer = await addDealerOnDuty(room);
    const venueId = await room.createVenue();

    await expect(
      room.owner.executeCommand('endDealerShift', { venueId, dealerUserId: dealer.userId }),
    ).rejects.toMatchObject({ code: 'dealerOffDuty' });
  });
});

describe('dealer breaks', () => {
  async function createDealerOnBreak() {
    const room = await createTestRoom();
    const { dealer, tableId } = await openStaffedTable(room);
    const input = { venueId: room.venueId, dealerUserId: dealer.userId };
    await room.owner.executeCommand('startDealerBreak', input);
    return { room, dealer, tableId, input };
  }

  it('frees the table and resets the count of assignments', async () => {
    const { room, dealer, tableId } = await createDealerOnBreak();

    expect(await readShift(room, dealer)).toMatchObject({
      isOnBreak: true,
      tableId: null,
      consecutiveAssignmentCount: 0,
    });
    expect(await room.readTable(tableId)).toMatchObject({ dealerUserId: null });
  });

  it('lets floor staff end a break', async () => {
    const { room, dealer, input } = await createDealerOnBreak();

    await room.owner.executeCommand('endDealerBreak', input);

    expect(await readShift(room, dealer)).toMatchObject({ isOnBreak: false });
  });

  it('lets the dealer end their own break', async () => {
    const { room, dealer } = await createDealerOnBreak();

    await dealer.executeCommand('resumeShift', { venueId: room.venueId });

    expect(await readShift(room, dealer)).toMatchObject({ isOnBreak: false });
  });

  it('ends a break when the dealer is assigned', async () => {
    const { room, dealer, tableId, input } = await createDealerOnBreak();

    await room.owner.executeCommand('assignDealer', { ...input, tableId });

    expect(await readShift(room, dealer)).toMatchObject({ isOnBreak: false, tableId });
  });
});
