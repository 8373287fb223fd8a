import { DAY_MS, HOUR_MS } from '@floorcall/domain/time/types';
import type { Page } from '@playwright/test';

import { expect, getButton, openTab, test } from '../support/browser';
import { createLinkedPlayer } from '../support/engage';
import { createRoom } from '../support/room';
import { captureScreen } from '../support/screenshots';

const LONG_NAME = { firstName: 'Maximiliana Alexandrina', lastName: 'Featherstonehaugh' };

function searchGuests(page: Page, query: string) {
  return page.getByLabel('Name or member number').fill(query);
}

test('guest list and search', async ({ evening, openDevice }) => {
  const page = await openDevice(evening.accounts.manager);
  await getButton(page, /^North Room/)
    .first()
    .tap();
  await openTab(page, 'Guests');
  await expect(getButton(page, /^Amara /).first()).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Flagged · 2' })).toBeVisible();
  await captureScreen(page, 'guests/all');

  await searchGuests(page, 'marl');
  await expect(getButton(page, /^Victor Marlowe/)).toBeVisible();
  await searchGuests(page, 'mar');
  await expect(getButton(page, /^Marcus Lee, member/)).toBeVisible();
  await captureScreen(page, 'guests/search', { isMainScreen: true });

  await searchGuests(page, 'quentin blake');
  await expect(page.getByText('No guest found')).toBeVisible();
  await captureScreen(page, 'guests/no-match');

  await searchGuests(page, 'mar');
  await page.context().setOffline(true);
  await expect(page.getByText(/stale since/i).last()).toBeVisible();
  await captureScreen(page, 'guests/offline');
});

test('empty list and editor', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const page = await openDevice(await room.addStaff('supervisor'));
  await openTab(page, 'Guests');
  await expect(page.getByText('No guests yet')).toBeVisible();
  await captureScreen(page, 'guests/empty');

  await room.createGuest({ firstName: 'Иван', lastName: 'Петров' });
  await getButton(page, 'Add guest').tap();
  await expect(getButton(page, 'Save guest')).toBeVisible();
  await captureScreen(page, 'guests/editor', { isMainScreen: true });

  await page.getByLabel('First name').fill('Иван');
  await page.getByLabel('Last name').fill('Петров');
  await page.getByLabel('Phone', { exact: true }).fill('555');
  await getButton(page, /^Birth date/).tap();
  await page.getByLabel('Birth date picker').fill('2020-04-27');
  await getButton(page, 'Save guest').tap();
  await expect(page.getByText('Possible duplicate')).toBeVisible();
  await expect(page.getByText(/Check the birth date/)).toBeVisible();
  await captureScreen(page, 'guests/editor-errors');
});

test('profile, visits and restriction', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const guestId = await room.createGuest({
    ...LONG_NAME,
    phone: '(415) 555-0142',
    birthDate: '1984-06-12',
    privateNote: 'Prefers seat 1 or 9, away from the air vent.',
  });
  const input = { venueId: room.venueId, guestId };
  for (const dayCount of [40, 21, 9, 4]) {
    backend.setTime(Date.now() - dayCount * DAY_MS);
    await room.owner.executeCommand('checkInGuest', input);
    backend.advanceTime((dayCount * HOUR_MS) / 5);
    await room.owner.executeCommand('checkOutGuest', input);
  }
  backend.setTime(null);
  await room.owner.executeCommand('seatGuest', {
    ...input,
    tableId: await room.openTable(),
    seatNo: 3,
  });
  const page = await openDevice(await room.addStaff('manager'));
  await openTab(page, 'Guests');
  await getButton(page, /^Check out Maximiliana/).tap();
  await expect(page.getByText('This frees T1 seat 3.')).toBeVisible();
  await captureScreen(page, 'guests/check-out');

  await getButton(page, 'Cancel').tap();
  await getButton(page, /^Maximiliana/).tap();
  await expect(page.getByText(/^Prefers seat/)).toBeVisible();
  await captureScreen(page, 'guests/profile', { isMainScreen: true });

  await getButton(page, 'All visits').tap();
  await expect(page.getByText('Here now').last()).toBeVisible();
  await captureScreen(page, 'guests/visits');

  await getButton(page, 'Back').tap();
  await getButton(page, /^Erase personal data/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'guests/profile-end');

  await getButton(page, /^Bar or self-exclude/).tap();
  await expect(getButton(page, 'Restrict guest')).toBeVisible();
  await captureScreen(page, 'guests/restriction');

  await page.getByRole('tab', { name: 'Until a date' }).tap();
  await captureScreen(page, 'guests/restriction-with-end');

  await getButton(page, 'Restrict guest').tap();
  await page.getByText(/^Barred through/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'guests/profile-barred');

  await getButton(page, /^Lift the restriction/).tap();
  await expect(getButton(page, 'Lift restriction')).toBeVisible();
  await captureScreen(page, 'guests/lift-confirm');
});

test('a guest who uses the player app, then is erased', async ({ backend, openDevice }) => {
  const room = { ...(await createRoom(backend)), backend };
  const guestId = await room.createGuest({ firstName: '恵子', lastName: '田中' });
  await createLinkedPlayer(room, guestId);
  const page = await openDevice(await room.addStaff('supervisor'));
  await openTab(page, 'Guests');
  await page.getByRole('radio', { name: /^In the room/ }).tap();
  await expect(page.getByText('Nobody is checked in')).toBeVisible();
  await captureScreen(page, 'guests/room-empty');

  await page.getByRole('radio', { name: 'All' }).tap();
  await getButton(page, /^恵子 田中, member/).tap();
  await expect(page.getByText(/^Visits appear here/)).toBeVisible();
  await captureScreen(page, 'guests/profile-linked');

  await getButton(page, 'Unlink').tap();
  await expect(getButton(page, 'Unlink account')).toBeVisible();
  await captureScreen(page, 'guests/unlink-confirm');
  await getButton(page, 'Cancel').tap();

  const input = { venueId: room.venueId, guestId };
  await room.owner.executeCommand('checkInGuest', input);
  await room.owner.executeCommand('checkOutGuest', input);
  await room.owner.executeCommand('eraseGuest', input);
  await expect(page.getByText('This record is gone')).toBeVisible();
  await captureScreen(page, 'guests/erased');
});

test('cutoff review', async ({ backend, openDevice }) => {
  backend.setTime(Date.now() - DAY_MS);
  const room = await createRoom(backend);
  const tableId = await room.openTable();
  await room.seatNewGuest(tableId, 2, { firstName: 'Marcus', lastName: 'Lee' });
  await room.seatNewGuest(tableId, 5, { firstName: '恵子', lastName: '田中' });
  await room.seatNewGuest(tableId, 8, LONG_NAME);
  backend.setTime(null);
  await backend.runJobs();
  const page = await openDevice(await room.addStaff('supervisor'));
  await openTab(page, 'Guests');
  await page.getByRole('radio', { name: 'Flagged · 3' }).tap();
  await expect(getButton(page, 'All gone')).toBeVisible();
  await captureScreen(page, 'guests/flagged', { isMainScreen: true });

  await getButton(page, 'Marcus Lee is gone').tap();
  await captureScreen(page, 'guests/gone-confirm');
  await getButton(page, 'Mark as gone').tap();
  await expect(page.getByRole('radio', { name: 'Flagged · 2' })).toBeVisible();
  await getButton(page, 'All still here').tap();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await captureScreen(page, 'guests/flagged-empty');
});
