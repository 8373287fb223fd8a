import { readFile } from 'node:fs/promises';

import { addCalendarDays, getBusinessDate, getZonedTime } from '@floorcall/domain/time/calendar';
import { MINUTE_MS } from '@floorcall/domain/time/types';

import { expect, getButton, openTab, test } from '../support/browser';
import { createRoom } from '../support/room';

test('check 12: a range with no data shows the empty message and no chart errors', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  await room.seatNewGuest(await room.openTable(), 1);
  const page = await openDevice(await room.addStaff('manager'));
  await openTab(page, 'Manage');
  await expect(page.getByRole('img', { name: /^Daily attendance: 1 check-in/ })).toBeVisible();

  await page.getByRole('radio', { name: 'Custom' }).tap();
  await getButton(page, /^First day/).tap();
  await page.getByLabel('First day picker').fill('2024-03-01');
  await getButton(page, /^Last day/).tap();
  await page.getByLabel('Last day picker').fill('2024-03-31');

  // The `openDevice` fixture fails the test on any console warning or error.
  await expect(page.getByText('No activity in this range')).toBeVisible();
  await expect(page.getByRole('img', { name: /attendance/ })).toHaveCount(0);
});

test('a manager steps back from Today to last night’s figures and register', async ({
  backend,
  openDevice,
}) => {
  const timeZone = 'America/New_York';
  const yesterday = addCalendarDays(getBusinessDate(Date.now(), timeZone), -1);
  backend.setTime(getZonedTime(yesterday, timeZone, 20, 30));
  const room = await createRoom(backend, { timeZone });
  const input = { venueId: room.venueId, guestId: await room.createGuest() };
  await room.owner.executeCommand('checkInGuest', input);
  await room.owner.executeCommand('checkOutGuest', input);
  backend.setTime(null);
  const page = await openDevice(await room.addStaff('manager'));
  await openTab(page, 'Manage');

  await page.getByRole('radio', { name: 'Today' }).tap();
  await getButton(page, 'Previous day').tap();

  await expect(page.getByRole('img', { name: /^Attendance by hour: 1 check-in/ })).toBeVisible();
  await getButton(page, /^Attendance register/).tap();
  await expect(getButton(page, /^Ana Ruiz, 8:30 PM/)).toBeVisible();
});

test('today’s register shows a new check-in within a minute', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const guestId = await room.createGuest();
  const page = await openDevice(await room.addStaff('manager'));
  await openTab(page, 'Manage');
  await expect(page.getByText('No activity in this range')).toBeVisible();
  await page.clock.install();
  await getButton(page, /^Attendance register/).tap();
  await expect(page.getByText('No check-ins on this day')).toBeVisible();

  await room.owner.executeCommand('checkInGuest', { venueId: room.venueId, guestId });
  await page.clock.fastForward(MINUTE_MS);

  await expect(getButton(page, /^Ana Ruiz, Since/)).toBeVisible();
});

test('figures that could not be refreshed are marked as out of date', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  await room.seatNewGuest(await room.openTable(), 1);
  const page = await openDevice(await room.addStaff('manager'));
  await openTab(page, 'Manage');
  await expect(page.getByText('Daily attendance')).toBeVisible();
  await openTab(page, 'Floor');
  await page.route('**/executeQuery', (route) => route.abort());

  await openTab(page, 'Manage');

  await expect(page.getByText('This may be out of date')).toBeVisible();
  await expect(page.getByText('Daily attendance')).toBeVisible();
});

test('touching a bar shows its day', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  await room.seatNewGuest(await room.openTable(), 1);
  const page = await openDevice(await room.addStaff('manager'));
  await openTab(page, 'Manage');

  await page.getByRole('img', { name: /^Daily attendance/ }).tap({ position: { x: 40, y: 80 } });

  await expect(page.getByText(/ · 0 check-ins · 0 guests$/)).toBeVisible();
});

test('the exported register keeps accents, and a formula as text', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  await room.seatNewGuest(await room.openTable(), 1, { firstName: '=SUM(A1)', lastName: 'Marín' });
  const page = await openDevice(await room.addStaff('manager'));
  await openTab(page, 'Manage');
  await getButton(page, 'Export').tap();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export attendance register').tap(),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\uFEFFGuest,.*\r\n'=SUM\(A1\) Marín,/,
  );
});
