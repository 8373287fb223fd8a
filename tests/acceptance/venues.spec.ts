import { expect, getButton, test } from '../support/browser';
import { readDocuments } from '../support/documents';
import { createAccount, createRoom } from '../support/room';

test('check 1: a fresh account creates an organization and North Room, which reads 0/0 tables', async ({
  backend,
  openDevice,
}) => {
  const page = await openDevice(await createAccount(backend));

  await getButton(page, 'Create an organization').tap();
  await page.getByLabel('Organization name').fill('Harbor Card Rooms');
  await getButton(page, 'Continue').tap();
  await page.getByLabel('Venue name').fill('North Room');
  await page.getByLabel('Address').fill('210 Dock Street');
  await getButton(page, 'Create venue').tap();

  const cards = getButton(page, /tables open/);
  await expect(cards).toHaveCount(1);
  await expect(cards).toContainText('North Room');
  await expect(cards).toContainText('0/0Tables');
});

test('a venue keeps the time zone that was found by searching for a city', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  const page = await openDevice(room.owner);

  await getButton(page, 'Add a venue').tap();
  await page.getByLabel('Venue name').fill('The Annex');
  await getButton(page, /^Time zone, /).tap();
  await page.getByLabel('City, country or time zone').fill('sao paulo');
  await page.getByRole('radio', { name: /Sao Paulo/ }).tap();
  await getButton(page, 'Create venue').tap();

  await expect(getButton(page, /^The Annex/)).toBeVisible();
  expect(
    await readDocuments(backend.rootRefs.venues.where('organizationId', '==', room.organizationId)),
  ).toContainEqual(expect.objectContaining({ name: 'The Annex', timeZone: 'America/Sao_Paulo' }));
});

test('a venue card opens the saved floor while offline', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  await room.openTable();
  const page = await openDevice(room.owner);
  await getButton(page, /^North Room, 1 of 1/).tap();
  await expect(getButton(page, /^Table T1/)).toBeVisible();
  await getButton(page, 'North Room, switch venue').tap();
  await getButton(page, 'All venues').tap();

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await getButton(page, /^North Room/).tap();

  await expect(getButton(page, /^Table T1/)).toBeVisible();
});
