import { SECOND_MS } from '@floorcall/domain/time/types';

/** A command's reply waits for its sends, since a function may be paused once it has replied. */
export const PUSH_TIMEOUT_MS = 2 * SECOND_MS;

/** Rejects if `delivery` has not settled within `PUSH_TIMEOUT_MS`. */
export function applyPushTimeout(delivery: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`PushSender.send did not settle within ${PUSH_TIMEOUT_MS} ms`)),
      PUSH_TIMEOUT_MS,
    );
    delivery.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
