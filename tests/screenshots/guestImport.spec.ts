import { expect, getButton, openTab, test } from '../support/browser';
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

test('guest import', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  await room.createGuest({ memberNo: '0060' });
  const page = await openDevice(await room.addStaff('manager'));
  await openTab(page, 'Guests');
  await getButton(page, 'Import guests').tap();
  await expect(getButton(page, 'Choose a file')).toBeVisible();
  await captureScreen(page, 'guestImport/start', { isMainScreen: true });

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').tap();
  await (
    await fileChooser
  ).setFiles({
    name: 'members.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(MEMBER_LIST, 'latin1'),
  });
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
