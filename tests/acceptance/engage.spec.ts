import { expect, getButton, openTab, test } from '../support/browser';
import { readDocuments } from '../support/documents';
import { createVisitingGuest, getTimesDaysAgo } from '../support/engage';
import { createRoom } from '../support/room';

test('check 9: a published campaign lists only guests with three check-ins in 30 days', async ({
  backend,
  openDevice,
}) => {
  const room = { ...(await createRoom(backend)), backend };
  const visitDaysAgoByName = {
    Ana: [1, 10, 29],
    Ben: [1, 2],
    Cleo: [1, 2, 31],
    Dev: [1, 2, 3, 4],
  };
  for (const [firstName, dayCounts] of Object.entries(visitDaysAgoByName))
    await createVisitingGuest(room, getTimesDaysAgo(room, dayCounts), { firstName });
  backend.setTime(null);
  const page = await openDevice(await room.addStaff('manager'));

  await openTab(page, 'Manage');
  await openTab(page, 'Engage');
  await page.getByRole('radio', { name: 'Campaigns' }).tap();
  await getButton(page, 'New campaign').tap();
  await page.getByLabel('Title').fill('Regulars’ night');
  await page.getByLabel('Message').fill('First pick of seats on Thursday.');
  await getButton(page, 'Publish').tap();
  await getButton(page, /Regulars’ night/).tap();
  await getButton(page, /2 guests qualify/).tap();

  await expect(getButton(page, / Ruiz/)).toHaveText([/Dev Ruiz.*4 visits/, /Ana Ruiz.*3 visits/]);
  expect(await readDocuments(backend.getVenueRefs(room.venueId).campaigns)).toMatchObject([
    { status: 'published', rule: { minVisits: 3, windowDays: 30 } },
  ]);
});
