import type { Page } from '@playwright/test';

import { expect, getButton, openTab, test } from '../support/browser';
import { addDealerOnDuty } from '../support/dealers';
import { readDocuments } from '../support/documents';
import { tapButtons } from '../support/floorPages';
import { createRoom, type Room } from '../support/room';
import { listNewGuests } from '../support/waitlistCommands';

/** With the walk-in, one more than a page of the list. */
const LISTED_NAMES = Array.from({ length: 25 }, (_value, index) => `Guest${index + 1}`);

async function openFirstTable(page: Page) {
  await tapButtons(page, 'Open a table');
  await page.getByLabel('Stakes').fill('$1/$2');
  await tapButtons(page, 'Open table');
  await expect(getButton(page, /^Table T1, Hold’em 1\/2, 0 of 9/)).toBeVisible();
}

async function workLongList(page: Page, room: Room) {
  await openTab(page, 'Waitlist');
  await tapButtons(page, 'Add to waitlist');
  await page.getByLabel('Name or member number').fill('Grace Park');
  await tapButtons(page, 'Register a new guest', 'Register and add');
  await expect(getButton(page, /^1 Grace Park/)).toBeVisible();
  await listNewGuests(room, LISTED_NAMES);

  await page.getByLabel('Find a name on this list').fill('guest25');
  await tapButtons(
    page,
    'Call Guest25 Ruiz',
    /^26 Guest25 Ruiz.*Called/,
    'Remove from list',
    'Undo',
  );
  await expect(getButton(page, /^26 Guest25 Ruiz/)).toBeVisible();
  await tapButtons(page, 'Clear search', 'Seat Grace Park', 'Seat Guest1 Ruiz');
  await expect(page.getByText('24 waiting · 1 table')).toBeVisible();

  await tapButtons(page, 'Start this game', 'Open table with 9 players');
  await expect(page.getByText('15 waiting · 2 tables')).toBeVisible();
}

async function staffRotation(supervisorPage: Page, dealerPage: Page, room: Room) {
  await tapButtons(dealerPage, 'Clock on');
  await expect(dealerPage.getByText('Waiting for assignment')).toBeVisible();
  await addDealerOnDuty(room, { displayName: 'Priya Nair' });
  await addDealerOnDuty(room, { displayName: 'Ivan Petrov' });

  await openTab(supervisorPage, 'Floor');
  await openTab(supervisorPage, 'Dealers');
  await tapButtons(supervisorPage, 'New rotation', 'Add T1', 'Add T2', 'Save rotation');
  await tapButtons(supervisorPage, 'Assign Dana Wolfe to T1');
  await expect(supervisorPage.getByText('Dana Wolfe is dealing T1')).toBeVisible();
  await tapButtons(supervisorPage, 'Assign Priya Nair to T2');
  await expect(dealerPage.getByText('Next: T2')).toBeVisible();
}

async function advanceRotation(supervisorPage: Page, dealerPage: Page, expectedLabel: string) {
  await openTab(supervisorPage, 'Floor');
  await tapButtons(supervisorPage, 'Push now, Rotation A', 'Push 2 dealers');
  // The dealer can learn of the move before the supervisor has the reply, whose toast would replace a later alert.
  await expect(supervisorPage.getByRole('dialog')).toBeHidden();
  await expect(dealerPage.getByRole('heading', { name: `Table ${expectedLabel}` })).toBeVisible();
}

test('a supervisor and a dealer work a whole shift in a new room', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  const supervisorPage = await openDevice(await room.addStaff('supervisor'));
  const dealerPage = await openDevice(await room.addStaff('dealer', { displayName: 'Dana Wolfe' }));

  await test.step('open the room', () => openFirstTable(supervisorPage));
  await test.step('work a long list', () => workLongList(supervisorPage, room));
  await test.step('staff a rotation', () => staffRotation(supervisorPage, dealerPage, room));

  await test.step('first down: a chip runner', async () => {
    await openTab(supervisorPage, 'Requests');
    await tapButtons(dealerPage, 'Chip runner');
    await tapButtons(supervisorPage, 'Acknowledge Chip runner · T1');
    await expect(dealerPage.getByText('Maya is on the way', { exact: true })).toBeVisible();
    await tapButtons(supervisorPage, 'Resolve Chip runner · T1');
    await expect(dealerPage.getByText('Chip runner · T1 resolved')).toBeVisible();
  });

  await test.step('second down: a player leaves', async () => {
    await advanceRotation(supervisorPage, dealerPage, 'T2');
    await tapButtons(dealerPage, 'Player change');
    await dealerPage.getByRole('radio', { name: '1 · Guest2' }).tap();
    await tapButtons(dealerPage, 'Send request');
    await tapButtons(supervisorPage, 'View', 'Free seat 1 · Guest2');
    await expect(dealerPage.getByLabel('Seat 1, open')).toBeVisible();
  });

  await test.step('third down: relief, then clocking off', async () => {
    await advanceRotation(supervisorPage, dealerPage, 'T1');
    await tapButtons(dealerPage, 'Break');
    await tapButtons(supervisorPage, 'View', 'Send another dealer');
    await getButton(supervisorPage.getByRole('dialog'), /Ivan Petrov/).tap();
    await expect(getButton(dealerPage, 'I’m back')).toBeVisible();
    await dealerPage.getByRole('switch', { name: 'On duty' }).tap();
    await expect(dealerPage.getByText('You are off duty')).toBeVisible();
  });

  await test.step('break a table', async () => {
    await openTab(supervisorPage, 'Floor');
    await openTab(supervisorPage, 'Tables');
    await tapButtons(
      supervisorPage,
      /^Table T1/,
      'Table actions',
      /^Break table/,
      'Move 2 players and close T1',
    );
    await expect(getButton(supervisorPage, /^Table T2, .*9 of 9 seated/)).toBeVisible();
  });

  await test.step('close the room', async () => {
    await tapButtons(supervisorPage, /^Table T2/, 'Close table', /^Check out everyone/, 'Close T2');
    await expect(getButton(supervisorPage, 'Table T2, Hold’em 1/2, Closed')).toBeVisible();
    const { attendance } = backend.getVenueRefs(room.venueId);
    expect(await readDocuments(attendance.where('checkOutAt', '!=', null))).toHaveLength(9);

    await tapButtons(supervisorPage, /^Closing the room/, 'Check out everyone');
    await expect(supervisorPage.getByText(/^\d+ guests checked out$/)).toBeVisible();
    expect(await readDocuments(attendance.where('checkOutAt', '==', null))).toEqual([]);
  });
});
