import type { Page } from '@playwright/test';

import { expect, getButton, test } from '../support/browser';
import { readDocuments } from '../support/documents';
import { createRoom } from '../support/room';
import { addWaitingGuest } from '../support/waitingGuests';

async function openTableDetail(page: Page, label: string) {
  await getButton(page, new RegExp(`^Table ${label},`)).tap();
  await expect(page.getByRole('heading', { name: `Table ${label}` })).toBeVisible();
}

/** Holds each device's next command until all of them have sent one, then releases them together. */
async function holdCommandsUntilAllSent(pages: Page[]) {
  const releaseFunctions: (() => void)[] = [];
  for (const page of pages) {
    await page.route('**/executeCommand', async (route) => {
      await new Promise<void>((release) => {
        releaseFunctions.push(release);
        if (releaseFunctions.length >= pages.length)
          for (const releaseRequest of releaseFunctions) releaseRequest();
      });
      await route.continue();
    });
  }
}

test('check 3: seating a new guest shows the seat as occupied and opens one check-in', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  await room.openTable();
  const page = await openDevice(await room.addStaff('supervisor'));
  await openTableDetail(page, 'T1');

  await getButton(page, 'Seat 4, open').tap();
  await page.getByLabel('Name or member number').fill('Ana Test');
  await getButton(page, 'Register a new guest').tap();
  await page.getByLabel(/^Member number/).fill('1001');
  await getButton(page, 'Register and seat').tap();

  await expect(getButton(page, 'Seat 4, Ana Test')).toBeVisible();
  const refs = backend.getVenueRefs(room.venueId);
  expect(await readDocuments(refs.guests)).toMatchObject([{ memberNo: '1001' }]);
  expect(await readDocuments(refs.attendance)).toMatchObject([{ checkOutAt: null }]);
});

test('check 4: of two simultaneous moves into one seat, one succeeds and the other sees "Seat just taken"', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  const tableId = await room.openTable();
  await room.seatNewGuest(tableId, 1, { firstName: 'Ana' });
  await room.seatNewGuest(tableId, 2, { firstName: 'Ben' });
  const pages: Page[] = [];
  for (const seatName of ['Seat 1, Ana Ruiz', 'Seat 2, Ben Ruiz']) {
    const page = await openDevice(await room.addStaff('supervisor'));
    await openTableDetail(page, 'T1');
    await getButton(page, seatName).tap();
    await getButton(page, /^Move or swap/).tap();
    await expect(page.getByRole('heading', { name: /^Move \w+ Ruiz/ })).toBeVisible();
    pages.push(page);
  }
  await holdCommandsUntilAllSent(pages);

  await Promise.all(pages.map((page) => getButton(page, 'Seat 5, open').tap()));

  const countRefusals = () =>
    Promise.all(pages.map((page) => page.getByText(/^Seat just taken/).count()));
  await expect.poll(async () => (await countRefusals()).sort()).toEqual([0, 1]);
  for (const page of pages) await expect(getButton(page, /^Seat 5, (Ana|Ben) Ruiz/)).toBeVisible();
  const { activityLog } = backend.getVenueRefs(room.venueId);
  expect(await readDocuments(activityLog.where('action', '==', 'guestMoved'))).toHaveLength(1);
});

test('check 5: closing a table with a seated guest is refused with a message', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  await room.seatNewGuest(await room.openTable(), 4);
  const page = await openDevice(await room.addStaff('supervisor'));
  await openTableDetail(page, 'T1');

  await getButton(page, 'Close table').tap();

  await expect(
    page.getByText('T1 still has 1 player. Move or unseat everyone before closing it.'),
  ).toBeVisible();
  expect(await readDocuments(backend.getVenueRefs(room.venueId).tables)).toMatchObject([
    { status: 'open' },
  ]);
});

test('check 11: offline, Floor shows the stale banner and the seat buttons are disabled', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  await room.openTable();
  await addWaitingGuest(room);
  const page = await openDevice(await room.addStaff('supervisor'));
  const seatButton = getButton(page, 'Seat Ana Ruiz at T1 seat 1');
  await expect(seatButton).toBeEnabled();

  await page.context().setOffline(true);

  await expect(page.getByText(/^Offline · stale since \d/)).toBeVisible();
  await expect(seatButton).toBeDisabled();
  await openTableDetail(page, 'T1');
  await expect(getButton(page, 'Seat 4, open')).toBeDisabled();
});

test('one tap on Floor seats the next waiting guest', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  await room.openTable();
  await addWaitingGuest(room, { firstName: 'Marcus' });
  await addWaitingGuest(room, { firstName: 'Sofia' });
  const page = await openDevice(await room.addStaff('supervisor'));

  await getButton(page, 'Seat Marcus Ruiz at T1 seat 1').tap();

  await expect(getButton(page, /^Table T1, Hold’em 1\/2, 1 of 9 seated/)).toBeVisible();
  await expect(getButton(page, 'Seat Sofia Ruiz at T1 seat 2')).toBeVisible();
});

test('three taps on Table Detail break a table', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const tableId = await room.openTable();
  await room.openTable({ maxSeats: 2 });
  for (const seatNo of [1, 2, 3]) await room.seatNewGuest(tableId, seatNo);
  const page = await openDevice(await room.addStaff('supervisor'));
  await openTableDetail(page, 'T1');

  await getButton(page, 'Table actions').tap();
  await getButton(page, /^Break table/).tap();
  await getButton(page, 'Move 3 players and close T1').tap();

  await expect(getButton(page, 'Table T1, Hold’em 1/2, Closed')).toBeVisible();
  await expect(getButton(page, /^Table T2, Hold’em 1\/2, 2 of 2 seated/)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Waiting: 1' })).toBeVisible();
});

test('a table of ten seats fits a small phone without scrolling', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  await room.openTable({ maxSeats: 10 });
  const page = await openDevice(await room.addStaff('supervisor'));
  await page.setViewportSize({ width: 320, height: 568 });

  await openTableDetail(page, 'T1');

  await expect(getButton(page, 'Seat 5, open')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('img', { name: 'No dealer' })).toBeInViewport({ ratio: 1 });
});

test('a long press on a player opens their actions', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  await room.seatNewGuest(await room.openTable(), 4);
  const page = await openDevice(await room.addStaff('supervisor'));
  await openTableDetail(page, 'T1');
  const seat = getButton(page, 'Seat 4, Ana Ruiz');
  await seat.tap({ trial: true });
  const { x = 0, y = 0, width = 0, height = 0 } = (await seat.boundingBox()) ?? {};
  const session = await page.context().newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + width / 2, y: y + height / 2 }],
  });

  await expect(getButton(page, 'Unseat')).toBeVisible();
});
