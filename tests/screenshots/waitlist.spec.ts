import { expect, getButton, openTab, test } from '../support/browser';
import { createRoom } from '../support/room';
import { captureScreen } from '../support/screenshots';
import { fillList } from '../support/waitlistBackend';
import { listGuest, listNewGuests, OMAHA } from '../support/waitlistCommands';

async function openWaitlist(openDevice, account) {
  const page = await openDevice(account);
  await openTab(page, 'Waitlist');
  return page;
}

async function closeSheet(page) {
  await getButton(page, 'Close').last().tap();
}

test('waitlist and its sheets', async ({ evening, openDevice }) => {
  const page = await openWaitlist(openDevice, evening.accounts.supervisor);
  await expect(page.getByText(/^Estimated wait/)).toBeVisible();
  await captureScreen(page, 'waitlist/list', { isMainScreen: true });

  await getButton(page, /^1 /).tap();
  await expect(getButton(page, 'Move down')).toBeVisible();
  await captureScreen(page, 'waitlist/entry-actions', { isMainScreen: true });
  await getButton(page, 'Add to another list').tap();
  await expect(getButton(page, 'Add to list')).toBeVisible();
  await captureScreen(page, 'waitlist/add-known-guest');
  await closeSheet(page);

  await getButton(page, 'Add to waitlist').tap();
  await expect(getButton(page, 'Register a new guest')).toBeVisible();
  await captureScreen(page, 'waitlist/add');
  await page.getByLabel('Name or member number').fill('mar');
  await getButton(page, /^Marcus Lee, member/).tap();
  await expect(page.getByText(/is already on the/)).toBeVisible();
  await captureScreen(page, 'waitlist/add-refused', { isMainScreen: true });
  await getButton(page, 'Register a new guest').tap();
  await captureScreen(page, 'waitlist/add-walk-in');
  await closeSheet(page);

  await page.getByRole('radio', { name: /^Mixed/ }).tap();
  await expect(page.getByText('Overdue')).toBeVisible();
  await captureScreen(page, 'waitlist/list-without-table');
});

test('seat requests', async ({ evening, openDevice }) => {
  const page = await openWaitlist(openDevice, evening.accounts.supervisor);
  await getButton(page, /^2 seat requests/).tap();
  await expect(page.getByText('New player')).toBeVisible();
  await captureScreen(page, 'waitlist/seat-requests', { isMainScreen: true });

  await getButton(page, 'Decline Hana Kim').tap();
  await expect(getButton(page, 'Decline request')).toBeVisible();
  await captureScreen(page, 'waitlist/decline-confirm');
  await getButton(page, 'Cancel').tap();

  await getButton(page, 'Accept Hana Kim').tap();
  await getButton(page, 'Clear search').tap();
  await captureScreen(page, 'waitlist/link-player-empty');
  await page.getByLabel('Name or member number').fill('Hana');
  const candidate = getButton(page, /^Hana .*, member/).first();
  await expect(candidate).toBeVisible();
  await captureScreen(page, 'waitlist/link-player');
  await candidate.tap();
  await expect(getButton(page, 'Link and accept')).toBeVisible();
  await captureScreen(page, 'waitlist/link-player-confirm');
});

test('lobby board', async ({ evening, openDevice }) => {
  const page = await openWaitlist(openDevice, evening.accounts.supervisor);
  await getButton(page, 'Show the lobby board').tap();
  await captureScreen(page, 'waitlist/board-confirm');
  await getButton(page, 'Show the board').tap();
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(page.getByText(/about 25 min/)).toBeVisible();
  await captureScreen(page, 'waitlist/board', { isMainScreen: true });

  await page.setViewportSize({ width: 1920, height: 1080 });
  await page.context().setOffline(true);
  await expect(page.getByText(/stale since/)).toBeVisible();
  await captureScreen(page, 'waitlist/board-stale');
});

test('empty waitlist', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const page = await openWaitlist(openDevice, await room.addStaff('supervisor'));
  await expect(getButton(page, 'Start a list')).toBeEnabled();
  await captureScreen(page, 'waitlist/no-lists');

  await getButton(page, 'Start a list').tap();
  await captureScreen(page, 'waitlist/add-new-list');
  await closeSheet(page);

  await room.openTable();
  await expect(page.getByText('Nobody is waiting')).toBeVisible();
  await captureScreen(page, 'waitlist/empty-list');
});

test('empty lobby board', async ({ backend, openDevice }) => {
  const room = await createRoom(backend, { name: 'The Grand Harborside Card Room & Lounge' });
  const page = await openWaitlist(openDevice, await room.addStaff('supervisor'));
  await getButton(page, 'Show the lobby board').tap();
  await getButton(page, 'Show the board').tap();
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(page.getByText('No games running')).toBeVisible();
  await captureScreen(page, 'waitlist/board-empty');

  await getButton(page, 'Leave the lobby board').tap();
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await captureScreen(page, 'waitlist/board-leave-confirm');
});

test('long names, starting a game and offline', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const guestId = await room.createGuest({
    firstName: 'Maximiliana Wilhelmina',
    lastName: 'Featherstonehaugh',
  });
  await listGuest(room, guestId);
  await listGuest(room, guestId, { waitlistKeys: [OMAHA] });
  await listNewGuests(room, ['Александр Константинов', '明 田中', 'محمد عبدالله', 'Zoë O’Neill']);
  await listNewGuests(room, ['Nia Clarke'], { isCallIn: true });
  const page = await openWaitlist(openDevice, await room.addStaff('supervisor'));
  await expect(getButton(page, 'Call Nia Clarke')).toBeEnabled();
  await captureScreen(page, 'waitlist/long-names', { isMainScreen: true });

  await getButton(page, 'Start this game').tap();
  await expect(getButton(page, 'Open table with 5 players')).toBeVisible();
  await captureScreen(page, 'waitlist/start-game', { isMainScreen: true });
  await closeSheet(page);

  await page.context().setOffline(true);
  await expect(getButton(page, 'Call Nia Clarke')).toBeDisabled();
  await captureScreen(page, 'waitlist/offline');
  await getButton(page, /^1 Maximiliana/).tap();
  await expect(getButton(page, 'Move down')).toBeDisabled();
  await captureScreen(page, 'waitlist/entry-actions-offline');
});

test('a list of 300', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  await fillList(backend, room.venueId, 300);
  const page = await openWaitlist(openDevice, await room.addStaff('supervisor'));
  await expect(getButton(page, 'Call Guest1 Ruiz')).toBeEnabled();
  await captureScreen(page, 'waitlist/long-list');

  await page.getByLabel('Find a name on this list').fill('nobody');
  await expect(page.getByText(/^Nobody on this list/)).toBeVisible();
  await captureScreen(page, 'waitlist/long-list-no-match');
  await page.getByLabel('Find a name on this list').fill('guest29');
  await getButton(page, 'Call Guest290 Ruiz').tap();
  await expect(page.getByText(/^Called,/)).toBeVisible();
  await captureScreen(page, 'waitlist/long-list-search');

  await getButton(page, 'Show the lobby board').tap();
  await getButton(page, 'Show the board').tap();
  await expect(page.getByText('Guest290 R.')).toBeVisible();
  await captureScreen(page, 'waitlist/board-long-list', { isMainScreen: true });
});
