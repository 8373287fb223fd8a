import { expect, type Page } from '@playwright/test';

import type { LocalBackend } from '../../dev/backend/LocalBackend';
import type { FakePushGateway } from '../../dev/fakes/fakePushGateway';
import { getUserRefs } from '../../functions/src/database/refs';
import type { IncomingPushMessage } from '../../src/services/pushGateway';

import { readDocuments } from './documents';

/** The development entry point exposes its gateway under this name. */
declare const fakePushGateway: FakePushGateway;

/** Waits until the account's open app has saved its token. An earlier send reaches no device. */
export async function waitForPushRegistration(backend: LocalBackend, account: { userId: string }) {
  const { devices } = getUserRefs(backend.rootRefs, account.userId);
  await expect.poll(() => readDocuments(devices)).not.toEqual([]);
}

/**
 * Waits until a push has reached the page's `onMessage`, and returns the latest. Only a command
 * from an app sends one there: a LocalBackend records its sends in `pushSender` instead.
 */
export async function waitForPush(page: Page) {
  const message = await page.waitForFunction(() => fakePushGateway.deliveredMessages.at(-1));
  return (await message.jsonValue()) as IncomingPushMessage;
}

/** Taps `message` in the phone's notification list. */
export async function openPush(page: Page, message: IncomingPushMessage) {
  await page.evaluate(
    (push) => fakePushGateway.deliverMessage({ ...push, isOpened: true }),
    message,
  );
}
