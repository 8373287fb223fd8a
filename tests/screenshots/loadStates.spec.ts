import type { Locator, Page, Route } from '@playwright/test';

import { expect, getButton, openTab, signIn, test } from '../support/browser';
import { createRoom } from '../support/room';
import { captureScreen } from '../support/screenshots';

const QUERY_URL = '**/executeQuery';

function refuseAccess(route: Route) {
  const error = { status: 'PERMISSION_DENIED', message: 'denied', details: { code: 'noAccess' } };
  return route.fulfill({ status: 403, json: { error } });
}

/** Opens a screen with `control`, captures its loading, error and no-access states, and goes back. */
async function captureLoadStates(page: Page, control: Locator, name: string) {
  await expect(control).toBeEnabled();
  const heldRoutes: Route[] = [];
  await page.route(QUERY_URL, (route) => void heldRoutes.push(route));
  await control.tap();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, `states/${name}-loading`);

  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, `states/${name}-error`);

  await page.route(QUERY_URL, refuseAccess);
  await getButton(page, 'Retry').tap();
  await expect(page.getByRole('heading', { name: 'No access' })).toBeVisible();
  await captureScreen(page, `states/${name}-no-access`);

  await page.unrouteAll();
  await getButton(page, 'Back').tap();
}

test('screens of an organization', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  await room.createVenue();
  const page = await openDevice(room.owner);
  await captureLoadStates(page, getButton(page, /Compare venues/), 'compare-venues');

  await getButton(page, 'Settings').tap();
  await captureLoadStates(page, getButton(page, 'Privacy request'), 'privacy');
});

test('screens of a venue', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  await room.seatNewGuest(await room.openTable(), 1);
  const page = await openDevice(await room.addStaff('manager'));
  await openTab(page, 'Manage');
  await captureLoadStates(page, getButton(page, /Attendance register/), 'register');
  await captureLoadStates(page, getButton(page, /Activity log/), 'log');

  await openTab(page, 'Engage');
  await page.getByRole('radio', { name: 'Campaigns' }).tap();
  await getButton(page, 'Create a campaign').tap();
  await getButton(page, 'Decrease Visits, at least').tap();
  await getButton(page, 'Decrease Visits, at least').tap();
  await captureLoadStates(page, getButton(page, /1 guest qualifies/), 'eligible-guests');
});

test('Engage before its first load, offline', async ({ backend, openDevice }) => {
  const page = await openDevice(await (await createRoom(backend)).addStaff('manager'));
  await openTab(page, 'Manage');
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/).last()).toBeVisible();

  await openTab(page, 'Engage');
  await expect(page.getByRole('heading', { name: 'Not available offline' })).toBeVisible();
  await captureScreen(page, 'states/engage-offline');
});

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
