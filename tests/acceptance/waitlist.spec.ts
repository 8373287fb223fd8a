import type { Page } from '@playwright/test';

import { RemoteClient } from '../../dev/backend/RemoteClient';
import { expect, getButton, openTab, test } from '../support/browser';
import { openStaffedTable } from '../support/dealers';
import { readDocuments } from '../support/documents';
import { dragHandle } from '../support/drag';
import { createRoom, createUniqueEmail } from '../support/room';
import { fillList, readListNames } from '../support/waitlistBackend';
import { listNewGuests, requestSeat } from '../support/waitlistCommands';

async function openWaitlist(openDevice, room): Promise<Page> {
  const page = await openDevice(await room.addStaff('supervisor'));
  await openTab(page, 'Waitlist');
  return page;
}

test('check 8: a seat request raises the badge, and Accept creates a waiting entry from the player app', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  await room.openTable();
  const page = await openWaitlist(openDevice, room);
  await expect(page.getByText('Nobody is waiting')).toBeVisible();
  const playerClient = new RemoteClient();
  const player = await playerClient.createAccount({
    email: createUniqueEmail(),
    displayName: 'Robin Vale',
  });

  await requestSeat(room, player);
  await playerClient.close();

  await expect(page.getByRole('tab', { name: 'Waitlist, 1 new' })).toBeVisible();
  await getButton(page, /^1 seat request/).tap();
  await getButton(page, 'Accept Robin Vale').tap();
  await getButton(page, 'Register a new guest').tap();
  await getButton(page, 'Register and accept').tap();

  await expect(getButton(page, 'Call Robin Vale')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Waitlist', exact: true })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await readDocuments(backend.getVenueRefs(room.venueId).waitlist)).toMatchObject([
    { status: 'waiting', source: 'playerApp', game: 'holdem', stakesLabel: '1/2' },
  ]);
});

test('dragging a handle by touch reorders the list', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const [ana, , cleo] = await listNewGuests(room, ['Ana', 'Ben', 'Cleo']);
  const page = await openWaitlist(openDevice, room);
  await expect(getButton(page, 'Call Cleo Ruiz')).toBeEnabled();

  await dragHandle(
    page.getByTestId(`drag-handle-${cleo.entryId}`),
    page.getByTestId(`drag-handle-${ana.entryId}`),
  );

  await expect.poll(() => readListNames({ backend, ...room })).toEqual(['Cleo', 'Ana', 'Ben']);
  await expect(getButton(page, /^1 Cleo Ruiz/)).toBeVisible();
});

test('a known guest joins the open list in 2 taps', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  await room.openTable();
  await room.createGuest({ firstName: 'Marcus', lastName: 'Lee' });
  const page = await openWaitlist(openDevice, room);

  await getButton(page, 'Add to waitlist').tap();
  await expect(page.getByLabel('Name or member number')).toBeFocused();
  await page.keyboard.type('marc');
  await getButton(page, /^Marcus Lee, member/).tap();

  await expect(getButton(page, /^1 Marcus Lee/)).toBeVisible();
});

test('a walk-in is registered onto the open list in 3 taps', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  await room.openTable();
  const page = await openWaitlist(openDevice, room);

  await getButton(page, 'Add to waitlist').tap();
  await expect(page.getByLabel('Name or member number')).toBeFocused();
  await page.keyboard.type('Grace Park');
  await getButton(page, 'Register a new guest').tap();
  await getButton(page, 'Register and add').tap();

  await expect(getButton(page, /^1 Grace Park/)).toBeVisible();
});

test('the last name of a list of 300 can be found and called', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  await fillList(backend, room.venueId, 300);
  const page = await openWaitlist(openDevice, room);

  await page.getByLabel('Find a name on this list').fill('guest300');
  await getButton(page, 'Call Guest300 Ruiz').tap();

  await expect(getButton(page, /^300 Guest300 Ruiz.*Called/)).toBeVisible();
});

test('a long list offers another table without scrolling', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  await room.openTable();
  await fillList(backend, room.venueId, 30);

  const page = await openWaitlist(openDevice, room);

  await expect(getButton(page, 'Start this game')).toBeInViewport();
});

test.describe('the lobby board', () => {
  async function openBoard(openDevice, room) {
    const page = await openWaitlist(openDevice, room);
    await getButton(page, 'Show the lobby board').tap();
    await getButton(page, 'Show the board').tap();
    await expect(getButton(page, 'Leave the lobby board')).toBeVisible();
    return page;
  }

  test('returns after a restart', async ({ backend, openDevice }) => {
    const room = await createRoom(backend);
    await listNewGuests(room, ['Marcus Lee']);
    const page = await openBoard(openDevice, room);

    await page.reload();

    await expect(page.getByText('Marcus L.')).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(0);
  });

  test('shows no staff alert', async ({ backend, openDevice }) => {
    const room = await createRoom(backend);
    const { dealer } = await openStaffedTable(room);
    const page = await openBoard(openDevice, room);

    await dealer.executeCommand('createFloorRequest', { venueId: room.venueId, type: 'callFloor' });
    // Snapshots arrive in order, so the request has reached the board once this guest shows.
    await listNewGuests(room, ['Marcus Lee']);

    await expect(page.getByText('Marcus L.')).toBeVisible();
    expect(await page.getByTestId('toast').count()).toBe(0);
  });

  test('pages by itself through a long list, under its head', async ({ backend, openDevice }) => {
    const room = await createRoom(backend);
    await fillList(backend, room.venueId, 24);
    const page = await openBoard(openDevice, room);

    await expect(page.getByText('Guest24 R.')).toBeVisible();
    await expect(page.getByText('Guest24 R.')).toBeHidden();
    await expect(page.getByText('Guest1 R.')).toBeVisible();
  });
});
