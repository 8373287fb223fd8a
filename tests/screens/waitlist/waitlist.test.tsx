import { formatClockTime } from '@floorcall/domain/time/format';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import {
  fillField,
  launchApp,
  openTab,
  pressControl,
  remoteAccounts,
  setNetworkConnected,
} from '../../support/phone';
import { createAccount, createRoom, type Room } from '../../support/room';
import { listNewGuest, listNewGuests, requestSeat } from '../../support/waitlistCommands';

// Under Jest a scroll view has no native tag, about which the sortable list's auto-scroll warns.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

async function openWaitlist(room: Room) {
  await launchApp(await room.addStaff('supervisor'));
  await openTab('Waitlist');
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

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
});

describe('registering a walk-in', () => {
  async function fillWalkIn() {
    const room = await createRoom(remoteAccounts);
    await room.openTable();
    await openWaitlist(room);
    await pressControl('Add a guest');
    await pressControl('Register a new guest');
    await fillField('First name', 'Ken');
    await fillField('Last name', 'Ito');
  }

  it('asks before a tap on the backdrop discards what was typed', async () => {
    await fillWalkIn();

    fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('closes without a question once the guest is registered', async () => {
    await fillWalkIn();

    await pressControl('Register and add');

    expect(await screen.findByRole('button', { name: 'Seat Ken Ito' })).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Register and add')).not.toBeOnTheScreen());
  });
});

describe('the lobby board', () => {
  async function openBoard(venueFields = {}) {
    const room = await createRoom(remoteAccounts, venueFields);
    await openWaitlist(room);
    await pressControl('Show the lobby board');
    await pressControl('Show the board');
    await findButton('Leave the lobby board');
    return room;
  }

  it('shows a new guest by first name and last initial only', async () => {
    const room = await openBoard();

    await listNewGuest(room, 'Marcus Lee');

    expect(await screen.findByText('Marcus L.')).toBeOnTheScreen();
    expect(screen.queryByText(/Lee/, { includeHiddenElements: true })).toBeNull();
  });

  it('shows the clock of the venue', async () => {
    await openBoard({ timeZone: 'Asia/Kolkata' });

    await waitFor(() =>
      expect(screen.getByText(formatClockTime(Date.now(), 'Asia/Kolkata'))).toBeOnTheScreen(),
    );
  });

  it('is marked when it is stale', async () => {
    await openBoard();

    setNetworkConnected(false);

    expect(await screen.findByText(/stale since/)).toBeOnTheScreen();
  });

  it('signs out instead of showing another venue when its own is withdrawn', async () => {
    const room = await createRoom(remoteAccounts);
    const otherVenueId = await room.createVenue();
    const supervisor = await room.addStaff('supervisor', {
      venueIds: [room.venueId, otherVenueId],
    });
    await launchApp(supervisor);
    await openTab('Waitlist');
    await pressControl('Show the lobby board');
    await pressControl('Show the board');
    await findButton('Leave the lobby board');

    await room.owner.executeCommand('updateMembership', {
      organizationId: room.organizationId,
      membershipId: supervisor.membershipId,
      role: 'supervisor',
      venueIds: [otherVenueId],
    });

    expect(await findButton('Sign in')).toBeOnTheScreen();
  });

  it('signs out when it is left', async () => {
    await openBoard();

    await pressControl('Leave the lobby board');
    await pressControl('Sign out');

    expect(await findButton('Sign in')).toBeOnTheScreen();
  });
});
