import { DomainError } from '@floorcall/domain/errors/DomainError';
import type { ErrorCode } from '@floorcall/domain/errors/errorMessages';
import { SECOND_MS } from '@floorcall/domain/time/types';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Rejects with `errorCode` if `promise` has not settled in time. The work itself goes on. */
export function applyTimeout<Value>(
  promise: Promise<Value>,
  errorCode: ErrorCode,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new DomainError(errorCode, `no reply within ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
