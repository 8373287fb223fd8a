import { expect, getButton, test } from '../support/browser';
import { createRoom } from '../support/room';
import { captureScreen } from '../support/screenshots';

test('notification settings', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  await room.createVenue({ name: 'The Grand Harborside Poker Room & Lounge' });
  const page = await openDevice(room.owner);
  await getButton(page, 'Settings').tap();
  await getButton(page, /^Notifications/).tap();
  await page.getByLabel('Alerts from North Room').tap();
  await expect(page.getByText('Muted', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Alerts from North Room')).toBeEnabled();
  await captureScreen(page, 'notifications/settings', { isMainScreen: true });
});

test('notification settings without permission', async ({ backend, openDevice }) => {
  const page = await openDevice(await (await createRoom(backend)).addStaff('dealer'));
  await page.evaluate('void (fakePushGateway.getPermission = async () => "denied")');
  await getButton(page, 'Settings').tap();
  await getButton(page, /^Notifications/).tap();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen(page, 'notifications/settings-denied');
});
