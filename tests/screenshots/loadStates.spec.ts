import type { Page, Route } from '@playwright/test';

import { expect, getButton, openTab, signIn, test } from '../support/browser';
import { createRoom } from '../support/room';
import { captureScreen } from '../support/screenshots';

const QUERY_URL = '**/executeQuery';

interface FetchingScreen {
  name: string;
  /** Starts on Venue Summaries, and ends on the screen from which this one opens. */
  openParent?: (page: Page) => Promise<void>;
  openScreen: (page: Page) => Promise<void>;
  /** The control that opens it is disabled offline. */
  isOnlineOnly?: boolean;
}

async function openVenue(page: Page) {
  await getButton(page, /^North Room/).tap();
  await expect(getButton(page, /^Table T1/)).toBeVisible();
}

async function openInsights(page: Page) {
  await openVenue(page);
  await openTab(page, 'Manage');
  await expect(page.getByText('Daily attendance')).toBeVisible();
}

async function openSetting(page: Page, name: RegExp) {
  await getButton(page, 'Settings').tap();
  await getButton(page, name).tap();
}

const FETCHING_SCREENS: FetchingScreen[] = [
  { name: 'compare-venues', openScreen: (page) => getButton(page, /^Compare venues/).tap() },
  { name: 'privacy', openScreen: (page) => openSetting(page, /^Privacy request/) },
  { name: 'privacy-inbox', openScreen: (page) => openSetting(page, /^Privacy inbox/) },
  { name: 'delete-account', openScreen: (page) => openSetting(page, /^Delete account/) },
  {
    name: 'privacy-form',
    openParent: (page) => openSetting(page, /^Privacy request/),
    openScreen: (page) => getButton(page, /^Write a request/).tap(),
    isOnlineOnly: true,
  },
  { name: 'insights', openParent: openVenue, openScreen: (page) => openTab(page, 'Manage') },
  { name: 'team', openParent: openInsights, openScreen: (page) => openTab(page, 'Team') },
  {
    name: 'register',
    openParent: openInsights,
    openScreen: (page) => getButton(page, /^Attendance register/).tap(),
  },
  {
    name: 'log',
    openParent: openInsights,
    openScreen: (page) => getButton(page, /^Activity log/).tap(),
  },
  {
    name: 'log-filter-staff',
    async openParent(page) {
      await openInsights(page);
      await getButton(page, /^Activity log/).tap();
      await expect(page.getByText('Alex registered Ana Ruiz')).toBeVisible();
    },
    openScreen: (page) => page.getByRole('checkbox', { name: 'Staff' }).tap(),
  },
];

function refuseAccess(route: Route) {
  const error = { status: 'PERMISSION_DENIED', message: 'denied', details: { code: 'noAccess' } };
  return route.fulfill({ status: 403, json: { error } });
}

async function disconnectDevice(page: Page) {
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/).last()).toBeVisible();
}

for (const { name, openParent, openScreen, isOnlineOnly } of FETCHING_SCREENS) {
  test(`load states of ${name}`, async ({ backend, openDevice }) => {
    const room = await createRoom(backend);
    await room.createVenue();
    await room.seatNewGuest(await room.openTable(), 1);
    const page = await openDevice(room.owner);
    await expect(page.getByText('Playing now')).toBeVisible();
    await openParent?.(page);
    const heldRoutes: Route[] = [];
    await page.route(QUERY_URL, (route) => void heldRoutes.push(route));

    if (isOnlineOnly) {
      await openScreen(page);
    } else {
      await disconnectDevice(page);
      await openScreen(page);
      await expect(page.getByRole('heading', { name: 'Not available offline' })).toBeVisible();
      await captureScreen(page, `states/${name}-offline`);
      await page.context().setOffline(false);
    }
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page, `states/${name}-loading`);

    await Promise.all(heldRoutes.map((route) => route.abort()));
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureScreen(page, `states/${name}-error`);

    await page.route(QUERY_URL, refuseAccess);
    await getButton(page, 'Retry').tap();
    await expect(page.getByRole('heading', { name: 'No access' })).toBeVisible();
    await captureScreen(page, `states/${name}-no-access`);
  });
}

// Uses `page`, since `openDevice` fails a test on the console error that React logs here.
test('the recovery screen', async ({ backend, page }) => {
  const room = await createRoom(backend);
  await page.goto('/');
  await signIn(page, room.owner);
  await expect(page.getByText('Playing now')).toBeVisible();
  const venueRef = backend.rootRefs.venues.doc(room.venueId);

  await venueRef.update({ timeZone: 'Invalid/Zone' });
  await expect(page.getByText('Floorcall hit a problem')).toBeVisible();
  await venueRef.update({ timeZone: 'America/New_York' });

  await captureScreen(page, 'states/recovery');
});
