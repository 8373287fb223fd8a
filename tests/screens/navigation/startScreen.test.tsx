import { screen } from '@testing-library/react-native';

import { findButton, launchApp, pressControl, remoteAccounts } from '../../support/phone';
import { createRoom } from '../../support/room';

function getTabLabels() {
  return screen
    .queryAllByLabelText(/^(Floor|Waitlist|Guests|Requests|Manage)$/)
    .map((tab) => tab.props.accessibilityLabel);
}

describe('the start screen', () => {
  it.each([
    ['supervisor', ['Floor', 'Waitlist', 'Guests', 'Requests']],
    ['manager', ['Floor', 'Waitlist', 'Guests', 'Requests', 'Manage']],
    ['dealer', []],
  ] as const)('has the tabs of a %s', async (role, expectedLabels) => {
    const room = await createRoom(remoteAccounts);

    await launchApp(await room.addStaff(role));

    await findButton('North Room, switch venue');
    expect(getTabLabels()).toEqual(expectedLabels);
  });

  it('is Venue Summaries for a manager of two venues', async () => {
    const room = await createRoom(remoteAccounts);
    const venueIds = [room.venueId, await room.createVenue()];

    await launchApp(await room.addStaff('manager', { venueIds }));

    expect(await screen.findByRole('heading', { name: 'Venues' })).toBeOnTheScreen();
  });

  it('is the floor of the venue that a supervisor used last', async () => {
    const room = await createRoom(remoteAccounts);
    const venueIds = [room.venueId, await room.createVenue()];
    const supervisor = await room.addStaff('supervisor', { venueIds });
    await launchApp(supervisor);
    await pressControl('North Room, switch venue');
    await pressControl(/^Riverside/, 'radio');
    await findButton('Riverside, switch venue');
    screen.unmount();

    await launchApp(supervisor);

    expect(await findButton('Riverside, switch venue')).toBeOnTheScreen();
  });
});
