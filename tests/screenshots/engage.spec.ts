import type { Page } from '@playwright/test';

import { expect, getButton, openTab, test } from '../support/browser';
import { createEvent } from '../support/engage';
import { createRoom } from '../support/room';
import { captureScreen } from '../support/screenshots';

async function openEngage(page: Page) {
  await getButton(page, /^North Room/).tap();
  await openTab(page, 'Manage');
  await openTab(page, 'Engage');
}

test('events', async ({ evening, openDevice }) => {
  const page = await openDevice(evening.accounts.manager);
  await openEngage(page);
  await expect(page.getByText('Deepstack tournament')).toBeVisible();
  await captureScreen(page, 'engage/events', { isMainScreen: true });

  await getButton(page, 'Publish Harbor Series').tap();
  await captureScreen(page, 'engage/publish-confirmation');
  await getButton(page, 'Cancel').tap();

  await getButton(page, /Deepstack tournament/).tap();
  await captureScreen(page, 'engage/event-editor', { isMainScreen: true });
  await getButton(page, /Cancel event/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'engage/event-editor-actions');
  await getButton(page, /Cancel event/).tap();
  await captureScreen(page, 'engage/event-cancel-confirmation');
  await getButton(page, 'Keep it').tap();
  await getButton(page, 'Back').tap();

  await getButton(page, /Stud revival/).tap();
  await captureScreen(page, 'engage/event-cancelled');
});

test('campaigns', async ({ evening, openDevice }) => {
  const page = await openDevice(evening.accounts.manager);
  await openEngage(page);
  await page.getByRole('radio', { name: 'Campaigns' }).tap();
  await expect(page.getByText('Dinner on the house')).toBeVisible();
  await captureScreen(page, 'engage/campaigns', { isMainScreen: true });

  await getButton(page, /Welcome back/).tap();
  await captureScreen(page, 'engage/campaign-ended');
  await getButton(page, 'Back').tap();

  await getButton(page, /Regulars’ night.*visits/).tap();
  await expect(getButton(page, /guests qualify/)).toBeVisible();
  await captureScreen(page, 'engage/campaign-editor', { isMainScreen: true });
  await page.getByLabel('Message').fill('Bring a friend and get a Free-Bet.');
  await expect(page.getByText(/Remove “free bet”/)).toBeVisible();
  await captureScreen(page, 'engage/campaign-wording');

  await getButton(page, /guests qualify/).tap();
  await expect(page.getByText(/^\d+ visits$/).first()).toBeVisible();
  await captureScreen(page, 'engage/eligible-guests', { isMainScreen: true });
});

test('empty and offline states', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const page = await openDevice(room.owner);
  await openEngage(page);
  await expect(page.getByText('No events yet')).toBeVisible();
  await captureScreen(page, 'engage/events-empty');

  await getButton(page, 'Create an event').tap();
  await expect(page.getByText('Your title')).toBeVisible();
  await captureScreen(page, 'engage/event-new');
  await getButton(page, 'Back').tap();

  await page.getByRole('radio', { name: 'Campaigns' }).tap();
  await expect(page.getByText('No campaigns yet')).toBeVisible();
  await captureScreen(page, 'engage/campaigns-empty');

  await getButton(page, 'Create a campaign').tap();
  await getButton(page, 'Publish').tap();
  await expect(page.getByText('No guests qualify yet')).toBeVisible();
  await captureScreen(page, 'engage/campaign-errors');

  await page.getByLabel('Title').fill('Regulars’ night');
  await getButton(page, 'Back').tap();
  await expect(getButton(page, 'Keep editing')).toBeVisible();
  await captureScreen(page, 'engage/discard-confirmation');
  await getButton(page, 'Keep editing').tap();

  await page.context().setOffline(true);
  await expect(getButton(page, 'Publish')).toBeDisabled();
  await captureScreen(page, 'engage/campaign-offline');
});

test('long and non-Latin titles', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  await createEvent(room, {
    title: 'The Twelfth Annual Harbor Invitational Pot-Limit Omaha Championship, Day One',
  });
  await createEvent(room, { title: '新春ポーカートーナメント', shouldPublish: true });
  const page = await openDevice(room.owner);
  await openEngage(page);
  await expect(page.getByText('Drafts')).toBeVisible();
  await captureScreen(page, 'engage/events-long-titles', { isMainScreen: true });

  await getButton(page, /^The Twelfth/).tap();
  await getButton(page, /Delete draft/).tap();
  await expect(page.getByText('Delete this draft?')).toBeVisible();
  await captureScreen(page, 'engage/delete-confirmation');
});
