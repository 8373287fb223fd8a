import { MINUTE_MS } from '@floorcall/domain/time/types';
import { screen } from '@testing-library/react-native';

import { findAtClockOffset } from '../../support/appClock';
import {
  fillField,
  findButton,
  launchApp,
  openTab,
  pressControl,
  remoteAccounts,
} from '../../support/phone';
import { createAccount, createRoom } from '../../support/room';
import { listNewGuest, listNewGuests, requestSeat } from '../../support/waitlistCommands';

import { openWaitlist } from './openWaitlist';

describe('the Waitlist tab', () => {
  it('starts a list without a table for a call-in', async () => {
    const room = await createRoom(remoteAccounts);
    await room.createGuest();
    await openWaitlist(room);

    await pressControl('Start a list');
    await fillField('Stakes', '$5-$10');
    await pressControl('Call-in', 'tab');
    await fillField('Name or member number', 'ana');
    await pressControl(/^Ana Ruiz, member/);

    expect(await screen.findByRole('radio', { name: 'Hold’em 5/10 · 1' })).toBeOnTheScreen();
    expect(await screen.findByText('Not here yet')).toBeOnTheScreen();
  });

  it('gives the number of a guest whom it adds', async () => {
    const room = await createRoom(remoteAccounts);
    await listNewGuest(room, 'Ben');
    await room.createGuest();
    await openWaitlist(room);
    await findButton('Call Ben Ruiz');

    await pressControl('Add to waitlist');
    await fillField('Name or member number', 'ana');
    await pressControl(/^Ana Ruiz, member/);

    expect(await screen.findByText('Ana Ruiz added to Hold’em 1/2 as number 2')).toBeOnTheScreen();
  });

  it('counts a call down', async () => {
    const room = await createRoom(remoteAccounts);
    await listNewGuest(room);
    await openWaitlist(room);

    await pressControl('Call Ana Ruiz');

    expect(await screen.findByText(/^Called, \d+:\d\d left$/)).toBeOnTheScreen();
  });

  it('seats the next guest in the open seat', async () => {
    const room = await createRoom(remoteAccounts);
    await room.openTable();
    await listNewGuest(room);
    await openWaitlist(room);

    await pressControl('Seat Ana Ruiz');

    expect(await screen.findByText('Ana seated at T1 seat 1')).toBeOnTheScreen();
  });

  it('offers a table that opens while a seat is being picked', async () => {
    const room = await createRoom(remoteAccounts);
    await listNewGuest(room);
    await openWaitlist(room);
    await pressControl('Ana Ruiz');
    await pressControl('Pick seat');
    await screen.findByText('No open seats');

    await room.openTable();

    expect(await findButton('Seat 1, open')).toBeOnTheScreen();
  });

  it('moves a guest down without dragging', async () => {
    const room = await createRoom(remoteAccounts);
    await listNewGuests(room, ['Ana', 'Ben', 'Cleo']);
    await openWaitlist(room);

    await pressControl('Ana Ruiz');
    await pressControl('Move down');

    expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
  });

  it('opens an entry’s actions from the guest’s profile', async () => {
    const room = await createRoom(remoteAccounts);
    await listNewGuest(room);
    await launchApp(await room.addStaff('supervisor'));
    await openTab('Guests');
    await pressControl(/^Ana Ruiz, member/);

    await pressControl(/On the waitlist/);

    expect(await findButton('Remove from list')).toBeOnTheScreen();
  });

  it('undoes a removal', async () => {
    const room = await createRoom(remoteAccounts);
    await listNewGuests(room, ['Ana', 'Ben']);
    await openWaitlist(room);
    await pressControl('Ana Ruiz');
    await pressControl('Remove from list');
    await screen.findByText('1 waiting · No table yet');

    await pressControl('Undo');

    expect(await findButton('Ana Ruiz')).toHaveTextContent(/^1Ana Ruiz/);
  });

  it('starts a game with the confirmed names', async () => {
    const room = await createRoom(remoteAccounts);
    await listNewGuests(room, ['Ana', 'Ben', 'Cleo', 'Dev', 'Eli', 'Fay']);
    await openWaitlist(room);

    await pressControl('Start this game');
    await pressControl(/Ben Ruiz/, 'checkbox');
    await pressControl('Open table with 5 players');

    expect(await screen.findByText('1 waiting · 1 table')).toBeOnTheScreen();
  });

  it('links a first request to the guest whom staff confirm', async () => {
    const room = await createRoom(remoteAccounts);
    await room.createGuest({ firstName: 'Robin', lastName: 'Valentine' });
    await requestSeat(room, await createAccount(remoteAccounts, 'Robin Vale'));
    await openWaitlist(room);

    await pressControl(/1 seat request/);
    await pressControl('Accept Robin Vale');
    await pressControl(/^Robin Valentine, member/);
    await pressControl('Link and accept');

    expect(await findButton('Call Robin Valentine')).toBeOnTheScreen();
  });

  it('declines a request after a confirmation', async () => {
    const room = await createRoom(remoteAccounts);
    await requestSeat(room, await createAccount(remoteAccounts, 'Robin Vale'));
    await openWaitlist(room);

    await pressControl(/1 seat request/);
    await pressControl('Decline Robin Vale');
    await pressControl('Decline request');

    expect(await screen.findByText('Request declined')).toBeOnTheScreen();
  });

  it('shows the minutes that a guest has waited', async () => {
    const room = await createRoom(remoteAccounts);
    await listNewGuest(room);

    await openWaitlist(room);

    expect(
      await findAtClockOffset(26 * MINUTE_MS, () => screen.getByText(/^26\smin/)),
    ).toBeOnTheScreen();
  });

  it('marks a call-in as overdue after 60 minutes', async () => {
    const room = await createRoom(remoteAccounts);
    await listNewGuest(room, 'Ana', { isCallIn: true });

    await openWaitlist(room);

    expect(
      await findAtClockOffset(61 * MINUTE_MS, () => screen.getByText('Overdue')),
    ).toBeOnTheScreen();
  });

  it('estimates the wait after three seatings from the list', async () => {
    const room = await createRoom(remoteAccounts);
    const tableId = await room.openTable();
    const seatedGuests = await listNewGuests(room, ['Ana', 'Ben', 'Cleo']);
    for (const [index, { guestId }] of seatedGuests.entries()) {
      const seat = { tableId, seatNo: index + 1 };
      await room.owner.executeCommand('seatGuest', { venueId: room.venueId, guestId, ...seat });
    }
    await listNewGuest(room, 'Dev');

    await openWaitlist(room);

    expect(await screen.findByText(/^Estimated wait: about 5\smin/)).toBeOnTheScreen();
  });
});
