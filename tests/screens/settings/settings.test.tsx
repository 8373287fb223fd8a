import { screen, waitFor } from '@testing-library/react-native';

import { TEST_PASSWORD } from '../../../dev/testLogins';
import { useAppearanceStore } from '../../../src/stores/appearanceStore';
import {
  createClient,
  fillField,
  findButton,
  launchApp,
  pressControl,
  remoteAccounts,
} from '../../support/phone';
import { createAccount, createRoom } from '../../support/room';

async function openSettings() {
  const account = await createAccount(remoteAccounts, 'Robin Vale');
  const app = await launchApp(account);
  await pressControl('Settings');
  return { account, ...app };
}

describe('Settings', () => {
  afterEach(() => useAppearanceStore.setState({ appearance: 'system' }));

  it('shows a changed name', async () => {
    await openSettings();

    await pressControl('Robin Vale, edit profile');
    await fillField('Full name', '  Robin  Okafor ');
    await pressControl('Save');

    expect(
      await screen.findByRole('button', { name: 'Robin Okafor, edit profile' }),
    ).toBeOnTheScreen();
  });

  it('changes the password', async () => {
    const { account } = await openSettings();

    await pressControl('Robin Vale, edit profile');
    await pressControl('Change password');
    await fillField('Current password', TEST_PASSWORD);
    await fillField('New password', 'a new password');
    await pressControl('Save password');

    await screen.findByText('Password changed');
    await expect(
      createClient().services.auth.signInWithPassword(account.email, 'a new password'),
    ).resolves.toBeUndefined();
  });

  it('changes the appearance', async () => {
    await openSettings();

    await pressControl(/^Appearance/);
    await pressControl(/^Dark/, 'radio');

    expect(await screen.findByRole('radio', { name: /^Dark/, checked: true })).toBeOnTheScreen();
  });

  it('shares a copy of the user’s data', async () => {
    const { account, services } = await openSettings();

    await pressControl('Privacy request');
    await pressControl(/^Get a copy of your data/);

    await waitFor(() =>
      expect(services.files.shareFile).toHaveBeenCalledWith({
        name: 'floorcall-my-data.json',
        mimeType: 'application/json',
        content: expect.stringContaining(account.email),
      }),
    );
  });

  it('lets a supervisor share the venue’s id', async () => {
    const room = await createRoom(remoteAccounts);
    const { services } = await launchApp(await room.addStaff('supervisor'));

    await pressControl('Settings');
    await pressControl(/^Share venue ID/);

    expect(services.files.shareText).toHaveBeenCalledWith(expect.stringContaining(room.venueId));
  });

  it('warns a dealer that signing out does not end a shift', async () => {
    await launchApp(await (await createRoom(remoteAccounts)).addStaff('dealer'));

    await pressControl('Settings');
    await pressControl('Sign out');

    expect(await screen.findByText(/Signing out doesn’t clock you off/)).toBeOnTheScreen();
  });

  it('keeps the account when the password is wrong', async () => {
    await openSettings();

    await pressControl('Delete account');
    await fillField('Password', 'not my password');
    await pressControl('Delete my account');
    await pressControl('Delete for good');

    expect(await screen.findByText('That isn’t your password. Try again.')).toBeOnTheScreen();
  });

  it('asks before discarding a typed password', async () => {
    await openSettings();
    await pressControl('Robin Vale, edit profile');
    await pressControl('Change password');
    await fillField('New password', 'a new password');

    await pressControl('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('shows the new name of a renamed organization', async () => {
    await launchApp((await createRoom(remoteAccounts)).owner);
    await pressControl('Settings');

    await pressControl(/^Rename organization/);
    await fillField('Organization name', 'Summit Poker');
    await pressControl('Save name');

    const row = await findButton('Rename organization');
    await waitFor(() => expect(row).toHaveTextContent(/Summit Poker/));
  });
});
