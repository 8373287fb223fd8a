import { addMember } from '../../dev/backend/account';
import { expect, getButton, test } from '../support/browser';
import { createAccount, createRoom } from '../support/room';
import { captureScreen } from '../support/screenshots';

test('Venue Summaries, the switcher and house settings', async ({ evening, openDevice }) => {
  const page = await openDevice(evening.accounts.owner);
  await expect(page.getByText('Playing now')).toBeVisible();
  await captureScreen(page, 'venues/summaries', { isMainScreen: true });

  await getButton(page, /^North Room/).tap();
  await getButton(page, 'North Room, switch venue').tap();
  await expect(page.getByText(/tables open/)).toHaveCount(2);
  await captureScreen(page, 'venues/switcher');

  await getButton(page, 'Close').tap();
  await getButton(page, 'Settings').tap();
  await getButton(page, /^Rename organization/).tap();
  await expect(getButton(page, 'Save name')).toBeVisible();
  await captureScreen(page, 'venues/rename-organization');

  await getButton(page, 'Back').tap();
  await getButton(page, /House settings/).tap();
  await expect(page.getByText('Minimum age', { exact: true })).toBeVisible();
  await captureScreen(page, 'venues/house-settings', { isMainScreen: true });
});

test('from no venue access to the first venue', async ({ backend, openDevice }) => {
  const page = await openDevice(await createAccount(backend));
  await expect(page.getByText(/^No venue access/)).toBeVisible();
  await captureScreen(page, 'venues/no-access', { isMainScreen: true });

  await getButton(page, 'Create an organization').tap();
  await page.getByLabel('Organization name').fill('Harbor Card Rooms');
  await captureScreen(page, 'venues/create-organization');

  await getButton(page, 'Continue').tap();
  await getButton(page, 'Create venue').tap();
  await expect(page.getByText('Enter the venue’s name.')).toBeVisible();
  await captureScreen(page, 'venues/form-error');

  await getButton(page, /^Time zone, /).tap();
  await captureScreen(page, 'venues/time-zones');
  await page.getByLabel('City, country or time zone').fill('atlantis');
  await captureScreen(page, 'venues/time-zones-empty');

  await getButton(page, 'Close').tap();
  await getButton(page, 'Back').tap();
  await expect(page.getByText('Add your first venue')).toBeVisible();
  await captureScreen(page, 'venues/summaries-empty');
});

test('several organizations, long names and deactivation', async ({ backend, openDevice }) => {
  const room = await createRoom(backend, {
    name: 'The Grand Metropolitan Riverside Pavilion',
    addressText: 'Level 3, 1200 Avenue of the Americas, New York',
  });
  await room.openTable();
  const venueId = await room.createVenue({ name: '銀座ポーカールーム', timeZone: 'Asia/Tokyo' });
  await room.owner.executeCommand('deactivateVenue', { venueId });
  const otherOwner = await createAccount(backend);
  const { organizationId } = await otherOwner.executeCommand('createOrganization', {
    name: 'Summit Poker',
  });
  const otherVenue = await otherOwner.executeCommand('createVenue', {
    organizationId,
    name: 'Vail Lodge',
    timeZone: 'America/Denver',
    addressText: '',
  });
  await addMember(otherOwner, room.owner, {
    organizationId,
    role: 'dealer',
    venueIds: [otherVenue.venueId],
  });
  const page = await openDevice(room.owner);
  await expect(page.getByText('Playing now')).toBeVisible();
  await captureScreen(page, 'venues/summaries-organizations', { isMainScreen: true });

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await captureScreen(page, 'venues/summaries-offline');
  await page.context().setOffline(false);
  await expect(page.getByText(/^Offline/)).toBeHidden();

  await getButton(page, /Edit venues/).tap();
  await captureScreen(page, 'venues/edit-list');
  await getButton(page, /Pavilion.*Eastern Time/).tap();
  await expect(page.getByText(/before deactivating/)).toBeVisible();
  await captureScreen(page, 'venues/form-edit');

  await getButton(page, 'Back').tap();
  await getButton(page, /Japan Time/).tap();
  await captureScreen(page, 'venues/form-deactivated');
  await getButton(page, 'Reactivate venue').tap();
  await getButton(page, 'Deactivate venue').tap();
  await captureScreen(page, 'venues/deactivate-confirmation');
});

test('Venue Summaries while its figures load', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const page = await openDevice(room.owner);
  await expect(page.getByText('Playing now')).toBeVisible();
  // Leaves every new Firestore read unanswered. The open listeners stay connected.
  await page.route(/\/Listen\/channel/, async (route) => {
    if (route.request().method() !== 'POST') await route.continue();
  });

  await room.createVenue();
  await expect(getButton(page, 'Riverside')).toBeVisible();
  await captureScreen(page, 'venues/summaries-loading');
});
