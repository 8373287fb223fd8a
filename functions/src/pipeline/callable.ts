import { DomainError } from '@floorcall/domain/errors/DomainError';
import type { ErrorCode } from '@floorcall/domain/errors/errorMessages';
import { SECOND_MS } from '@floorcall/domain/time/types';
import type { Identity } from '@floorcall/domain/users/types';
import {
  HttpsError,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';

/** Every other refusal is a `failed-precondition`. */
const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  invalidInput: 'invalid-argument',
  unknownOperation: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  noAccess: 'permission-denied',
  contention: 'aborted',
};

function getCaller({ auth }: CallableRequest<unknown>): Identity {
  if (!auth) throw new DomainError('unauthenticated', 'request has no valid ID token');
  const name: unknown = auth.token.name;
  return {
    userId: auth.uid,
    email: auth.token.email ?? '',
    displayName: typeof name === 'string' ? name : '',
    authenticatedAt: auth.token.auth_time * SECOND_MS,
  };
}

/** Authenticates a callable request, and reports a refusal's code in `HttpsError.details`. */
export async function handleCallable(
  request: CallableRequest<unknown>,
  execute: (caller: Identity, data: unknown) => Promise<object>,
): Promise<object> {
  try {
    return await execute(getCaller(request), request.data);
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    const { code, message, parameters } = error;
    throw new HttpsError(STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition', message, {
      code,
      parameters,
    });
  }
}
