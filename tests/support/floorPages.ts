import type { Page } from '@playwright/test';

import { expect, getButton } from './browser';
import { captureScreen } from './screenshots';

export async function tapButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).tap();
}

/** Waits for `text`, which tells that the screen is in the intended state, and captures it. */
export async function captureWithText(
  page: Page,
  text: string | RegExp,
  ...captureArgs: [name: string, options?: { isMainScreen?: boolean }]
) {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await captureScreen(page, ...captureArgs);
}
