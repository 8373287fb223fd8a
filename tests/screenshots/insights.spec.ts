import { addCalendarDays, getBusinessDate } from '@floorcall/domain/time/calendar';
import { DAY_MS } from '@floorcall/domain/time/types';
import type { Page } from '@playwright/test';

import { writeHistory } from '../../dev/seed/writeHistory';
import { expect, getButton, openTab, test } from '../support/browser';
import { createRoom } from '../support/room';
import { captureScreen } from '../support/screenshots';

async function openNorthRoomInsights(page: Page) {
  await getButton(page, /^North Room/).tap();
  await openTab(page, 'Manage');
  await expect(page.getByText('Daily attendance')).toBeVisible();
}

async function scrollToText(page: Page, text: string) {
  await page.getByText(text, { exact: true }).evaluate((element) => {
    element.style.scrollMarginTop = '16px';
    element.scrollIntoView({ block: 'start' });
  });
  await resetPageScroll(page);
}

/** The hidden toast makes a browser's page taller than the screen, so a script can scroll it. */
async function resetPageScroll(page: Page) {
  await page.evaluate(() => document.getElementById('root').scrollIntoView());
}

async function chooseDate(page: Page, label: string, date: string) {
  const field = getButton(page, new RegExp(`^${label},`));
  await field.tap();
  await page.getByLabel(`${label} picker`).fill(date);
  await field.tap();
}

async function chooseFilter(page: Page, label: string, screenshotName: string, option: string) {
  await page.getByRole('checkbox', { name: label, exact: true }).tap();
  const optionControl = page.getByRole('dialog').getByRole('radio', { name: option, exact: true });
  await expect(optionControl).toBeVisible();
  await captureScreen(page, screenshotName);
  await optionControl.tap();
}

test('insights of a venue', async ({ evening, openDevice }) => {
  const page = await openDevice(evening.accounts.manager);
  await openNorthRoomInsights(page);
  await expect(page.getByText('Who did what')).toBeHidden();
  await captureScreen(page, 'insights/insights', { isMainScreen: true });
  await scrollToText(page, 'Guests and games');
  await captureScreen(page, 'insights/guests', { isMainScreen: true });
  await scrollToText(page, 'Table performance');
  await captureScreen(page, 'insights/tables', { isMainScreen: true });
  await scrollToText(page, 'Staff');
  await captureScreen(page, 'insights/staff', { isMainScreen: true });

  await scrollToText(page, 'Dealer hours');
  await captureScreen(page, 'insights/dealers', { isMainScreen: true });

  await page.getByRole('radio', { name: '30 days' }).tap();
  await expect(page.getByText('Daily attendance')).toBeVisible();
  await scrollToText(page, 'Average occupancy');
  await captureScreen(page, 'insights/thirty-days');
  await page.getByRole('radio', { name: 'Today' }).tap();
  await expect(page.getByText('Attendance by hour')).toBeVisible();
  await captureScreen(page, 'insights/today');
  await getButton(page, 'Previous day').tap();
  await expect(page.getByText('Attendance by hour')).toBeVisible();
  await captureScreen(page, 'insights/yesterday', { isMainScreen: true });

  await getButton(page, 'Export').tap();
  await expect(getButton(page, 'Export dealer hours')).toBeVisible();
  await captureScreen(page, 'insights/export');
});

test('figures that could not be refreshed', async ({ evening, openDevice }) => {
  const page = await openDevice(evening.accounts.manager);
  await openNorthRoomInsights(page);
  await openTab(page, 'Floor');
  await page.route('**/executeQuery', (route) => route.abort());
  await openTab(page, 'Manage');
  await expect(page.getByText('This may be out of date')).toBeVisible();
  await captureScreen(page, 'insights/out-of-date');
});

test('all venues', async ({ evening, openDevice }) => {
  const page = await openDevice(evening.accounts.owner);
  await getButton(page, /^Compare venues/).tap();
  await expect(page.getByText('Side by side')).toBeVisible();
  await captureScreen(page, 'insights/all-venues', { isMainScreen: true });
});

test('venues with long names, before and after their first game', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend, { name: 'The Grand Harborside Poker Room & Lounge' });
  await room.createVenue({ name: '銀座ポーカールーム' });
  const page = await openDevice(room.owner);
  await getButton(page, /^Compare venues/).tap();
  await expect(page.getByText('No activity in this range')).toBeVisible();
  await captureScreen(page, 'insights/all-venues-empty');

  await room.seatNewGuest(await room.openTable(), 1);
  await page.getByRole('radio', { name: '30 days' }).tap();
  await expect(page.getByText('Side by side')).toBeVisible();
  await captureScreen(page, 'insights/all-venues-long-names', { isMainScreen: true });
});

test('attendance register', async ({ evening, openDevice }) => {
  const page = await openDevice(evening.accounts.manager);
  await openNorthRoomInsights(page);
  await getButton(page, /^Attendance register/).tap();
  await getButton(page, 'Previous day').tap();
  await expect(getButton(page, /, Voided$/)).toBeVisible();
  await captureScreen(page, 'insights/register', { isMainScreen: true });

  await getButton(page, /, Voided$/).tap();
  await expect(page.getByText(/^Voided by/)).toBeVisible();
  await captureScreen(page, 'insights/record-voided');
  await getButton(page, 'Close').tap();

  await page.getByRole('radio', { name: /^Amended/ }).tap();
  await getButton(page, /, Corrected$/).tap();
  await expect(getButton(page, 'Void record')).toBeEnabled();
  await captureScreen(page, 'insights/record');
  await getButton(page, 'Void record').tap();
  await page.getByLabel('Reason').fill('Checked in the wrong guest');
  await captureScreen(page, 'insights/void');
  await getButton(page, 'Close').tap();

  await getButton(page, /, Corrected$/).tap();
  await getButton(page, 'Correct times').tap();
  await chooseDate(page, 'Check-out date', '2024-03-01');
  await page.getByLabel('Reason').fill('Left without checking out');
  await getButton(page, 'Save correction').tap();
  await expect(page.getByText(/^The check-out is before/)).toBeVisible();
  await resetPageScroll(page);
  await captureScreen(page, 'insights/correct', { isMainScreen: true });
});

test('a record that the cutoff closed', async ({ backend, openDevice }) => {
  backend.advanceTime(-DAY_MS);
  const room = await createRoom(backend);
  const guestId = await room.createGuest();
  await room.owner.executeCommand('checkInGuest', { venueId: room.venueId, guestId });
  backend.setTime(null);
  // A command on the guest applies the cutoff that has passed.
  await room.owner.executeCommand('checkInGuest', { venueId: room.venueId, guestId });
  const page = await openDevice(await room.addStaff('manager'));
  await openTab(page, 'Manage');
  await getButton(page, /^Attendance register/).tap();
  await getButton(page, 'Previous day').tap();

  await getButton(page, /, Flagged$/).tap();
  await expect(page.getByText('Closed at the cutoff')).toBeVisible();
  await captureScreen(page, 'insights/record-flagged');
});

test('activity log', async ({ evening, openDevice }) => {
  const page = await openDevice(evening.accounts.manager);
  await openNorthRoomInsights(page);
  await getButton(page, /^Activity log/).tap();
  await expect(page.getByText(/ today · /).first()).toBeVisible();
  await captureScreen(page, 'insights/log', { isMainScreen: true });

  await getButton(page, 'Export the log').tap();
  await expect(getButton(page, 'Last 30 days')).toBeVisible();
  await captureScreen(page, 'insights/log-export');
  await getButton(page, 'Close').tap();

  await page.getByRole('checkbox', { name: 'Day', exact: true }).tap();
  await expect(page.getByText(/ today · /).first()).toBeVisible();
  await captureScreen(page, 'insights/log-day', { isMainScreen: true });

  await page.getByRole('checkbox', { name: 'Guest', exact: true }).tap();
  await expect(page.getByText(/^Find a guest to see/)).toBeVisible();
  await captureScreen(page, 'insights/log-filter-guest-empty');
  await page.getByRole('dialog').getByLabel('Name or member number').fill('mar');
  await expect(getButton(page.getByRole('dialog'), /^Marcus/).first()).toBeVisible();
  await captureScreen(page, 'insights/log-filter-guest');
  await getButton(page, 'Close').tap();

  await chooseFilter(page, 'Table', 'insights/log-filter-table', 'T4');
  await chooseFilter(page, 'Staff', 'insights/log-filter-staff', 'Dana Wolfe');
  await chooseFilter(page, 'Kind', 'insights/log-filter-kind', 'Seating');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await captureScreen(page, 'insights/log-empty');
});

test('a year, and a range that is too long', async ({ backend, openDevice }) => {
  const now = Date.now();
  backend.setTime(now - 400 * DAY_MS);
  const room = await createRoom(backend);
  backend.setTime(null);
  const tables = ['T1', 'T2', 'T3'].map((label) => ({
    tableId: label,
    tableLabel: label,
    game: 'holdem' as const,
    stakesLabel: '1/2',
    maxSeats: 9,
  }));
  const guestIds = Array.from({ length: 100 }, (_value, index) => `guest${index}`);
  const venue = {
    venueId: room.venueId,
    attendanceLevel: 30,
    guestIds,
    tables,
    dealerUserIds: [],
    recordedBy: room.owner.userId,
  };
  await writeHistory(backend, venue, now, { isStatsOnly: true });
  const today = getBusinessDate(now, 'America/New_York');
  const page = await openDevice(await room.addStaff('manager'));
  await openTab(page, 'Manage');
  await page.getByRole('radio', { name: 'Custom' }).tap();

  await chooseDate(page, 'First day', addCalendarDays(today, -365));
  await expect(page.getByText('Weekly attendance')).toBeVisible();
  await captureScreen(page, 'insights/year');

  await chooseDate(page, 'First day', addCalendarDays(today, -366));
  await expect(page.getByText('That’s 367 days. Choose 366 days or fewer.')).toBeVisible();
  await captureScreen(page, 'insights/range-too-long');
});

test('empty states and long names', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const page = await openDevice(await room.addStaff('manager'));
  await openTab(page, 'Manage');
  await expect(page.getByText('No activity in this range')).toBeVisible();
  await captureScreen(page, 'insights/empty');

  await getButton(page, /^Attendance register/).tap();
  await expect(page.getByText('No check-ins on this day')).toBeVisible();
  await captureScreen(page, 'insights/register-empty');
  await getButton(page, 'Back').tap();

  const tableId = await room.openTable({ label: 'High Stakes1' });
  await page.getByRole('radio', { name: 'Today' }).tap();
  await expect(page.getByText('Attendance by hour')).toBeVisible();
  await captureScreen(page, 'insights/all-zeros');

  await room.seatNewGuest(tableId, 1, {
    firstName: 'Maximiliana-Alexandrina',
    lastName: 'Featherstonehaugh',
  });
  await room.seatNewGuest(tableId, 2, { firstName: '美咲', lastName: '佐藤' });
  await getButton(page, /^Attendance register/).tap();
  await expect(getButton(page, /^Maximiliana/)).toBeVisible();
  await captureScreen(page, 'insights/register-long-names');
  await page.getByLabel('Name or member number').fill('Zed');
  await expect(page.getByText('No record matches')).toBeVisible();
  await captureScreen(page, 'insights/register-no-matches');
});
