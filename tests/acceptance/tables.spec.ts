import { expect, getButton, test } from '../support/browser';
import { createRoom } from '../support/room';

test('check 2: an opened table shows at 0/9 on a second device within 3 seconds', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  const firstDevice = await openDevice(await room.addStaff('supervisor'));
  const secondDevice = await openDevice(await room.addStaff('supervisor'));
  await expect(secondDevice.getByText('No games running')).toBeVisible();

  await getButton(firstDevice, 'Open a table').tap();
  await firstDevice.getByLabel('Stakes').fill('1/2');
  await getButton(firstDevice, 'Open table').tap();

  const tileName = /^Table T1, Hold’em 1\/2, 0 of 9 seated/;
  await expect(getButton(firstDevice, tileName)).toBeVisible();
  await expect(getButton(secondDevice, tileName)).toBeVisible({ timeout: 3000 });
});
