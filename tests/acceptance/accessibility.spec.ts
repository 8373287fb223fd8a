import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { COLORS_BY_SCHEME } from '../../src/theme/colors';
import { sizes } from '../../src/theme/layout';
import { expect, getButton, openTab, test } from '../support/browser';
import { createAccount } from '../support/room';

/** The axe rules for labels and contrast. The others concern web pages, such as landmarks. */
const RULE_IDS = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
  'svg-img-alt',
];

const CONTROL_SELECTOR = '[role=button], [role=tab], [role=radio], [role=checkbox]';

async function findViolations(page: Page) {
  // Legacy mode skips the extra page that axe opens to merge the results of iframes.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ runOnly: RULE_IDS, resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

function findSmallControls(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minimumSize) =>
      controls
        .filter((control) => control.checkVisibility())
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minimumSize)
        .map((control) => control.ariaLabel ?? control.textContent),
    sizes.touchTarget,
  );
}

function formatRgb(hexColor: string) {
  return `rgb(${[...Buffer.from(hexColor.slice(1), 'hex')].join(', ')})`;
}

/** Retries through the other scheme, since a component that mounts at that moment can hide the change. */
async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  const titleColor = formatRgb(COLORS_BY_SCHEME[colorScheme].textPrimary);
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'light' ? 'dark' : 'light' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await expect(page.getByRole('heading').first()).toHaveCSS('color', titleColor, {
      timeout: 2000,
    });
  }).toPass({ timeout: 20_000 });
}

/** Waits until the screen with `text` has loaded, then checks its labels, targets and contrast. */
async function expectAccessible(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);

  expect.soft(await findSmallControls(page), `small controls at ${text}`).toEqual([]);
  for (const colorScheme of ['light', 'dark'] as const) {
    await setColorScheme(page, colorScheme);
    expect.soft(await findViolations(page), `${colorScheme} theme at ${text}`).toEqual([]);
  }
}

test('a visitor’s screens are accessible', async ({ openDevice }) => {
  const page = await openDevice();
  await expectAccessible(page, 'Forgot password?');

  await getButton(page, 'Create an account').tap();
  await getButton(page, 'Create account').tap();
  await expectAccessible(page, 'Enter your name.');
});

test('a new account’s screens are accessible', async ({ backend, openDevice }) => {
  const page = await openDevice(await createAccount(backend));
  await expectAccessible(page, /^No venue access/);

  await getButton(page, 'Enter an invite code').tap();
  await expectAccessible(page, 'Joining as');
});

test('an owner’s screens are accessible', async ({ evening, openDevice }) => {
  const page = await openDevice(evening.accounts.owner);
  await expectAccessible(page, 'Playing now');

  await getButton(page, /^Compare venues/).tap();
  await expectAccessible(page, 'Side by side');

  await getButton(page, 'Back').tap();
  await getButton(page, 'Settings').tap();
  await expectAccessible(page, '1 open');
});

test('a manager’s screens are accessible', async ({ evening, openDevice }) => {
  const page = await openDevice(evening.accounts.manager);
  await getButton(page, /^North Room/).tap();
  await openTab(page, 'Manage');
  await expectAccessible(page, 'Daily attendance');

  await openTab(page, 'Team');
  await expectAccessible(page, /^Invited/);

  await openTab(page, 'Engage');
  await expectAccessible(page, 'Deepstack tournament');

  await page.getByRole('radio', { name: 'Campaigns' }).tap();
  await getButton(page, 'New campaign').tap();
  await expectAccessible(page, /guests qualify/);

  await getButton(page, 'Back').tap();
  await getButton(page, 'Settings').tap();
  await getButton(page, /^House settings/).tap();
  await expectAccessible(page, 'List this venue');
});

test('a supervisor’s screens are accessible', async ({ evening, openDevice }) => {
  const page = await openDevice(evening.accounts.supervisor);
  await expectAccessible(page, 'Floor called');

  await getButton(page, /^Table T4/).tap();
  await expectAccessible(page, 'Table T4');

  await getButton(page, /^Seat \d+, open/)
    .first()
    .tap();
  await expectAccessible(page, /^Seat \d+/);

  await getButton(page, 'Close').tap();
  await getButton(page, 'Back').tap();
  await openTab(page, 'Dealers');
  await expectAccessible(page, 'Dana Wolfe');

  await openTab(page, 'Waitlist');
  await expectAccessible(page, /^Estimated wait/);

  await openTab(page, 'Guests');
  await expectAccessible(page, /^Amara /);

  await openTab(page, 'Requests');
  await expectAccessible(page, 'Call floor · T2');
});

test('a dealer’s screen is accessible', async ({ evening, openDevice }) => {
  const page = await openDevice(evening.accounts.dealer);

  await expectAccessible(page, /^You$/);
});
