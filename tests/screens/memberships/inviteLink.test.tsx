import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { TEST_PASSWORD } from '../../../dev/testLogins';
import { useSessionStore } from '../../../src/stores/sessionStore';
import { createRoomInvite } from '../../support/invites';
import { fillField, launchApp, pressControl, remoteAccounts } from '../../support/phone';
import { createAccount, createRoom, createUniqueEmail, type Room } from '../../support/room';

async function createInviteLink(room: Room, email: string) {
  const inviteCode = await createRoomInvite(room, email, 'supervisor');
  return `floorcall://invite/${inviteCode}`;
}

beforeEach(() => jest.mocked(Linking.addEventListener).mockClear());

/** Hands `url` to the running app, as the system does. */
function openLink(url: string) {
  for (const [, handleUrl] of jest.mocked(Linking.addEventListener).mock.calls) handleUrl({ url });
}

describe('an invite link', () => {
  it('is dropped on the lobby board', async () => {
    const supervisor = await (await createRoom(remoteAccounts)).addStaff('supervisor');
    await launchApp(supervisor);
    await screen.findByText('No games running');
    useSessionStore.setState({ isDisplayMode: true });
    await screen.findByLabelText('Leave the lobby board');

    openLink('floorcall://invite/10CD-EFGH-JKMN-PQRS');
    useSessionStore.setState({ isDisplayMode: false });

    expect(await screen.findByLabelText('North Room, switch venue')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Invite code')).toBeNull();
  });

  it('that launches the app lets a revoked person rejoin', async () => {
    const room = await createRoom(remoteAccounts);
    const { email, membershipId } = await room.addStaff('dealer');
    await room.owner.executeCommand('revokeMembership', {
      organizationId: room.organizationId,
      membershipId,
    });
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(await createInviteLink(room, email));

    await launchApp({ email });
    await pressControl('Accept invite');

    expect(await screen.findByText('No games running')).toBeOnTheScreen();
  });

  it('closes an open sheet, over which iOS would show the invite as a modal', async () => {
    await launchApp(await createAccount(remoteAccounts));
    await pressControl('Settings');
    await pressControl(/Appearance/);
    const sheetSubtitle = await screen.findByText('For this device');

    openLink('floorcall://invite/10CD-EFGH-JKMN-PQRS');

    expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
    expect(sheetSubtitle).not.toBeOnTheScreen();
  });

  it('is kept through account creation', async () => {
    const email = createUniqueEmail();
    const link = await createInviteLink(await createRoom(remoteAccounts), email);
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(link);
    await launchApp(null);

    await pressControl('Create an account');
    await fillField('Full name', 'Noor Haddad');
    await fillField('Email', email);
    await fillField('Password', TEST_PASSWORD);
    await pressControl('Create account');
    await pressControl('Accept invite');

    expect(await screen.findByLabelText('North Room, switch venue')).toBeOnTheScreen();
  });

  it('opens the new organization for someone who is working in another', async () => {
    const supervisor = await (await createRoom(remoteAccounts)).addStaff('supervisor');
    const url = await createInviteLink(
      await createRoom(remoteAccounts, { name: 'Summit Club' }),
      supervisor.email,
    );

    await launchApp(supervisor);
    await screen.findByLabelText('North Room, switch venue');

    openLink(url);
    await pressControl('Accept invite');

    expect(await screen.findByLabelText('Summit Club, switch venue')).toBeOnTheScreen();
  });
});
