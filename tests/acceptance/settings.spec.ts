import { expect, getButton, test } from '../support/browser';
import { createRoom } from '../support/room';

test('choosing a venue in Settings opens its workspace', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const venueIds = [room.venueId, await room.createVenue({ name: 'Riverside' })];
  const page = await openDevice(await room.addStaff('supervisor', { venueIds }));

  await getButton(page, 'Settings').tap();
  await page.getByRole('radio', { name: /^Riverside/ }).tap();

  await expect(getButton(page, 'Riverside, switch venue')).toBeVisible();
});

test('a supervisor’s Settings has no house settings', async ({ backend, openDevice }) => {
  const page = await openDevice(await (await createRoom(backend)).addStaff('supervisor'));

  await getButton(page, 'Settings').tap();

  await expect(page.getByRole('radio', { name: /^North Room/ })).toBeChecked();
  await expect(page.getByText('House settings')).toHaveCount(0);
});
