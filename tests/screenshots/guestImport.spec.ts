import { MAX_FILE_BYTES } from '@floorcall/domain/guestImport/limits';
import type { Page } from '@playwright/test';

import { expect, getButton, openTab, test } from '../support/browser';
import { holdRequests } from '../support/heldRequests';
import { createRoom } from '../support/room';
import { captureScreen } from '../support/screenshots';

const MEMBER_LIST = `North Room members

Card #;Player name;Mobile;DOB;Email
0042;Lee, Marcus;(415) 555-0142;03/04/1984;marcus@example.com
0051;Nyström, Zoë;(415) 555-0151;11/02/1990;
0060;Ruiz, Ana;;;
0069;Young, Sam;;05/05/2020;
0078;Featherstonehaugh, Maximiliana Alexandrina;555;;
;Marín, Sofia;;;
`;

async function chooseFile(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').tap();
  await (await fileChooser).setFiles({ name: 'members.csv', mimeType: 'text/csv', buffer });
}

test('guest import', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  await room.createGuest({ memberNo: '0060' });
  const page = await openDevice(await room.addStaff('manager'));
  await openTab(page, 'Guests');
  await getButton(page, 'Import guests').tap();
  await expect(getButton(page, 'Choose a file')).toBeVisible();
  await captureScreen(page, 'guestImport/start', { isMainScreen: true });

  await chooseFile(page, Buffer.from(MEMBER_LIST, 'latin1'));
  await expect(page.getByText('Garbled text in 2 rows')).toBeVisible();
  await captureScreen(page, 'guestImport/garbled');

  await page.getByRole('radio', { name: 'Western (Windows)' }).tap();
  await page.getByRole('radio', { name: 'Month first' }).tap();
  await captureScreen(page, 'guestImport/preview', { isMainScreen: true });

  await getButton(page, /^Column Email/).tap();
  await page.getByText('Heading row').scrollIntoViewIfNeeded();
  await captureScreen(page, 'guestImport/columns');

  await page.route('**/executeCommand', (route) => route.abort());
  await getButton(page, 'Import 6 rows').tap();
  await expect(page.getByText('Import paused')).toBeVisible();
  await captureScreen(page, 'guestImport/paused');

  await page.unroute('**/executeCommand');
  await getButton(page, 'Continue import').tap();
  await expect(page.getByText('Import finished')).toBeVisible();
  await captureScreen(page, 'guestImport/report', { isMainScreen: true });
});

test('a refused file, a failed read and a clean import', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const page = await openDevice(await room.addStaff('manager'));
  await openTab(page, 'Guests');
  await getButton(page, 'Import guests').tap();
  await chooseFile(page, Buffer.alloc(MAX_FILE_BYTES + 1));
  await expect(page.getByText(/over the limit/)).toBeVisible();
  await captureScreen(page, 'guestImport/too-large');

  const queries = await holdRequests(page, 'executeQuery');
  await chooseFile(page, Buffer.from('Name\nИван Петров\nMarcus Lee'));
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'guestImport/reading');

  await queries.abort();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'guestImport/read-error');

  await getButton(page, 'Retry').tap();
  const commands = await holdRequests(page, 'executeCommand');
  await getButton(page, 'Import 2 rows').tap();
  await expect(page.getByText('0 of 2 rows')).toBeVisible();
  await captureScreen(page, 'guestImport/running');

  await getButton(page, 'Back').tap();
  await expect(getButton(page, 'Stop import')).toBeVisible();
  await captureScreen(page, 'guestImport/stop-confirm');
  await getButton(page, 'Stay here').tap();

  await commands.resume();
  await expect(page.getByText('Every row was added')).toBeVisible();
  await captureScreen(page, 'guestImport/report-clean');
});
