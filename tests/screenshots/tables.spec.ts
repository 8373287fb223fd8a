import { expect, getButton, test } from '../support/browser';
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
});
