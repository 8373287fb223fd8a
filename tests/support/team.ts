import type { Page } from '@playwright/test';

import { getButton, openTab } from './browser';

/** From a venue's workspace, or from Venue Summaries when `venueName` is given. */
export async function openTeam(page: Page, venueName?: string) {
  if (venueName) await getButton(page, new RegExp(`^${venueName}`)).tap();
  await openTab(page, 'Manage');
  await openTab(page, 'Team');
}
