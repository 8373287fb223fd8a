import { INVITE_LIFETIME_MS } from '@floorcall/domain/memberships/invites';

import { expect, getButton, test } from '../support/browser';
import { createRoomInvite } from '../support/invites';
import { createAccount, createRoom } from '../support/room';
import { captureScreen } from '../support/screenshots';
import { openTeam } from '../support/team';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';

test('team, member and invite', async ({ evening, openDevice }) => {
  const page = await openDevice(evening.accounts.owner);
  await openTeam(page, 'North Room');
  await expect(getButton(page, /^Dana Wolfe/)).toBeVisible();
  await captureScreen(page, 'memberships/team', { isMainScreen: true });

  await getButton(page, /^Dana Wolfe/).tap();
  await expect(getButton(page, 'Change role, Dealer')).toBeVisible();
  await captureScreen(page, 'memberships/member', { isMainScreen: true });

  await getButton(page, 'Change role, Dealer').tap();
  await expect(getButton(page, 'Save changes')).toBeInViewport({ ratio: 1 });
  await page.getByRole('radio', { name: /^Supervisor/ }).tap();
  await captureScreen(page, 'memberships/member-access', { isMainScreen: true });
  await getButton(page, 'Close').tap();

  await getButton(page, 'Revoke access, Dana Wolfe').tap();
  await expect(getButton(page, 'Revoke access')).toBeVisible();
  await captureScreen(page, 'memberships/revoke');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Back').tap();

  await getButton(page, /^Jordan Blake/).tap();
  await getButton(page, 'Hand over ownership').tap();
  await expect(getButton(page, 'Hand over')).toBeVisible();
  await captureScreen(page, 'memberships/hand-over');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Back').tap();

  await getButton(page, /^noor.*, Dealer/).tap();
  await expect(getButton(page, 'Cancel invite')).toBeVisible();
  await captureScreen(page, 'memberships/invite');
  await getButton(page, 'Cancel invite').tap();
  await expect(getButton(page, 'Keep it')).toBeVisible();
  await captureScreen(page, 'memberships/invite-cancel');
  await getButton(page, 'Keep it').tap();
  await getButton(page, 'Close').tap();

  await page.getByLabel('Search the team').fill('Elif');
  await expect(page.getByText('Nobody matches')).toBeVisible();
  await captureScreen(page, 'memberships/team-no-matches');
});

test('first invite', async ({ backend, openDevice }) => {
  const { owner } = await createRoom(backend);
  const page = await openDevice(owner);
  await openTeam(page, 'North Room');
  await expect(page.getByText('It’s just you so far')).toBeVisible();
  await captureScreen(page, 'memberships/team-empty');

  await getButton(page, /^Alex Moreau/).tap();
  await expect(page.getByText(/only owner/)).toBeVisible();
  await captureScreen(page, 'memberships/member-only-owner');
  await getButton(page, 'Back').tap();

  await getButton(page, 'Invite your team').tap();
  await page.getByLabel('Email', { exact: true }).fill(owner.email);
  await getButton(page, 'Create invite').tap();
  await expect(page.getByText(/already on the team/)).toBeVisible();
  await captureScreen(page, 'memberships/invite-form-refused');

  await page.getByLabel('Email', { exact: true }).fill('noor@example.com');
  await captureScreen(page, 'memberships/invite-form', { isMainScreen: true });

  await getButton(page, 'Create invite').tap();
  await expect(page.getByTestId('invite-code')).toBeVisible();
  await captureScreen(page, 'memberships/invite-code', { isMainScreen: true });
});

test('long names, an expired invite and offline', async ({ backend, openDevice }) => {
  const room = await createRoom(backend, { name: 'The Grand Harborside Poker Room & Lounge' });
  await room.addStaff('dealer', {
    displayName: LONG_NAME,
    venueIds: [room.venueId, await room.createVenue()],
  });
  await room.addStaff('supervisor', { displayName: '王芳' });
  await room.addStaff('dealer', { displayName: 'نور الحداد' });
  backend.advanceTime(-INVITE_LIFETIME_MS);
  await createRoomInvite(room, 'maximiliana.featherstonehaugh@example.com', 'dealer');
  backend.setTime(null);
  const page = await openDevice(await room.addStaff('manager'));
  await openTeam(page);
  await expect(getButton(page, /^Maximiliana/)).toBeVisible();
  await captureScreen(page, 'memberships/team-long-names', { isMainScreen: true });

  await getButton(page, /^Maximiliana/).tap();
  await expect(getButton(page, /^Remove from my venues/)).toBeVisible();
  await captureScreen(page, 'memberships/member-other-venues', { isMainScreen: true });
  await getButton(page, /^Change venues/).tap();
  await expect(getButton(page, 'Save changes')).toBeVisible();
  await captureScreen(page, 'memberships/member-access-locked');
  await getButton(page, 'Close').tap();
  await getButton(page, /^Remove from my venues/).tap();
  await expect(getButton(page, 'Cancel')).toBeVisible();
  await captureScreen(page, 'memberships/remove-from-venues');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Back').tap();

  await getButton(page, /^maximiliana.*expired$/).tap();
  await expect(page.getByText(/^Expired/)).toBeVisible();
  await captureScreen(page, 'memberships/invite-expired');
  await getButton(page, 'Resend with a new code').tap();
  await expect(page.getByTestId('invite-code')).toBeVisible();
  await captureScreen(page, 'memberships/invite-code-reissued', { isMainScreen: true });
  await getButton(page, 'Done').tap();

  await getButton(page, 'Invite someone').tap();
  await expect(getButton(page, 'Create invite')).toBeVisible();
  await captureScreen(page, 'memberships/invite-form-long-names', { isMainScreen: true });
  await getButton(page, 'Back').tap();

  await page.context().setOffline(true);
  await expect(getButton(page, 'Invite someone')).toBeDisabled();
  await captureScreen(page, 'memberships/team-offline');
});

test('leaving, and a member who has left', async ({ backend, openDevice }) => {
  const { owner, organizationId, addStaff } = await createRoom(backend);
  await addStaff('owner', { displayName: 'Jordan Blake', venueIds: [] });
  const { membershipId } = await addStaff('supervisor');
  const page = await openDevice(owner);
  await openTeam(page, 'North Room');

  await getButton(page, /^Alex Moreau/).tap();
  await getButton(page, /^Leave organization/).tap();
  await expect(getButton(page, 'Cancel')).toBeVisible();
  await captureScreen(page, 'memberships/leave');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Back').tap();

  await getButton(page, /^Maya Singh/).tap();
  await getButton(page, /^Change role/).tap();
  await owner.executeCommand('revokeMembership', { organizationId, membershipId });
  await getButton(page, 'Close').tap();
  await expect(page.getByText('No longer on your team')).toBeVisible();
  await captureScreen(page, 'memberships/member-removed');
});

test('accept an invite', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const inviteCode = await createRoomInvite(room, 'noor@example.com', 'dealer');
  const page = await openDevice(await createAccount(backend));
  await getButton(page, 'Enter an invite code').tap();
  await expect(getButton(page, 'Accept invite')).toBeEnabled();
  await captureScreen(page, 'memberships/accept-invite', { isMainScreen: true });

  await page.getByLabel('Invite code', { exact: true }).fill(inviteCode);
  await getButton(page, 'Accept invite').tap();
  await expect(getButton(page, 'Use another account')).toBeVisible();
  await captureScreen(page, 'memberships/accept-invite-wrong-account');

  await getButton(page, 'Use another account').tap();
  await expect(page.getByText('You have an invite')).toBeVisible();
  await captureScreen(page, 'memberships/sign-in-with-invite');
});
