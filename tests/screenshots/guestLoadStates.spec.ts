import type { Page } from '@playwright/test';

import { expect, getButton, openTab, test } from '../support/browser';
import { holdRequests } from '../support/heldRequests';
import { createRoom, type Room } from '../support/room';
import { captureScreen } from '../support/screenshots';

interface LoadedScreen {
  name: string;
  /** Goes to the screen before it, while the connection still works. */
  prepare: (page: Page) => Promise<unknown>;
  /** Starts the load. */
  open: (page: Page) => Promise<unknown>;
}

async function openGuests(page: Page) {
  await openTab(page, 'Guests');
  await expect(getButton(page, 'Check in Ana Ruiz')).toBeEnabled();
}

async function openProfile(page: Page) {
  await openGuests(page);
  await getButton(page, /^Ana Ruiz, member/).tap();
  await expect(page.getByText('Prefers seat 9')).toBeVisible();
  await expect(getButton(page, 'All visits')).toBeVisible();
}

async function openNewCampaign(page: Page) {
  await openTab(page, 'Manage');
  await openTab(page, 'Engage');
  await page.getByRole('radio', { name: 'Campaigns' }).tap();
  await getButton(page, 'Create a campaign').tap();
  await expect(getButton(page, /1 guest qualifies/)).toBeVisible();
}

const FIRESTORE_SCREENS: LoadedScreen[] = [
  {
    name: 'guests/list',
    prepare: (page) => expect(getButton(page, 'Open a table')).toBeEnabled(),
    open: (page) => openTab(page, 'Guests'),
  },
  {
    name: 'guests/search',
    prepare: openGuests,
    open: (page) => page.getByLabel('Name or member number').fill('ana'),
  },
  {
    name: 'guests/visits',
    prepare: openProfile,
    open: (page) => getButton(page, 'All visits').tap(),
  },
  {
    name: 'engage/events',
    prepare: (page) => openTab(page, 'Manage'),
    open: (page) => openTab(page, 'Engage'),
  },
];

const FUNCTION_SCREENS: LoadedScreen[] = [
  {
    name: 'guests/editor',
    prepare: openProfile,
    open: (page) => getButton(page, 'Edit guest').tap(),
  },
  {
    name: 'engage/eligible-guests',
    prepare: openNewCampaign,
    open: (page) => getButton(page, /1 guest qualifies/).tap(),
  },
];

/** Registers Ana, with a note and four past visits, and returns a manager. */
async function addGuestAndManager(room: Room) {
  const guestId = await room.createGuest({ privateNote: 'Prefers seat 9' });
  for (let visitIndex = 0; visitIndex < 4; visitIndex += 1) {
    await room.owner.executeCommand('checkInGuest', { venueId: room.venueId, guestId });
    await room.owner.executeCommand('checkOutGuest', { venueId: room.venueId, guestId });
  }
  return room.addStaff('manager');
}

/** Leaves every new Firestore read unanswered. The open listeners stay connected. */
async function holdFirestoreReads(page: Page) {
  await page.route(/\/Listen\/channel/, async (route) => {
    if (route.request().method() !== 'POST') await route.continue();
  });
}

async function captureLoading(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await captureScreen(page, `${name}-loading`);
}

async function captureError(page: Page, name: string) {
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, `${name}-error`);
}

async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/).last()).toBeVisible();
}

for (const { name, prepare, open } of FIRESTORE_SCREENS) {
  test(`load states of ${name}`, async ({ backend, openDevice }) => {
    const page = await openDevice(await addGuestAndManager(await createRoom(backend)));
    await prepare(page);
    await holdFirestoreReads(page);

    await open(page);
    await captureLoading(page, name);
    await captureError(page, name);
  });

  test(`${name} opened offline`, async ({ backend, openDevice }) => {
    const page = await openDevice(await addGuestAndManager(await createRoom(backend)));
    await prepare(page);
    await goOffline(page);

    await open(page);
    await captureScreen(page, `${name}-offline`);
  });
}

for (const { name, prepare, open } of FUNCTION_SCREENS) {
  test(`load states of ${name}`, async ({ backend, openDevice }) => {
    const page = await openDevice(await addGuestAndManager(await createRoom(backend)));
    await prepare(page);
    const queries = await holdRequests(page, 'executeQuery');

    await open(page);
    await captureLoading(page, name);
    await queries.abort();
    await captureError(page, name);

    const error = { status: 'PERMISSION_DENIED', message: 'denied', details: { code: 'noAccess' } };
    await page.route('**/executeQuery', (route) => route.fulfill({ status: 403, json: { error } }));
    await getButton(page, 'Retry').tap();
    await expect(page.getByRole('heading', { name: 'No access' })).toBeVisible();
    await captureScreen(page, `${name}-no-access`);
  });
}

test('load states of a profile', async ({ backend, openDevice }) => {
  const page = await openDevice(await addGuestAndManager(await createRoom(backend)));
  await openGuests(page);
  await holdFirestoreReads(page);

  await getButton(page, /^Ana Ruiz, member/).tap();
  await captureLoading(page, 'guests/profile');
  await goOffline(page);
  await captureScreen(page, 'guests/profile-offline');
});

test('load states of the count of qualifying guests', async ({ backend, openDevice }) => {
  const page = await openDevice(await addGuestAndManager(await createRoom(backend)));
  await openNewCampaign(page);
  await page.route('**/executeQuery', (route) => route.abort());

  await page.getByRole('radio', { name: '90 days' }).tap();
  await captureError(page, 'engage/count');
  await goOffline(page);
  await captureScreen(page, 'engage/count-offline');
});

test('load states of the waitlist and the lobby board', async ({ backend, openDevice }) => {
  const page = await openDevice((await createRoom(backend)).owner);
  await expect(getButton(page, /^North Room/)).toBeVisible();
  await holdFirestoreReads(page);

  await getButton(page, /^North Room/).tap();
  await openTab(page, 'Waitlist');
  await captureLoading(page, 'waitlist/list');

  await getButton(page, 'Show the lobby board').tap();
  await getButton(page, 'Show the board').tap();
  await expect(getButton(page, 'Leave the lobby board')).toBeVisible();
  await page.setViewportSize({ width: 1180, height: 820 });
  await captureLoading(page, 'waitlist/board');
});
