import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import { fillField, launchApp, pressControl, remoteAccounts } from '../../support/phone';
import { createAccount, createRoom } from '../../support/room';

function pressHardwareBack() {
  DeviceEventEmitter.emit('hardwareBackPress');
}

async function openAppearanceSheet() {
  await launchApp(await createAccount(remoteAccounts));
  await pressControl('Settings');
  await pressControl(/Appearance/);
  return screen.findByText('For this device');
}

async function openChangedEditor() {
  await launchApp(await createAccount(remoteAccounts));
  await pressControl('Create an organization');
  await fillField('Organization name', 'Harbor');
  await screen.findByDisplayValue('Harbor');
}

describe('going back', () => {
  it('closes a sheet with a screen reader’s escape gesture', async () => {
    const subtitle = await openAppearanceSheet();

    fireEvent(subtitle, 'accessibilityEscape');

    await waitFor(() => expect(subtitle).not.toBeOnTheScreen());
  });

  it('hides the keyboard for the discard question', async () => {
    await openChangedEditor();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressControl('Back');

    await waitFor(() => expect(dismissKeyboard).toHaveBeenCalled());
  });

  it('leaves an editor once its changes are discarded', async () => {
    await openChangedEditor();

    await pressControl('Back');
    await pressControl('Discard');

    expect(await screen.findByText(/^No venue access/)).toBeOnTheScreen();
  });

  it('asks before discarding a half-filled new account', async () => {
    await launchApp(null);
    await pressControl('Create an account');
    await fillField('Full name', 'Robin Vale');

    await pressControl('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('Android’s back button', () => {
    it('closes a sheet and stays on the screen under it', async () => {
      await openAppearanceSheet();

      pressHardwareBack();

      expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
      expect(screen.queryByText('For this device')).toBeNull();
    });

    it('asks before it discards an editor’s changes', async () => {
      await openChangedEditor();

      pressHardwareBack();

      expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
    });

    it('keeps the changes when it closes the discard question', async () => {
      await openChangedEditor();
      pressHardwareBack();
      const question = await screen.findByText('Discard changes?');

      pressHardwareBack();

      await waitFor(() => expect(question).not.toBeOnTheScreen());
      expect(screen.getByDisplayValue('Harbor')).toBeOnTheScreen();
    });

    it('returns an owner from the floor to Venue Summaries', async () => {
      await launchApp((await createRoom(remoteAccounts)).owner);
      await pressControl(/^North Room/);
      await screen.findByText('No games running');

      pressHardwareBack();

      expect(await screen.findByText('Playing now')).toBeOnTheScreen();
    });

    it('leaves the app from a supervisor’s floor', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
      await launchApp(await (await createRoom(remoteAccounts)).addStaff('supervisor'));
      await screen.findByText('No games running');

      pressHardwareBack();

      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  });
}
