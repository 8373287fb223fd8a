import { expect, getButton, test } from '../support/browser';
import { createRoom } from '../support/room';
import { captureScreen } from '../support/screenshots';

test('floor and table', async ({ evening, openDevice }) => {
  const page = await openDevice(evening.accounts.supervisor);
  await expect(getButton(page, /^Table T4/)).toBeVisible();
  await captureScreen(page, 'tables/floor', { isMainScreen: true });

  await getButton(page, 'Open a table').tap();
  await expect(getButton(page, 'Open table')).toBeVisible();
  await captureScreen(page, 'tables/open-table');

  await getButton(page, 'Close').tap();
  await getButton(page, /^Table T4/).tap();
  await expect(page.getByText('Table T4')).toBeVisible();
  await captureScreen(page, 'tables/table-detail', { isMainScreen: true });

  await getButton(page, 'Close table').tap();
  await expect(getButton(page, /^Unseat everyone/)).toBeVisible();
  await captureScreen(page, 'tables/close-with-players', { isMainScreen: true });
  await getButton(page, 'Close').tap();

  await getButton(page, 'Table actions').tap();
  await expect(getButton(page, /^Edit table/)).toBeVisible();
  await captureScreen(page, 'tables/table-actions');

  await getButton(page, /^Edit table/).tap();
  await getButton(page, 'Decrease Seats').tap();
  await getButton(page, 'Save changes').tap();
  await expect(page.getByText(/^Seat 9 is in use/)).toBeVisible();
  await captureScreen(page, 'tables/edit-table-refused');
});

test('must-move and offline', async ({ evening, openDevice }) => {
  const page = await openDevice(evening.accounts.supervisor);
  await getButton(page, /^Table T7/).tap();
  await getButton(page, /^Must-move to T1/).tap();
  await expect(page.getByText('Order of moves')).toBeVisible();
  await captureScreen(page, 'tables/must-move');

  await getButton(page, 'Close').tap();
  await page.context().setOffline(true);
  await expect(getButton(page, 'Close table')).toBeDisabled();
  await captureScreen(page, 'tables/table-detail-offline');

  await getButton(page, 'Back').tap();
  await captureScreen(page, 'tables/floor-offline');
});

test('empty floor and closed table', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const page = await openDevice(await room.addStaff('manager'));
  await expect(page.getByText('No games running')).toBeVisible();
  await captureScreen(page, 'tables/floor-empty');

  await room.openTable({ maxSeats: 2 });
  await getButton(page, /^Table T1/).tap();
  await expect(getButton(page, 'Seat 2, open')).toBeVisible();
  await captureScreen(page, 'tables/table-detail-empty');

  await getButton(page, 'Close table').tap();
  await getButton(page, 'Close T1').tap();
  await getButton(page, 'Table T1, Hold’em 1/2, Closed').tap();
  await expect(getButton(page, 'Remove table')).toBeVisible();
  await captureScreen(page, 'tables/table-closed');
});

test('a room with filters', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const tableId = await room.openTable({
    label: 'High Limit 1',
    game: 'mixed',
    stakesLabel: '200/400 WITH A HALF KILL',
  });
  for (let index = 0; index < 13; index += 1)
    await room.openTable({ game: index % 3 === 0 ? 'omaha' : 'holdem' });
  const page = await openDevice(await room.addStaff('supervisor'));
  await expect(page.getByRole('checkbox', { name: 'Open seats' })).toBeVisible();
  await captureScreen(page, 'tables/floor-filters', { isMainScreen: true });

  await page.getByRole('checkbox', { name: 'Open seats' }).tap();
  await page.getByRole('radio', { name: /^Mixed/ }).tap();
  await room.owner.executeCommand('markTableBreaking', { venueId: room.venueId, tableId });
  await expect(page.getByText('No tables match')).toBeVisible();
  await captureScreen(page, 'tables/floor-no-matches');
});
