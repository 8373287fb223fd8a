import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { addMember } from '../../../dev/backend/account';
import { fillField, launchApp, openTab, pressControl, remoteAccounts } from '../../support/phone';
import { createRoom } from '../../support/room';

async function getSavedFloorKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/floors/'));
}

describe('a change of access', () => {
  it('replaces the tabs with Dealer Home when the role becomes dealer', async () => {
    const { owner, organizationId, venueId, addStaff } = await createRoom(remoteAccounts);
    const { membershipId, email } = await addStaff('supervisor');
    await launchApp({ email });
    await pressControl('Open a table');

    await owner.executeCommand('updateMembership', {
      organizationId,
      membershipId,
      role: 'dealer',
      venueIds: [venueId],
    });

    expect(await screen.findByText('You are off duty')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Stakes')).toBeNull();
  });

  it('opens the remaining venue when the open one is lost', async () => {
    const { owner, organizationId, addStaff, createVenue } = await createRoom(remoteAccounts);
    const venueIds = [await createVenue({ name: 'Riverside' })];
    const { membershipId, email } = await addStaff('supervisor');
    await launchApp({ email });
    await screen.findByLabelText('North Room, switch venue');

    await owner.executeCommand('updateMembership', {
      organizationId,
      membershipId,
      role: 'supervisor',
      venueIds,
    });

    expect(await screen.findByLabelText('Riverside, switch venue')).toBeOnTheScreen();
  });

  it('deletes the saved floor at revocation', async () => {
    const { owner, organizationId, addStaff } = await createRoom(remoteAccounts);
    const { membershipId, email } = await addStaff('supervisor');
    await launchApp({ email });
    await waitFor(async () => expect(await getSavedFloorKeys()).not.toEqual([]));

    await owner.executeCommand('revokeMembership', { organizationId, membershipId });

    await screen.findByText('Your access was removed');
    await waitFor(async () => expect(await getSavedFloorKeys()).toEqual([]));
  });

  it('leaves a revoked person their other organization', async () => {
    const { owner, organizationId, addStaff } = await createRoom(remoteAccounts);
    const otherRoom = await createRoom(remoteAccounts, { name: 'Summit Club' });
    const supervisor = await addStaff('supervisor');
    await addMember(otherRoom.owner, supervisor, {
      organizationId: otherRoom.organizationId,
      role: 'supervisor',
      venueIds: [otherRoom.venueId],
    });
    await owner.executeCommand('revokeMembership', {
      organizationId,
      membershipId: supervisor.membershipId,
    });

    await launchApp(supervisor);

    expect(await screen.findByLabelText('Summit Club, switch venue')).toBeOnTheScreen();
  });
});

describe('a new invite', () => {
  async function createInviteAsManager() {
    const room = await createRoom(remoteAccounts);
    const { services } = await launchApp(await room.addStaff('manager'));
    await openTab('Manage');
    await pressControl('Team', 'tab');
    await pressControl('Invite someone');
    await fillField('Email', ' Noor@Example.com');
    await pressControl('Create invite');
    return jest.mocked(services.files);
  }

  it('is mailed with its code and link', async () => {
    const files = await createInviteAsManager();

    await pressControl('Send by email');

    const [mail] = files.composeMail.mock.lastCall;
    expect(mail).toMatchObject({
      recipient: 'noor@example.com',
      subject: 'Join Harbor Card Rooms on Floorcall',
    });
    const [, linkedCode] = mail.body.match(/floorcall:\/\/invite\/(\S+)/);
    expect(screen.getByTestId('invite-code')).toHaveTextContent(linkedCode);
  });

  it('goes to the share sheet on a phone without a mail account', async () => {
    const files = await createInviteAsManager();
    files.composeMail.mockResolvedValue(false);

    await pressControl('Send by email');

    await waitFor(() =>
      expect(files.shareText).toHaveBeenCalledWith(expect.stringContaining('floorcall://invite/')),
    );
  });

  it('shows in the team list although it is for another venue', async () => {
    const room = await createRoom(remoteAccounts);
    await room.createVenue();
    await launchApp(room.owner);
    await pressControl(/^Invite staff/);
    await pressControl('Invite someone');
    await fillField('Email', 'noor@example.com');
    await pressControl('Riverside', 'checkbox');
    await pressControl('North Room', 'checkbox');
    await pressControl('Create invite');

    await pressControl('Done');

    expect(await screen.findByLabelText(/^noor@example.com, /)).toBeOnTheScreen();
  });
});
