import { formatClockTime } from '@floorcall/domain/time/format';
import { screen, waitFor } from '@testing-library/react-native';

import {
  findButton,
  launchApp,
  openTab,
  pressControl,
  remoteAccounts,
  setNetworkConnected,
} from '../../support/phone';
import { createRoom } from '../../support/room';
import { listNewGuest } from '../../support/waitlistCommands';

import { openWaitlist } from './openWaitlist';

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
