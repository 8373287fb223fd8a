import { TEST_PASSWORD } from '../../dev/testLogins';
import { REQUEST_TIMEOUT_MS } from '../../src/services/timeout';
import { expect, getButton, signIn, test } from '../support/browser';
import { readDocuments } from '../support/documents';
import { createAccount, createUniqueEmail } from '../support/room';

const SIGN_IN_URL = /accounts:signInWithPassword/;

test('a new account has a profile with its name', async ({ backend, openDevice }) => {
  const email = createUniqueEmail();
  const page = await openDevice();

  await getButton(page, 'Create an account').tap();
  await page.getByLabel('Full name').fill('Robin Vale');
  await page.getByRole('textbox', { name: 'Email' }).fill(` ${email.toUpperCase()} `);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await getButton(page, 'Create account').tap();

  await expect
    .poll(() => readDocuments(backend.rootRefs.users.where('email', '==', email)))
    .toMatchObject([{ displayName: 'Robin Vale' }]);
});

test('a refused sign-in shows the cause inline and keeps the form', async ({ openDevice }) => {
  const email = createUniqueEmail();

  const page = await openDevice({ email });

  await expect(page.getByText('That email and password don’t match.')).toBeVisible();
  await expect(page.getByLabel('Email', { exact: true })).toHaveValue(email);
});

test('an unreachable sign-in says so and keeps the form', async ({ openDevice }) => {
  const email = createUniqueEmail();
  const page = await openDevice();
  await page.route(SIGN_IN_URL, (route) => route.abort());

  await signIn(page, { email });

  await expect(page.getByText('Can’t reach sign-in.')).toBeVisible();
  await expect(page.getByLabel('Email', { exact: true })).toHaveValue(email);
});

test('a slow sign-in times out after 15 seconds and can be retried', async ({
  backend,
  openDevice,
}) => {
  const account = await createAccount(backend);
  const page = await openDevice();
  await page.clock.install();
  await page.route(SIGN_IN_URL, () => undefined, { times: 1 });
  const heldRequest = page.waitForRequest(SIGN_IN_URL);
  await signIn(page, account);
  await heldRequest;
  await expect(getButton(page, 'Sign in')).toHaveAttribute('aria-busy', 'true');

  await page.clock.fastForward(REQUEST_TIMEOUT_MS);
  await expect(page.getByText('Sign-in is taking too long.')).toBeVisible();
  await getButton(page, 'Try again').tap();

  await expect(getButton(page, 'Settings')).toBeVisible();
});

test('the login survives a restart', async ({ backend, openDevice }) => {
  const page = await openDevice(await createAccount(backend));
  await expect(getButton(page, 'Settings')).toBeVisible();

  await page.reload();

  await expect(getButton(page, 'Settings')).toBeVisible();
});

test('signing out returns to Sign-in', async ({ backend, openDevice }) => {
  const page = await openDevice(await createAccount(backend));

  await getButton(page, 'Settings').tap();
  await getButton(page, 'Sign out').tap();
  await getButton(page.getByRole('dialog'), 'Sign out').tap();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});
