import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { findButton, launchApp, openTab, pressControl, remoteAccounts } from '../../support/phone';
import { createRoom } from '../../support/room';
import { listNewGuest } from '../../support/waitlistCommands';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

/** Opens the Waitlist tab, on which Ana Ruiz is next for a seat at T1. */
async function openSeating() {
  const room = await createRoom(remoteAccounts);
  await room.openTable();
  await listNewGuest(room);
  const { services } = await launchApp(await room.addStaff('supervisor'));
  await openTab('Waitlist');
  return services;
}

describe('a tap that sends a command', () => {
  it('is sent once when it is repeated', async () => {
    const { api } = await openSeating();
    const executeCommand = jest.spyOn(api, 'executeCommand');

    await pressControl('Seat Ana Ruiz');
    fireEvent.press(screen.getByRole('button', { name: 'Seat Ana Ruiz' }));

    await screen.findByTestId('toast');
    expect(executeCommand).toHaveBeenCalledTimes(1);
  });

  it('shows progress before the reply', async () => {
    const { api } = await openSeating();
    jest.spyOn(api, 'executeCommand').mockReturnValue(new Promise(() => undefined));

    await pressControl('Seat Ana Ruiz');

    expect(await findButton('Seat Ana Ruiz')).toBeBusy();
  });

  it('gives a haptic on success', async () => {
    await openSeating();
    jest.mocked(Haptics.notificationAsync).mockClear();

    await pressControl('Seat Ana Ruiz');

    await waitFor(() => expect(Haptics.notificationAsync).toHaveBeenCalledWith('success'));
  });
});
