import type { ErrorCode } from './errorMessages';
import type { ErrorParameters } from './types';

/** A refusal. `message` is technical; `getErrorMessage` gives the text for users. */
export class DomainError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly parameters: ErrorParameters = {},
  ) {
    super(message);
    this.name = 'DomainError';
  }
}

/**
 * Rules return a refusal or null. The server throws it with this function, and a screen shows it
 * before the tap.
 */
export function throwIfRefused(refusal: DomainError | null): void {
  if (refusal) throw refusal;
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is DomainError {
  return error instanceof DomainError && error.code === code;
}
