import type { Page } from '@playwright/test';

import { expect, getButton, openTab, test } from '../support/browser';
import { createRoom } from '../support/room';
import { captureScreen } from '../support/screenshots';

/** Leaves every new Firestore read unanswered. The open listeners stay connected. */
async function holdFirestoreReads(page: Page) {
  await page.route(/\/Listen\/channel/, async (route) => {
    if (route.request().method() !== 'POST') await route.continue();
  });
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
  await openTab(page, 'Waitlist');
  await captureLoading(page, 'waitlist/loading');
  await openTab(page, 'Requests');
  await captureLoading(page, 'requests/loading');
});

test('a guest list that loads and fails', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const page = await openDevice(await room.addStaff('supervisor'));
  await expect(getButton(page, 'Open a table')).toBeEnabled();
  await holdFirestoreReads(page);

  await openTab(page, 'Guests');
  await captureLoading(page, 'guests/loading');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'guests/error');
});

test('a guest editor without access', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  await room.createGuest();
  const page = await openDevice(await room.addStaff('supervisor'));
  await openTab(page, 'Guests');
  await getButton(page, /^Ana Ruiz, member/).tap();
  const error = { status: 'PERMISSION_DENIED', message: 'denied', details: { code: 'noAccess' } };
  await page.route('**/executeQuery', (route) => route.fulfill({ status: 403, json: { error } }));

  await getButton(page, 'Edit guest').tap();
  await expect(page.getByText('No access')).toBeVisible();
  await captureScreen(page, 'guests/editor-no-access');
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
