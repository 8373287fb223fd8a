import type { Page } from '@playwright/test';

import { expect, getButton, openTab, signIn, test } from '../support/browser';
import { addDealerOnDuty, assignDealer } from '../support/dealers';
import { captureWithText } from '../support/floorPages';
import { createRoom } from '../support/room';
import { captureScreen } from '../support/screenshots';

/** Leaves every new Firestore read unanswered. The open listeners stay connected. */
async function holdFirestoreReads(page: Page) {
  await page.route(/\/Listen\/channel/, async (route) => {
    if (route.request().method() !== 'POST') await route.continue();
  });
}

/** Points the page's next listeners on `collectionName` at a collection that the rules deny. */
async function denyReads(page: Page, collectionName: string) {
  await page.route(/\/Listen\/channel/, (route) =>
    route.continue({
      postData: route.request().postData()?.replaceAll(collectionName, 'guestNotes'),
    }),
  );
}

async function captureLoading(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await captureScreen(page, name);
}

test('a floor that is loading', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const page = await openDevice(room.owner);
  await expect(getButton(page, /^North Room/)).toBeVisible();
  await holdFirestoreReads(page);

  await getButton(page, /^North Room/).tap();
  await captureLoading(page, 'tables/floor-loading');
  await openTab(page, 'Dealers');
  await captureLoading(page, 'dealers/dealers-loading');
  await openTab(page, 'Requests');
  await captureLoading(page, 'requests/loading');

  await openTab(page, 'Resolved today');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'requests/resolved-error');

  await page.context().setOffline(true);
  await openTab(page, 'Floor');
  await openTab(page, 'Tables');
  await captureWithText(page, 'Not available offline', 'tables/floor-unavailable');
});

test('a dealer’s seat map that is loading', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const dealer = await addDealerOnDuty(room);
  const page = await openDevice(dealer);
  await expect(page.getByText('Waiting for assignment')).toBeVisible();
  await holdFirestoreReads(page);

  await assignDealer(room, dealer, await room.openTable());
  await expect(getButton(page, 'Call floor')).toBeVisible();
  await captureLoading(page, 'dealers/home-loading');
});

test('a floor that is denied', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const page = await openDevice(room.owner);
  await expect(getButton(page, /^North Room/)).toBeVisible();
  await denyReads(page, 'dealerShifts');

  await getButton(page, /^North Room/).tap();
  await captureWithText(page, 'No access', 'tables/floor-no-access');
  for (const tabName of ['Dealers', 'Waitlist', 'Requests']) {
    await openTab(page, tabName);
    await captureWithText(page, 'No access', `${tabName.toLowerCase()}/no-access`);
  }
});

test('a Dealer Home that is denied', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const dealer = await addDealerOnDuty(room);
  const page = await openDevice();
  await denyReads(page, 'dealerShifts');

  await signIn(page, dealer);
  await captureWithText(page, 'No access', 'dealers/home-no-access');
});

test('a guest for whom no seat is open', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  await room.createGuest();
  const page = await openDevice(await room.addStaff('supervisor'));
  await openTab(page, 'Guests');
  await getButton(page, /^Ana Ruiz, member/).tap();

  await getButton(page, 'Seat').tap();
  await expect(page.getByText('No open seats')).toBeVisible();
  await captureScreen(page, 'seating/no-open-seats');
});
