import { MINUTE_MS } from '@floorcall/domain/time/types';
import type { Page } from '@playwright/test';

import { expect, getButton, openTab, test } from '../support/browser';
import { addDealerOnDuty, assignDealer, createStaffedRotation } from '../support/dealers';
import { createRoom } from '../support/room';
import { captureScreen } from '../support/screenshots';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villalobos';

/** Opens a sheet with `buttonName`, captures it and closes it. */
async function captureSheet(page: Page, buttonName: string | RegExp, name: string) {
  await getButton(page, buttonName).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, name);
  await getButton(page, 'Close').tap();
}

test('dealers view and its sheets', async ({ evening, openDevice }) => {
  const page = await openDevice(evening.accounts.manager);
  await getButton(page, /North Room/).tap();
  await openTab(page, 'Dealers');
  await expect(page.getByText('Dana Wolfe')).toBeVisible();
  await captureScreen(page, 'dealers/dealers', { isMainScreen: true });
  await captureSheet(page, 'Push now, Rotation A', 'dealers/push');
  await captureSheet(page, 'Assign a dealer to T6', 'dealers/assign-dealer');

  await getButton(page, /Dana Wolfe/).tap();
  await captureScreen(page, 'dealers/dealer-actions');
  await getButton(page, /Move to another table/).tap();
  await captureScreen(page, 'dealers/assign-table');
  await getButton(page.getByRole('dialog'), /^T6/).tap();
  await expect(getButton(page, 'Move to T6')).toBeVisible();
  await captureScreen(page, 'dealers/confirm-reassignment');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Close').tap();

  await getButton(page, /^Edit Rotation A/).tap();
  await expect(getButton(page, 'Move T1 down')).toBeVisible();
  await captureScreen(page, 'dealers/rotation-editor', { isMainScreen: true });
  await getButton(page, 'Back').tap();
  await getButton(page, 'New rotation').tap();
  await getButton(page, 'Save rotation').tap();
  await expect(page.getByText(/^Add at least two tables/)).toBeVisible();
  await captureScreen(page, 'dealers/rotation-editor-empty');
});

test('empty, overdue and offline dealers view', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const { venueId } = room;
  const page = await openDevice(await room.addStaff('supervisor'));
  await openTab(page, 'Dealers');
  await expect(page.getByText('No dealers on duty')).toBeVisible();
  await captureScreen(page, 'dealers/dealers-empty');

  backend.setTime(Date.now() - 37 * MINUTE_MS);
  const { ivan, secondTableId } = await createStaffedRotation(room);
  backend.setTime(null);
  await ivan.executeCommand('endShift', { venueId });
  await room.owner.executeCommand('closeTable', { venueId, tableId: secondTableId });
  await addDealerOnDuty(room, { displayName: LONG_NAME });
  await addDealerOnDuty(room, { displayName: '山田 太郎', tableId: await room.openTable() });
  await room.openTable({ label: 'High Limit 1' });
  await expect(getButton(page, 'Assign a dealer to High Limit 1')).toBeVisible();
  await expect(getButton(page, /^Edit Rotation A. Overdue/)).toBeVisible();
  await captureScreen(page, 'dealers/dealers-gaps', { isMainScreen: true });
  await captureSheet(page, 'Push now, Rotation A', 'dealers/push-with-gap');
  await captureSheet(page, 'Fill the break', 'dealers/fill-break');

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await captureScreen(page, 'dealers/dealers-offline');
});

test('dealer home at a table', async ({ evening, openDevice }) => {
  const page = await openDevice(evening.accounts.dealer);
  await expect(page.getByText('You', { exact: true })).toBeVisible();
  await captureScreen(page, 'dealers/home', { isMainScreen: true });
  await captureSheet(page, 'Player change', 'dealers/home-player-change');

  await page.getByRole('switch', { name: 'On duty' }).tap();
  await expect(getButton(page, 'Clock off')).toBeVisible();
  await captureScreen(page, 'dealers/home-clock-off');
});

test('dealer home on a rotation’s break', async ({ backend, openDevice }) => {
  const { ivan } = await createStaffedRotation(await createRoom(backend));
  const page = await openDevice(ivan);
  await expect(page.getByText('Next: T1')).toBeVisible();
  await captureScreen(page, 'dealers/home-rotation-break');
});

test('dealer home in its other states', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const { venueId, owner } = room;
  const otherVenueId = await room.createVenue();
  const dealer = await room.addStaff('dealer', { venueIds: [venueId, otherVenueId] });
  const page = await openDevice(dealer);
  await expect(page.getByText('You are off duty')).toBeVisible();
  await captureScreen(page, 'dealers/home-off-duty');

  await dealer.executeCommand('startShift', { venueId: otherVenueId });
  await expect(page.getByText('You’re on duty at Riverside')).toBeVisible();
  await captureScreen(page, 'dealers/home-other-venue');

  await dealer.executeCommand('endShift', { venueId: otherVenueId });
  await dealer.executeCommand('startShift', { venueId });
  await expect(page.getByText('Waiting for assignment')).toBeVisible();
  await captureScreen(page, 'dealers/home-waiting');

  await owner.executeCommand('startDealerBreak', { venueId, dealerUserId: dealer.userId });
  await expect(page.getByText('On break', { exact: true })).toBeVisible();
  await captureScreen(page, 'dealers/home-break');

  const tableId = await room.openTable({ maxSeats: 10 });
  await room.seatNewGuest(tableId, 3, { firstName: 'Maximiliana-Josephine' });
  await room.seatNewGuest(tableId, 8, { firstName: 'Дмитрий' });
  backend.setTime(Date.now() - 33 * MINUTE_MS);
  await assignDealer(room, dealer, tableId);
  backend.setTime(null);
  const request = await dealer.executeCommand('createFloorRequest', { venueId, type: 'chips' });
  await owner.executeCommand('acknowledgeFloorRequest', { venueId, ...request });
  await dealer.executeCommand('createFloorRequest', { venueId, type: 'callFloor' });
  await expect(getButton(page, 'Withdraw Call floor')).toBeVisible();
  await captureScreen(page, 'dealers/home-requests', { isMainScreen: true });
  await page.setViewportSize({ width: 320, height: 568 });
  await captureSheet(page, 'Requests · 2', 'dealers/home-requests-sheet');
  await page.setViewportSize({ width: 390, height: 844 });

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await captureScreen(page, 'dealers/home-offline');
});
