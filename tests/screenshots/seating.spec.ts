import { expect, getButton, test } from '../support/browser';
import { createRoom } from '../support/room';
import { captureScreen } from '../support/screenshots';
import { addWaitingGuest, HOLDEM, OMAHA } from '../support/waitingGuests';

test('seating a guest', async ({ evening, openDevice }) => {
  const page = await openDevice(evening.accounts.supervisor);
  await getButton(page, /^Table T4/).tap();
  await getButton(page, 'Seat 6, open').tap();
  await expect(page.getByText('On the waitlist')).toBeVisible();
  await captureScreen(page, 'seating/seat-sheet', { isMainScreen: true });

  await page.getByLabel('Name or member number').fill('mar');
  await expect(getButton(page, /Marta/).first()).toBeVisible();
  await captureScreen(page, 'seating/seat-search');

  await getButton(page, 'Register a new guest').tap();
  await expect(getButton(page, 'Register and seat')).toBeVisible();
  await captureScreen(page, 'seating/seat-register');
});

test('player actions', async ({ evening, openDevice }) => {
  const page = await openDevice(evening.accounts.supervisor);
  await getButton(page, /^Table T4/).tap();
  await getButton(page, /^Seat 3,/).tap();
  await expect(getButton(page, 'Unseat')).toBeVisible();
  await captureScreen(page, 'seating/player-actions', { isMainScreen: true });

  await getButton(page, /^Table change/).tap();
  await expect(getButton(page, 'Cancel table change')).toBeVisible();
  await captureScreen(page, 'seating/table-change');

  await getButton(page, 'Close').tap();
  await getButton(page, /^Seat 5,/).tap();
  await getButton(page, /^Move or swap/).tap();
  await expect(page.getByText(/^Tap an open seat/)).toBeVisible();
  // Tapping a row of a sheet that is still sliding in makes Playwright scroll the whole page.
  await page
    .getByRole('heading', { name: /^Move / })
    .evaluate((heading) => heading.scrollIntoView({ block: 'end' }));
  await captureScreen(page, 'seating/pick-seat', { isMainScreen: true });

  await getButton(page, /^Seat 7,/).tap();
  await expect(getButton(page, 'Swap seats')).toBeVisible();
  await captureScreen(page, 'seating/swap-confirmation');
});

test('breaking a table', async ({ evening, openDevice }) => {
  const page = await openDevice(evening.accounts.supervisor);
  await getButton(page, /^Table T3/).tap();
  await expect(getButton(page, /^Breaking/)).toBeVisible();
  await captureScreen(page, 'seating/table-breaking');

  await getButton(page, /^Breaking/).tap();
  await expect(page.getByText('New seats')).toBeVisible();
  await captureScreen(page, 'seating/draw', { isMainScreen: true });
});

test('suggestions with long and non-Latin names', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const tableId = await room.openTable({ maxSeats: 10 });
  const firstNames = [
    'Maximiliana-Konstantina',
    '美咲',
    'Александра',
    'محمد',
    'Jo',
    'Bartholomew',
    'Nguyễn',
  ];
  for (const [index, firstName] of firstNames.entries())
    await room.seatNewGuest(tableId, index + 1, { firstName });
  await addWaitingGuest(
    room,
    { firstName: 'Wolfeschlegelstein', lastName: 'Featherstonehaugh-Lee' },
    [HOLDEM, OMAHA],
  );
  await addWaitingGuest(room, { firstName: '陽翔', lastName: '佐藤' });
  await addWaitingGuest(room);
  const page = await openDevice(await room.addStaff('supervisor'));
  await expect(getButton(page, '2 more seats to fill')).toBeVisible();
  await captureScreen(page, 'seating/next-up-long-names', { isMainScreen: true });

  await getButton(page, '2 more seats to fill').tap();
  await expect(page.getByRole('dialog', { name: 'Next up' })).toBeVisible();
  await captureScreen(page, 'seating/suggestions');

  await getButton(page, 'Close').tap();
  await getButton(page, /^Table T1/).tap();
  await expect(getButton(page, 'Seat 10, open')).toBeVisible();
  await captureScreen(page, 'seating/table-long-names', { isMainScreen: true });

  await getButton(page, /^Seat Wolfeschlegelstein/).tap();
  await expect(page.getByText('Keeps their position')).toBeVisible();
  await captureScreen(page, 'seating/keep-other-lists');
});

test('empty list and refusals', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const tableId = await room.openTable();
  const otherTableId = await room.openTable({ maxSeats: 2 });
  await room.seatNewGuest(otherTableId, 1, { firstName: 'Ben' });
  await room.createGuest({ firstName: 'Theo', lastName: 'Brandt' });
  const page = await openDevice(await room.addStaff('supervisor'));
  await getButton(page, /^Table T1/).tap();
  await getButton(page, 'Seat 4, open').tap();
  await expect(page.getByText('Nobody is waiting')).toBeVisible();
  await captureScreen(page, 'seating/seat-sheet-empty');

  await room.seatNewGuest(tableId, 4);
  await page.getByLabel('Name or member number').fill('theo');
  await getButton(page, /Theo Brandt/).tap();
  await expect(page.getByText(/^Seat just taken/)).toBeVisible();
  await captureScreen(page, 'seating/seat-taken');

  await getButton(page, 'Close').tap();
  await getButton(page, 'Table actions').tap();
  await getButton(page, /^Break table/).tap();
  await expect(page.getByText('T2 seat 2')).toBeVisible();
  await room.seatNewGuest(otherTableId, 2);
  await getButton(page, 'Move 1 player and close T1').tap();
  await expect(getButton(page, 'Draw again')).toBeVisible();
  await captureScreen(page, 'seating/draw-outdated');
});
