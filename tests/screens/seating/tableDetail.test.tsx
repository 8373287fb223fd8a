import { MINUTE_MS } from '@floorcall/domain/time/types';
import { screen, waitFor } from '@testing-library/react-native';

import { findAtClockOffset } from '../../support/appClock';
import { addDealerOnDuty, openStaffedTable } from '../../support/dealers';
import {
  fillField,
  findButton,
  launchApp,
  openTab,
  pressControl,
  remoteAccounts,
} from '../../support/phone';
import { createRoom, type Room } from '../../support/room';
import { addWaitingGuest, HOLDEM, OMAHA } from '../../support/waitingGuests';
import { listNewGuest } from '../../support/waitlistCommands';

/** T1, with Ana Ruiz in seat 1. */
async function createRoomWithPlayer() {
  const room = await createRoom(remoteAccounts);
  const tableId = await room.openTable();
  return { ...room, tableId, guestId: await room.seatNewGuest(tableId, 1) };
}

async function openTableDetail(room: Room) {
  await launchApp(await room.addStaff('supervisor'));
  await pressControl(/^Table T1/);
}

describe('Table Detail', () => {
  it('seats a guest who is found by search', async () => {
    const room = await createRoomWithPlayer();
    await room.createGuest({ firstName: 'Theo', lastName: 'Brandt' });
    await openTableDetail(room);

    await pressControl('Seat 4, open');
    await fillField('Name or member number', 'bran');
    await pressControl(/Theo Brandt/);

    expect(await findButton('Seat 4, Theo Brandt')).toBeOnTheScreen();
  });

  it('offers another seat for the same guest when theirs was just taken', async () => {
    const room = await createRoomWithPlayer();
    await addWaitingGuest(room, { firstName: 'Sofia' });
    await openTableDetail(room);
    await pressControl('Seat 4, open');
    await room.seatNewGuest(room.tableId, 4);
    await pressControl(/^Sofia Ruiz/);

    await pressControl('Pick another seat');
    await screen.findByRole('heading', { name: 'Seat Sofia Ruiz' });
    await pressControl('Seat 5, open');

    expect(await screen.findByText('Sofia seated at T1 seat 5')).toBeOnTheScreen();
  });

  it('asks whether a guest keeps their entry for another game', async () => {
    const room = await createRoomWithPlayer();
    await addWaitingGuest(room, { firstName: 'Sofia' }, [HOLDEM, OMAHA]);
    await openTableDetail(room);

    await pressControl('Seat 4, open');
    await pressControl(/^Sofia Ruiz/);
    await pressControl('Seat Sofia');

    expect(await findButton('Seat 4, Sofia Ruiz')).toBeOnTheScreen();
    await pressControl('Back');
    expect(await screen.findByLabelText('Waiting: 1')).toBeOnTheScreen();
  });

  it('returns an unseated player to their seat with Undo', async () => {
    await openTableDetail(await createRoomWithPlayer());
    await pressControl('Seat 1, Ana Ruiz');
    await pressControl('Unseat');
    await findButton('Seat 1, open');

    await pressControl('Undo');

    expect(await findButton('Seat 1, Ana Ruiz')).toBeOnTheScreen();
  });

  it('warns of a break that has lasted 30 minutes', async () => {
    await openTableDetail(await createRoomWithPlayer());
    await pressControl('Seat 1, Ana Ruiz');
    await pressControl(/^Mark on break/);
    await findButton('Seat 1, Ana Ruiz, on break');

    const seat = await findAtClockOffset(31 * MINUTE_MS, () =>
      screen.getByRole('button', { name: 'Seat 1, Ana Ruiz, on break, overdue' }),
    );

    expect(seat).toBeOnTheScreen();
  });

  it('swaps two players from the seat map', async () => {
    const room = await createRoomWithPlayer();
    await room.seatNewGuest(await room.openTable(), 7, { firstName: 'Ben' });
    await openTableDetail(room);

    await pressControl('Seat 1, Ana Ruiz');
    await pressControl(/^Move or swap/);
    await pressControl('T2 · 8 open', 'radio');
    await pressControl('Seat 7, Ben Ruiz');
    await pressControl('Swap seats');

    expect(await findButton('Seat 1, Ben Ruiz')).toBeOnTheScreen();
  });

  it('lists a player’s table change under the map', async () => {
    const room = await createRoomWithPlayer();
    await room.openTable();
    await openTableDetail(room);

    await pressControl('Seat 1, Ana Ruiz');
    await pressControl(/^Table change/);
    await pressControl(/^T2/, 'radio');

    expect(await screen.findByText('Wants a table change · to T2')).toBeOnTheScreen();
  });

  it('closes a player’s actions when another device unseats them', async () => {
    const { guestId, ...room } = await createRoomWithPlayer();
    await openTableDetail(room);
    await pressControl('Seat 1, Ana Ruiz');
    await findButton('Unseat');

    await room.owner.executeCommand('unseatGuest', { venueId: room.venueId, guestId });

    expect(await findButton('Seat 1, open')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Unseat' })).toBeNull();
  });

  it('closes a confirmation together with the sheet under it', async () => {
    const { guestId, ...room } = await createRoomWithPlayer();
    await openTableDetail(room);
    await pressControl('Seat 1, Ana Ruiz');
    await pressControl('Check out');
    await screen.findByText('This frees T1 seat 1.');

    await room.owner.executeCommand('unseatGuest', { venueId: room.venueId, guestId });

    expect(await findButton('Seat 1, open')).toBeOnTheScreen();
    expect(screen.queryByText('This frees T1 seat 1.')).toBeNull();
  });

  it('keeps the players checked in when it unseats everyone and closes', async () => {
    await openTableDetail(await createRoomWithPlayer());

    await pressControl('Close table');
    await pressControl(/^Unseat everyone/);
    await pressControl('Close T1');

    await findButton('Table T1, Hold’em 1/2, Closed');
    await openTab('Guests');
    expect(await findButton(/^Ana Ruiz, member .*, Checked in$/)).toBeOnTheScreen();
  });

  it('keeps the table open when someone sits down during the confirmation', async () => {
    const room = await createRoomWithPlayer();
    await openTableDetail(room);
    await pressControl('Close table');
    await pressControl(/^Check out everyone/);
    await screen.findByText('Check out 1 player?');
    await room.seatNewGuest(room.tableId, 2);

    await pressControl('Close T1');

    expect(await screen.findByText(/^Someone just sat down at T1/)).toBeOnTheScreen();
  });

  it('offers a new draw when a drawn seat was just taken', async () => {
    const room = await createRoomWithPlayer();
    const otherTableId = await room.openTable({ maxSeats: 2 });
    await room.seatNewGuest(otherTableId, 1);
    await openTableDetail(room);
    await pressControl('Table actions');
    await pressControl(/^Break table/);
    await screen.findByText('T2 seat 2');
    await room.seatNewGuest(otherTableId, 2);

    await pressControl('Move 1 player and close T1');
    await pressControl('Draw again');

    expect(await screen.findByText('List no. 1')).toBeOnTheScreen();
  });

  it('seats a guest from the waitlist', async () => {
    const room = await createRoomWithPlayer();
    await listNewGuest(room, 'Theo Brandt');
    await openTableDetail(room);

    await pressControl('Seat 6, open');
    await pressControl('Theo Brandt');

    expect(await findButton('Seat 6, Theo Brandt')).toBeOnTheScreen();
  });

  it('offers no seat at a table that is breaking', async () => {
    const { tableId, ...room } = await createRoomWithPlayer();
    await room.owner.executeCommand('markTableBreaking', { venueId: room.venueId, tableId });

    await openTableDetail(room);

    await waitFor(() => expect(screen.getByRole('button', { name: /^Seat 1,/ })).toBeEnabled());
    expect(screen.getByRole('button', { name: /^Seat 2,/ })).toBeDisabled();
  });

  it('changes the dealer', async () => {
    const room = await createRoom(remoteAccounts);
    await openStaffedTable(room);
    await addDealerOnDuty(room, { displayName: 'Ivan Petrov' });
    await openTableDetail(room);

    await pressControl('Change dealer');
    await pressControl(/Ivan Petrov/);

    expect(await screen.findByText('Ivan Petrov is dealing T1')).toBeOnTheScreen();
  });
});
