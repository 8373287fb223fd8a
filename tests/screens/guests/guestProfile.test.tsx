import { formatClockTime } from '@floorcall/domain/time/format';
import { screen, waitFor } from '@testing-library/react-native';

import { createVenueQuery } from '../../../src/services/database';
import { flagForCutoffReview } from '../../support/cutoffReview';
import { launchApp, openTab, pressControl, remoteAccounts } from '../../support/phone';
import { createAccount, createRoom, type Room } from '../../support/room';
import { acceptRequest, requestSeat } from '../../support/waitlistCommands';

async function openGuestsTab(room: Room) {
  await launchApp(await room.addStaff('manager'));
  await openTab('Guests');
}

async function openProfile(room: Room) {
  await openGuestsTab(room);
  await pressControl(/^Ana Ruiz, member/);
}

describe('the guest profile', () => {
  it('replaces the floor actions with the restriction that it sets', async () => {
    const room = await createRoom(remoteAccounts);
    await room.createGuest();
    await openProfile(room);

    await pressControl(/Bar or self-exclude/);
    await pressControl(/Self-excluded/, 'radio');
    await pressControl('Restrict guest');

    expect(await screen.findByText('Self-excluded with no end date')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add to waitlist' })).toBeNull();
  });

  it('offers the floor actions again when a manager lifts the restriction', async () => {
    const room = await createRoom(remoteAccounts);
    await room.owner.executeCommand('restrictGuest', {
      venueId: room.venueId,
      guestId: await room.createGuest(),
      type: 'barred',
      endDate: null,
    });
    await openProfile(room);

    await pressControl(/Lift the restriction/);
    await pressControl('Lift restriction');

    expect(await screen.findByRole('button', { name: 'Add to waitlist' })).toBeOnTheScreen();
  });

  it('unlinks the player app after a confirmation', async () => {
    const room = await createRoom(remoteAccounts);
    const requestId = await requestSeat(room, await createAccount(remoteAccounts));
    await acceptRequest(room, requestId, await room.createGuest());
    await openProfile(room);

    await pressControl('Unlink');
    await pressControl('Unlink account');

    await screen.findByText('Player app unlinked');
    await waitFor(() => expect(screen.queryByText('Uses the player app')).not.toBeOnTheScreen());
  });

  it('gives the check-in and the visit on the clock of the venue', async () => {
    const timeZone = 'Asia/Kolkata';
    const room = await createRoom(remoteAccounts, { timeZone });
    const { owner, venueId } = room;
    await owner.executeCommand('checkInGuest', { venueId, guestId: await room.createGuest() });
    const [visit] = await owner.database.fetch(createVenueQuery(venueId, 'attendance'));
    const expectedTime = formatClockTime(visit.checkInAt, timeZone);

    await openProfile(room);

    expect(await screen.findByLabelText(`Checked in: ${expectedTime}`)).toBeOnTheScreen();
    expect(await screen.findByText(`Since ${expectedTime}`)).toBeOnTheScreen();
  });
});

describe('the cutoff review', () => {
  /** Ana in T1 seat 1 and Ben in seat 2, both flagged. */
  async function openReview() {
    const room = await createRoom(remoteAccounts);
    const tableId = await room.openTable();
    for (const [index, firstName] of ['Ana', 'Ben'].entries()) {
      const guestId = await room.seatNewGuest(tableId, index + 1, { firstName });
      await flagForCutoffReview(room.venueId, guestId);
    }
    await openGuestsTab(room);
    await pressControl('Flagged · 2', 'radio');
    return room;
  }

  async function readGuests({ owner, venueId }: Awaited<ReturnType<typeof openReview>>) {
    const guests = await owner.database.fetch(createVenueQuery(venueId, 'guests'));
    return Object.fromEntries(guests.map((guest) => [guest.firstName, guest]));
  }

  it('checks in one guest who is still here', async () => {
    const room = await openReview();

    await pressControl('Ana Ruiz is still here');

    await screen.findByRole('radio', { name: 'Flagged · 1' });
    expect(await readGuests(room)).toMatchObject({
      Ana: { openAttendance: expect.anything(), seat: { seatNo: 1 } },
      Ben: { needsCutoffReview: true },
    });
  });

  it('frees the seat of one guest who is gone, after naming it', async () => {
    const room = await openReview();

    await pressControl('Ben Ruiz is gone');
    await screen.findByText('This frees T1 seat 2.');
    await pressControl('Mark as gone');

    await screen.findByRole('radio', { name: 'Flagged · 1' });
    expect(await readGuests(room)).toMatchObject({
      Ana: { needsCutoffReview: true },
      Ben: { seat: null },
    });
  });

  it('checks in every flagged guest at once', async () => {
    await openReview();

    await pressControl('All still here');

    expect(await screen.findByText('2 guests checked in')).toBeOnTheScreen();
    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });
});
