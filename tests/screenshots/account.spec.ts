import type { Page } from '@playwright/test';

import { TEST_PASSWORD } from '../../dev/testLogins';
import { expect, getButton, openTab, signIn, test } from '../support/browser';
import { createAccount, createRoom, createUniqueEmail } from '../support/room';
import { captureScreen } from '../support/screenshots';

async function captureWhenVisible(page: Page, text: string, name: string, isMainScreen = false) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `account/${name}`, { isMainScreen });
}

test('sign-in', async ({ openDevice }) => {
  const page = await openDevice();
  await captureWhenVisible(page, 'Floorcall', 'sign-in', true);

  await getButton(page, 'Create an account').tap();
  await captureWhenVisible(page, 'Full name', 'create-account');
  await getButton(page, 'Create account').tap();
  await captureWhenVisible(page, 'Enter your name.', 'create-account-invalid');
  await getButton(page, 'Back').tap();

  await signIn(page, { email: createUniqueEmail() });
  await captureWhenVisible(page, 'don’t match', 'sign-in-refused');

  await page.route(/accounts:signInWithPassword/, (route) => route.abort());
  await getButton(page, 'Sign in').tap();
  await captureWhenVisible(page, 'Can’t reach sign-in', 'sign-in-unreachable');

  await getButton(page, 'Forgot password?').tap();
  await captureWhenVisible(page, 'Send reset link', 'reset-password');
  await getButton(page, 'Send reset link').tap();
  await captureWhenVisible(page, 'Check your email', 'reset-password-sent');
});

test('sign-in after a revocation', async ({ backend, openDevice }) => {
  const { owner, organizationId, addStaff } = await createRoom(backend);
  const supervisor = await addStaff('supervisor');
  const page = await openDevice(supervisor);
  await expect(getButton(page, 'Settings')).toBeVisible();

  const { membershipId } = supervisor;
  await owner.executeCommand('revokeMembership', { organizationId, membershipId });
  await captureWhenVisible(page, 'Your access was removed', 'sign-in-revoked');
});

test('settings', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  await room.openTable();
  const venueIds = [room.venueId, await room.createVenue()];
  const page = await openDevice(
    await room.addStaff('manager', { displayName: 'Jordan Blake', venueIds }),
  );
  await getButton(page, /^North Room/).tap();
  await expect(getButton(page, /^Table T1/)).toBeVisible();
  await getButton(page, 'Settings').tap();
  await captureWhenVisible(page, 'House settings', 'settings', true);

  await getButton(page, /^Appearance/).tap();
  await captureWhenVisible(page, 'For this device', 'appearance');
  await getButton(page, 'Close').tap();

  await getButton(page, 'Sign out').tap();
  await captureWhenVisible(page, 'Sign out?', 'sign-out');
  await getButton(page, 'Cancel').tap();

  await getButton(page, 'Delete account').tap();
  await captureWhenVisible(page, 'Delete my account', 'delete-account', true);
  await getButton(page, 'Back').tap();

  await getButton(page, /edit profile$/).tap();
  await captureWhenVisible(page, 'Full name', 'profile');
  await getButton(page, 'Change password').tap();
  await captureWhenVisible(page, 'New password', 'change-password');
  await page.getByLabel('Current password', { exact: true }).fill('not my password');
  await page.getByLabel('New password', { exact: true }).fill('a new password');
  await getButton(page, 'Save password').tap();
  await captureWhenVisible(page, 'That isn’t your password', 'change-password-refused');
});

test('settings of a supervisor with many venues', async ({ backend, openDevice }) => {
  const room = await createRoom(backend, { name: 'The Grand Harborside Poker Room & Lounge' });
  const venueIds = [room.venueId];
  for (const name of ['Upper Deck', 'Vail Lodge', 'West Pier', '銀座ポーカールーム'])
    venueIds.push(await room.createVenue({ name }));
  const page = await openDevice(await room.addStaff('supervisor', { venueIds }));
  await getButton(page, 'Settings').tap();
  await captureWhenVisible(page, 'Switch between 5 venues', 'settings-supervisor');
  await getButton(page, /Switch between 5 venues/).tap();
  await captureWhenVisible(page, 'West Pier', 'switcher-many-venues');
  await getButton(page, 'Close').tap();

  await getButton(page, /edit profile$/).tap();
  await page.getByLabel('Full name').fill('Maya Singh-Okafor');
  await page.context().setOffline(true);
  await captureWhenVisible(page, 'Changes are paused', 'profile-offline');
  await getButton(page, 'Back').tap();
  await captureWhenVisible(page, 'Discard changes?', 'discard');
});

test('settings without a venue, with a long name, and offline', async ({ backend, openDevice }) => {
  const displayName = 'Αλεξάνδρα-Μαρία Παπαδοπούλου-Κωνσταντίνου';
  const page = await openDevice(await createAccount(backend, displayName));
  await getButton(page, 'Settings').tap();
  await captureWhenVisible(page, displayName, 'settings-no-venue', true);

  await getButton(page, 'Privacy request').tap();
  await captureWhenVisible(page, 'No requests yet', 'privacy-empty');
  await getButton(page, /^Write a request/).tap();
  await captureWhenVisible(page, 'Nobody to write to', 'privacy-no-recipient');
  await getButton(page, 'Back').tap();

  await page.context().setOffline(true);
  await captureWhenVisible(page, 'Changes are paused', 'privacy-offline');
});

test('privacy requests and closing an organization', async ({ backend, openDevice }) => {
  const { owner, organizationId, addStaff } = await createRoom(backend);
  const dealer = await addStaff('dealer', { displayName: 'Dana Wolfe' });
  await dealer.executeCommand('createPrivacyRequest', {
    organizationId,
    type: 'correction',
    message: 'My shift on Friday shows a clock-off at 2 AM, but I left at midnight.',
  });
  const { requestId } = await owner.executeCommand('createPrivacyRequest', {
    organizationId,
    type: 'access',
    message: 'Which records do we keep about my visits?',
  });
  await owner.executeCommand('completePrivacyRequest', {
    organizationId,
    requestId,
    response: 'Check-ins and seatings at North Room. The export is in your inbox.',
  });
  const page = await openDevice(owner);
  await getButton(page, 'Settings').tap();
  await getButton(page, /^Close organization/).scrollIntoViewIfNeeded();
  await captureWhenVisible(page, '1 open', 'settings-owner');

  await getButton(page, /^Privacy inbox/).tap();
  await captureWhenVisible(page, 'Due in 30 days', 'privacy-inbox', true);
  await getButton(page, 'Answer Dana Wolfe').tap();
  await captureWhenVisible(page, 'Complete request', 'privacy-answer');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Back').tap();

  await getButton(page, 'Privacy request').tap();
  await captureWhenVisible(page, 'Completed', 'privacy');
  await getButton(page, /^Write a request/).tap();
  await captureWhenVisible(page, 'Send request', 'privacy-form');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Back').tap();

  await getButton(page, 'Delete account').tap();
  await captureWhenVisible(page, 'You’re the only owner', 'delete-account-sole-owner');
  await getButton(page, 'Close Harbor Card Rooms').tap();
  await captureWhenVisible(page, 'Organization name', 'close-organization');
});

test('an empty privacy inbox', async ({ backend, openDevice }) => {
  const page = await openDevice((await createRoom(backend)).owner);
  await getButton(page, 'Settings').tap();
  await getButton(page, /^Privacy inbox/).tap();
  await captureWhenVisible(page, 'No privacy requests', 'privacy-inbox-empty');
});

test('deleting an account', async ({ backend, openDevice }) => {
  const page = await openDevice(await createAccount(backend));
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Delete account').tap();
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await getButton(page, 'Delete my account').tap();
  await captureWhenVisible(page, 'Delete for good', 'delete-account-confirm');
  await getButton(page, 'Delete for good').tap();
  await captureWhenVisible(page, 'Your account was deleted', 'sign-in-deleted');
});

test('a guest’s personal data', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  await room.seatNewGuest(await room.openTable(), 1);
  const page = await openDevice(await room.addStaff('manager'));
  await openTab(page, 'Guests');
  await getButton(page, /^Ana Ruiz/).tap();

  await getButton(page, /^Erase personal data/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account/guest-personal-data');
  await getButton(page, /^Erase personal data/).tap();
  await captureWhenVisible(page, 'Erase Ana Ruiz?', 'guest-erase');
});
