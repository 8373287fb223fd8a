import { fireEvent, screen } from '@testing-library/react-native';

import { addMember } from '../../../dev/backend/account';
import { fillField, launchApp, pressControl, remoteAccounts } from '../../support/phone';
import { createAccount, createRoom } from '../../support/room';

async function openHouseSettings() {
  await pressControl('Settings');
  await pressControl(/House settings/);
}

describe('without a venue', () => {
  it('tells an account with no membership to ask for an invite', async () => {
    await launchApp(await createAccount(remoteAccounts));

    expect(
      await screen.findByText('No venue access. Ask your manager for an invite.'),
    ).toBeOnTheScreen();
  });

  it('asks the owner of a new organization to add the first venue', async () => {
    const owner = await createAccount(remoteAccounts);
    await owner.executeCommand('createOrganization', { name: 'Harbor Card Rooms' });

    await launchApp(owner);

    expect(await screen.findByText('Add your first venue')).toBeOnTheScreen();
  });
});

describe('Venue Summaries', () => {
  it('follows the floor live', async () => {
    const room = await createRoom(remoteAccounts);
    await launchApp(room.owner);
    await screen.findByRole('button', { name: /^North Room, 0 of 0/ });

    await room.seatNewGuest(await room.openTable(), 1);

    expect(
      await screen.findByRole('button', { name: /^North Room, 1 of 1 table open, 1 seated/ }),
    ).toBeOnTheScreen();
  });

  it('shows no figures for a venue in which the user only deals', async () => {
    const room = await createRoom(remoteAccounts);
    const otherRoom = await createRoom(remoteAccounts, { name: 'Summit Lodge' });
    await addMember(otherRoom.owner, room.owner, {
      organizationId: otherRoom.organizationId,
      role: 'dealer',
      venueIds: [otherRoom.venueId],
    });

    await launchApp(room.owner);

    await screen.findByRole('button', { name: /^North Room, 0 of 0/ });
    expect(screen.getByLabelText('Summit Lodge')).not.toHaveTextContent(/Tables/);
  });

  it('offers no comparison for a single venue', async () => {
    await launchApp((await createRoom(remoteAccounts)).owner);

    await screen.findByText('Edit venues');

    expect(screen.queryByText('Compare venues')).toBeNull();
  });

  it('shows the new name of an edited venue', async () => {
    await launchApp((await createRoom(remoteAccounts)).owner);
    await pressControl(/Edit venues/);
    await pressControl(/Eastern Time/);

    await fillField('Venue name', 'South Room');
    await pressControl('Save changes');

    expect(await screen.findByRole('button', { name: 'South Room' })).toBeOnTheScreen();
  });

  it('marks a venue that the owner has deactivated', async () => {
    const room = await createRoom(remoteAccounts);
    await launchApp(room.owner);

    await pressControl(/Edit venues/);
    await pressControl(/Eastern Time/);
    await pressControl('Deactivate venue');
    await pressControl('Deactivate');

    expect(await screen.findByRole('button', { name: 'Reactivate venue' })).toBeOnTheScreen();
  });
});

describe('the venue switcher', () => {
  it('opens the workspace of another venue', async () => {
    const room = await createRoom(remoteAccounts);
    const venueIds = [room.venueId, await room.createVenue({ name: 'Riverside' })];
    await launchApp(await room.addStaff('supervisor', { venueIds }));

    await pressControl('North Room, switch venue');
    await pressControl(/Riverside/, 'radio');

    expect(
      await screen.findByRole('button', { name: 'Riverside, switch venue' }),
    ).toBeOnTheScreen();
  });

  it('also closes Settings when it was opened from there', async () => {
    const room = await createRoom(remoteAccounts);
    await Promise.all(
      ['Annex', 'Loft', 'Pier', 'Riverside'].map((name) => room.createVenue({ name })),
    );
    await launchApp(room.owner);
    await pressControl(/^North Room/);
    await pressControl('Settings');

    await pressControl(/Switch between 5 venues/);
    await pressControl(/Riverside/, 'radio');

    expect(
      await screen.findByRole('button', { name: 'Riverside, switch venue' }),
    ).toBeOnTheScreen();
  });
});

describe('house settings', () => {
  it('saves the changed settings', async () => {
    const room = await createRoom(remoteAccounts);
    await launchApp(await room.addStaff('manager'));

    await openHouseSettings();
    await pressControl('Increase Minimum age');
    fireEvent(screen.getByLabelText('List this venue'), 'valueChange', true);
    await pressControl('Save changes');

    await screen.findByText('House settings saved');
    expect(
      await room.owner.database.fetch({ collection: 'venues', documentId: room.venueId }),
    ).toMatchObject([{ settings: { minimumAge: 19, isListed: true } }]);
  });

  it('shares the id of the venue', async () => {
    const room = await createRoom(remoteAccounts);
    const { services } = await launchApp(await room.addStaff('manager'));

    await openHouseSettings();
    await pressControl('Share venue ID');

    expect(services.files.shareText).toHaveBeenCalledWith(expect.stringContaining(room.venueId));
  });
});
