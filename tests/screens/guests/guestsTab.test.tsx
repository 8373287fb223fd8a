import { DomainError } from '@floorcall/domain/errors/DomainError';
import { act, screen } from '@testing-library/react-native';

import {
  fetchGuestMatches,
  MAX_SEARCH_READS,
} from '../../../src/features/guests/fetchGuestMatches';
import { createVenueQuery } from '../../../src/services/database';
import { importText } from '../../support/guestImport';
import {
  fillField,
  launchApp,
  openTab,
  pressControl,
  remoteAccounts,
  setNetworkConnected,
} from '../../support/phone';
import { pickDateTime } from '../../support/pickDateTime';
import { createRoom, type Room } from '../../support/room';

async function openGuestsTab(room: Room) {
  const app = await launchApp(await room.addStaff('manager'));
  await openTab('Guests');
  return app;
}

describe('the Guests tab', () => {
  it('checks in a guest found by search', async () => {
    const room = await createRoom(remoteAccounts);
    await room.createGuest({ firstName: 'Zoë', lastName: 'Kim' });
    await openGuestsTab(room);

    await fillField('Name or member number', 'kim zo');
    await pressControl('Check in Zoë Kim');

    expect(await screen.findByRole('button', { name: 'Check out Zoë Kim' })).toBeOnTheScreen();
  });

  it('widens a search that finds nobody in the room', async () => {
    const room = await createRoom(remoteAccounts);
    await room.createGuest();
    await openGuestsTab(room);
    await pressControl(/^In the room/, 'radio');
    await fillField('Name or member number', 'ana');

    await pressControl('Search all guests');

    expect(await screen.findByRole('button', { name: 'Check in Ana Ruiz' })).toBeOnTheScreen();
  });

  it('asks before a check-out frees a seat', async () => {
    const room = await createRoom(remoteAccounts);
    await room.seatNewGuest(await room.openTable(), 4);
    await openGuestsTab(room);

    await pressControl('Check out Ana Ruiz');

    expect(await screen.findByText('This frees T1 seat 4.')).toBeOnTheScreen();
  });

  it('disables check-in while offline', async () => {
    const room = await createRoom(remoteAccounts);
    await room.createGuest();
    await openGuestsTab(room);
    await screen.findByRole('button', { name: 'Check in Ana Ruiz', disabled: false });

    act(() => setNetworkConnected(false));

    expect(
      await screen.findByRole('button', { name: 'Check in Ana Ruiz', disabled: true }),
    ).toBeOnTheScreen();
  });

  it('reads at most 50 documents for a search, and finds an exact member number', async () => {
    const room = await createRoom(remoteAccounts);
    const lines = Array.from({ length: 120 }, (_value, index) => `Ana Ruiz,10${index || ''}`);
    await importText(room, ['Name,Member no', ...lines].join('\n'));

    const { guests } = await fetchGuestMatches(room.owner.database, room.venueId, '10');

    expect(guests).toHaveLength(MAX_SEARCH_READS);
    expect(guests[0].memberNo).toBe('10');
  });
});

describe('the guest editor', () => {
  async function fillNewGuest(room: Room, firstName: string, lastName: string) {
    await openGuestsTab(room);
    await pressControl('Add guest');
    await fillField('First name', firstName);
    await fillField('Last name', lastName);
  }

  it('opens the profile of a guest that it registers', async () => {
    await fillNewGuest(await createRoom(remoteAccounts), 'Ken', 'Ito');

    await pressControl('Save guest');

    expect(await screen.findByRole('heading', { name: 'Ken Ito' })).toBeOnTheScreen();
  });

  it('warns of a guest with the same name', async () => {
    const room = await createRoom(remoteAccounts);
    await room.createGuest({ firstName: 'Zoë', lastName: 'Kim' });

    await fillNewGuest(room, 'zoe', 'KIM');

    expect(await screen.findByText('Possible duplicate')).toBeOnTheScreen();
  });

  it('warns of a guest with the same phone', async () => {
    const room = await createRoom(remoteAccounts);
    await room.createGuest({ phone: '(415) 555-0100' });
    await fillNewGuest(room, 'Ken', 'Ito');

    await fillField('Phone', '+1 415 555 0100');

    expect(await screen.findByText(/This phone number is already registered/)).toBeOnTheScreen();
  });

  it('refuses a birth date under the minimum age', async () => {
    await fillNewGuest(await createRoom(remoteAccounts), 'Ken', 'Ito');
    const year = new Date().getFullYear() - 16;

    await pickDateTime('Birth date', new Date(year, 2, 14), `Mar 14, ${year}`);

    expect(await screen.findByText(/18 or older. Check the birth date/)).toBeOnTheScreen();
  });

  it('keeps the form when the member number is in use', async () => {
    const room = await createRoom(remoteAccounts);
    await room.createGuest({ memberNo: '42' });
    await fillNewGuest(room, 'Ken', 'Ito');

    await fillField('Member number', '42');
    await pressControl('Save guest');

    expect(await screen.findByText(/^Member number 42 belongs to another/)).toBeOnTheScreen();
    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Ken');
  });

  it('asks before discarding what was typed', async () => {
    await fillNewGuest(await createRoom(remoteAccounts), 'Ken', 'Ito');

    await pressControl('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('does not open on a cached note when reading the note fails', async () => {
    const room = await createRoom(remoteAccounts);
    await room.createGuest({ privateNote: 'Prefers seat 9' });
    const { services } = await openGuestsTab(room);
    await pressControl(/^Ana Ruiz, member/);
    await screen.findByText('Prefers seat 9');
    jest
      .spyOn(services.api, 'executeQuery')
      .mockRejectedValue(new DomainError('unreachable', 'the test dropped the request'));

    await pressControl('Edit guest');

    expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
  });

  it('keeps a colleague’s change to a field that was not edited', async () => {
    const room = await createRoom(remoteAccounts);
    const { owner, venueId } = room;
    const guestId = await room.createGuest();
    await openGuestsTab(room);
    await pressControl(/^Ana Ruiz, member/);
    await pressControl('Edit guest');
    await fillField('Private note', 'Prefers seat 9');
    await owner.executeCommand('updateGuest', { venueId, guestId, lastName: 'Kim' });

    await pressControl('Save guest');

    await screen.findByText('Prefers seat 9');
    expect(await owner.database.fetch(createVenueQuery(venueId, 'guests'))).toMatchObject([
      { lastName: 'Kim' },
    ]);
  });
});

describe('registering in a sheet', () => {
  it('registers once when the seating is refused and tried again', async () => {
    const room = await createRoom(remoteAccounts);
    const { owner, venueId } = room;
    const tableId = await room.openTable();
    await launchApp(await room.addStaff('supervisor'));
    await pressControl(/^Table T1,/);
    await pressControl('Seat 4, open');
    await fillField('Name or member number', 'ken ito');
    await pressControl('Register a new guest');
    const guestId = await room.seatNewGuest(tableId, 4);
    await pressControl('Register and seat');
    await screen.findByText(/Seat just taken/);
    await owner.executeCommand('unseatGuest', { venueId, guestId });

    await pressControl('Register and seat');

    await screen.findByRole('button', { name: 'Seat 4, Ken Ito' });
    expect(await owner.database.fetch(createVenueQuery(venueId, 'guests'))).toHaveLength(2);
  });
});
