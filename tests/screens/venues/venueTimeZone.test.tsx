import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, openTab, pressControl, remoteAccounts } from '../../support/phone';
import { createRoom } from '../../support/room';

/** At UTC+5:45, so that even its minutes differ from the device's. */
const TIME_ZONE = 'Asia/Kathmandu';

function formatVenueTime(time: number) {
  return new Date(time)
    .toLocaleTimeString('en-US', { timeZone: TIME_ZONE, timeStyle: 'short' })
    .replace(/\s/, ' ');
}

/** Opens Insights after one check-in, and returns its time on the venue's clock. */
async function openInsightsAfterCheckIn() {
  const room = await createRoom(remoteAccounts, { timeZone: TIME_ZONE });
  const { owner, venueId } = room;
  await owner.executeCommand('checkInGuest', { venueId, guestId: await room.createGuest() });
  const { records } = await owner.executeQuery('getAttendanceRegister', { venueId });
  await launchApp(await room.addStaff('manager'));
  await openTab('Manage');
  return formatVenueTime(records[0].checkInAt);
}

describe('the venue’s time zone', () => {
  it('sets the clock on its card', async () => {
    await launchApp((await createRoom(remoteAccounts, { timeZone: TIME_ZONE })).owner);

    await waitFor(() =>
      expect(
        screen.getByText(`210 Dock Street · ${formatVenueTime(Date.now())}`),
      ).toBeOnTheScreen(),
    );
  });

  it('sets the times in the register', async () => {
    const expectedTime = await openInsightsAfterCheckIn();

    await pressControl(/^Attendance register/);

    expect(await screen.findByText(`Since ${expectedTime}`)).toBeOnTheScreen();
  });

  it('sets the times in the activity log', async () => {
    const expectedTime = await openInsightsAfterCheckIn();

    await pressControl(/^Activity log/);

    expect(await screen.findAllByText(new RegExp(`^${expectedTime} \\w+ · Alex`))).not.toEqual([]);
  });
});
