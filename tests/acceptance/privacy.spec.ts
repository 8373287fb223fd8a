import type { Page } from '@playwright/test';

import { TEST_PASSWORD } from '../../dev/testLogins';
import { expect, getButton, openTab, test } from '../support/browser';
import { readDocument } from '../support/documents';
import { createRoom } from '../support/room';

async function confirmAccountDeletion(page: Page) {
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await getButton(page, 'Delete my account').tap();
  await getButton(page, 'Delete for good').tap();
}

test('a deleted account is signed out on every device', async ({ backend, openDevice }) => {
  const supervisor = await (await createRoom(backend)).addStaff('supervisor');
  const firstDevice = await openDevice(supervisor);
  const secondDevice = await openDevice(supervisor);
  await expect(getButton(secondDevice, 'Settings')).toBeVisible();

  await getButton(firstDevice, 'Settings').tap();
  await getButton(firstDevice, 'Delete account').tap();
  await confirmAccountDeletion(firstDevice);

  await expect(firstDevice.getByText('Your account was deleted')).toBeVisible();
  await expect(secondDevice.getByText('Your account was deleted')).toBeVisible();
});

test('a sole owner closes the organization, then deletes the account', async ({
  backend,
  openDevice,
}) => {
  const page = await openDevice((await createRoom(backend)).owner);
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Delete account').tap();

  await getButton(page, 'Close Harbor Card Rooms').tap();
  await page.getByLabel('Organization name').fill('harbor card rooms');
  await getButton(page, 'Close and delete its data').tap();
  await confirmAccountDeletion(page);

  await expect(page.getByText('Your account was deleted')).toBeVisible();
});

test('an owner closes the organization from Settings and keeps the account', async ({
  backend,
  openDevice,
}) => {
  const page = await openDevice((await createRoom(backend)).owner);
  await getButton(page, /^North Room/).tap();
  await expect(page.getByText('No games running')).toBeVisible();
  await getButton(page, 'Settings').tap();

  await getButton(page, /^Close organization/).tap();
  await page.getByLabel('Organization name').fill('Harbor Card Rooms');
  await getButton(page, 'Close and delete its data').tap();
  await expect(page.getByText('Harbor Card Rooms is closed')).toBeVisible();
  await getButton(page, 'Back').tap();

  await expect(page.getByText(/^No venue access/)).toBeVisible();
});

test('an owner answers a written request, and the requester sees it', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  const requesterPage = await openDevice(await room.addStaff('supervisor'));
  await getButton(requesterPage, 'Settings').tap();
  await getButton(requesterPage, 'Privacy request').tap();
  await getButton(requesterPage, /^Write a request/).tap();
  await requesterPage.getByLabel('Your request').fill('What do you keep about me?');
  await getButton(requesterPage, 'Send request').tap();
  await expect(requesterPage.getByText('Due in 30 days')).toBeVisible();

  const ownerPage = await openDevice(room.owner);
  await getButton(ownerPage, 'Settings').tap();
  await getButton(ownerPage, /^Privacy inbox.*1 open/).tap();
  await getButton(ownerPage, 'Answer Maya Singh').tap();
  await ownerPage.getByLabel('Your answer').fill('Only your name and email.');
  await getButton(ownerPage, 'Complete request').tap();
  await expect(ownerPage.getByText('Completed', { exact: true })).toBeVisible();

  await getButton(requesterPage, 'Back').tap();
  await getButton(requesterPage, 'Privacy request').tap();
  await expect(requesterPage.getByText('Only your name and email.')).toBeVisible();
});

test.describe('a guest’s profile', () => {
  async function openGuestProfile(page: Page) {
    await openTab(page, 'Guests');
    await getButton(page, /^Ana Ruiz/).tap();
  }

  test('lets a manager export the guest’s data', async ({ backend, openDevice }) => {
    const room = await createRoom(backend);
    await room.seatNewGuest(await room.openTable(), 1);
    const page = await openDevice(await room.addStaff('manager'));
    await openGuestProfile(page);

    const download = page.waitForEvent('download');
    await getButton(page, /^Export personal data/).tap();

    expect((await download).suggestedFilename()).toBe('floorcall-guest-data.json');
  });

  test('lets a manager erase the guest', async ({ backend, openDevice }) => {
    const room = await createRoom(backend);
    const guestId = await room.seatNewGuest(await room.openTable(), 1);
    const page = await openDevice(await room.addStaff('manager'));
    await openGuestProfile(page);

    await getButton(page, /^Erase personal data/).tap();
    await getButton(page, 'Erase guest').tap();

    await expect(page.getByText('Guest erased')).toBeVisible();
    await expect(page.getByRole('tab', { name: /^Guests/ })).toBeVisible();
    expect(await readDocument(backend.getVenueRefs(room.venueId).guests.doc(guestId))).toBe(
      undefined,
    );
  });
});
