import { expect, getButton, signIn, test } from '../support/browser';
import { createRoomInvite } from '../support/invites';
import { createAccount, createRoom } from '../support/room';
import { openTeam } from '../support/team';

test('check 10: a revoked supervisor’s open app returns to Sign-in within 60 seconds', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  const supervisorDevice = await openDevice(await room.addStaff('supervisor'));
  await expect(supervisorDevice.getByText('No games running')).toBeVisible();
  const ownerDevice = await openDevice(room.owner);
  await openTeam(ownerDevice, 'North Room');

  await getButton(ownerDevice, /^Maya Singh, Supervisor/).tap();
  await getButton(ownerDevice, 'Revoke access, Maya Singh').tap();
  await getButton(ownerDevice, 'Revoke access').tap();

  await expect(getButton(supervisorDevice, 'Sign in')).toBeVisible({ timeout: 60_000 });
  await expect(supervisorDevice.getByText('Your access was removed')).toBeVisible();
  await expect(ownerDevice.getByText('It’s just you so far')).toBeVisible();
});

test('a role change from the member page shows in the team list', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  await room.addStaff('dealer', { displayName: 'Dana Wolfe' });
  const page = await openDevice(await room.addStaff('manager'));
  await openTeam(page);

  await getButton(page, 'Dana Wolfe, Off duty').tap();
  await getButton(page, 'Change role, Dealer').tap();
  await page.getByRole('radio', { name: /^Supervisor/ }).tap();
  await getButton(page, 'Save changes').tap();
  await expect(getButton(page, 'Change role, Supervisor')).toBeVisible();
  await getButton(page, 'Back').tap();

  await expect(getButton(page, 'Dana Wolfe, Supervisor · North Room')).toBeVisible();
});

test('an invite opened on the wrong account is kept for the right one', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  const invitee = await createAccount(backend);
  const inviteCode = await createRoomInvite(room, invitee.email, 'supervisor');
  const page = await openDevice(await createAccount(backend));
  await getButton(page, 'Enter an invite code').tap();
  await page.getByLabel('Invite code', { exact: true }).fill(`floorcall://invite/${inviteCode}`);
  await getButton(page, 'Accept invite').tap();

  await getButton(page, 'Use another account').tap();
  await signIn(page, invitee);
  await getButton(page, 'Accept invite').tap();

  await expect(page.getByText('No games running')).toBeVisible();
});

test('an owner who hands over ownership stays on as a manager', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  await room.addStaff('manager', { displayName: 'Jordan Blake' });
  const page = await openDevice(room.owner);
  await openTeam(page, 'North Room');

  await getButton(page, /^Jordan Blake/).tap();
  await getButton(page, 'Hand over ownership').tap();
  await getButton(page, 'Hand over').tap();

  await expect(getButton(page, /^Alex Moreau, Manager/)).toBeVisible();
});

test('a cancelled invite leaves the team list', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  await createRoomInvite(room, 'noor@example.com', 'dealer');
  const page = await openDevice(room.owner);
  await openTeam(page, 'North Room');

  await getButton(page, /^noor@example.com, Dealer/).tap();
  await getButton(page, 'Cancel invite').tap();
  await getButton(page.getByRole('dialog', { name: 'Cancel this invite?' }), 'Cancel invite').tap();

  await expect(page.getByText('It’s just you so far')).toBeVisible();
});

test('a venue without staff does not claim that the whole team is empty', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  await room.addStaff('dealer', { venueIds: [await room.createVenue()] });
  const page = await openDevice(room.owner);

  await openTeam(page, 'North Room');

  await expect(page.getByText('It’s just you at this venue')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'All venues · 2' })).toBeVisible();
});

test('a search without a match at this venue leads to the match at another', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  await room.addStaff('dealer', { venueIds: [await room.createVenue()] });
  const page = await openDevice(room.owner);
  await openTeam(page, 'North Room');

  await page.getByLabel('Search the team').fill('Maya');
  await getButton(page, 'Search all venues').tap();

  await expect(getButton(page, /^Maya Singh/)).toBeVisible();
});

test('a dealer is assigned a table from their page', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  await room.openTable();
  const dealer = await room.addStaff('dealer', { displayName: 'Dana Wolfe' });
  await dealer.executeCommand('startShift', { venueId: room.venueId });
  const page = await openDevice(await room.addStaff('manager'));
  await openTeam(page);

  await getButton(page, /^Dana Wolfe, On duty since .*, No table$/).tap();
  await getButton(page, 'Assign a table').tap();
  await getButton(page.getByRole('dialog'), /No dealer/).tap();

  await expect(page.getByText('Dealing T1', { exact: true })).toBeVisible();
});

test('Resend shows a new code, and the earlier one stops working', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  const invitee = await createAccount(backend);
  const inviteCode = await createRoomInvite(room, invitee.email, 'dealer');
  const page = await openDevice(room.owner);
  await openTeam(page, 'North Room');

  await getButton(page, `Resend invite to ${invitee.email}`).tap();

  await expect(page.getByTestId('invite-code')).toBeVisible();
  await expect(page.getByText('The earlier code no longer works.')).toBeVisible();
  await expect(invitee.executeCommand('acceptInvite', { inviteCode })).rejects.toMatchObject({
    code: 'inviteCancelled',
  });
});
