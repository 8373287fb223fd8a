import { expect, getButton, test } from '../support/browser';
import { createRoom } from '../support/room';

test('a restart shows the saved floor while no request gets a reply', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  await room.openTable();
  const page = await openDevice(await room.addStaff('supervisor'));
  await expect(getButton(page, 'Open a table')).toBeEnabled();
  const appHost = new URL(page.url()).host;
  await page.route(
    (url) => url.host !== appHost,
    () => undefined,
  );

  await page.reload();

  await expect(getButton(page, /^Table T1/)).toBeVisible();
  await expect(getButton(page, 'Open a table')).toBeDisabled();
});
