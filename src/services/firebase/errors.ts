import { DomainError } from '@floorcall/domain/errors/DomainError';
import { isErrorCode, type ErrorCode } from '@floorcall/domain/errors/errorMessages';
import type { ErrorParameters } from '@floorcall/domain/errors/types';
import { FirebaseError } from 'firebase/app';

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'permission-denied': 'noAccess',
  unavailable: 'unreachable',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'unreachable',
  // Callables report a network failure as `internal`.
  'functions/internal': 'unreachable',
  'auth/network-request-failed': 'signInUnreachable',
  'auth/invalid-credential': 'credentialsRejected',
  'auth/wrong-password': 'credentialsRejected',
  'auth/user-not-found': 'credentialsRejected',
  'auth/invalid-email': 'emailInvalid',
  'auth/user-mismatch': 'accountMismatch',
  'auth/user-token-expired': 'unauthenticated',
  'auth/password-does-not-meet-requirements': 'passwordTooWeak',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'passwordTooWeak',
  'auth/user-disabled': 'accountDisabled',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/account-exists-with-different-credential': 'otherSignInMethod',
  'auth/requires-recent-login': 'recentSignInRequired',
};

export function convertFirebaseError(error: unknown): DomainError {
  if (error instanceof DomainError) return error;
  if (!(error instanceof FirebaseError)) return new DomainError('internal', String(error));

  const { details } = error as { details?: { code?: unknown; parameters?: ErrorParameters } };
  if (isErrorCode(details?.code))
    return new DomainError(details.code, error.message, details.parameters);
  const fallbackCode = error.code.startsWith('auth/') ? 'signInFailed' : 'internal';
  return new DomainError(ERROR_CODES_BY_FIREBASE_CODE[error.code] ?? fallbackCode, error.message);
}

export function rethrowFirebaseError(error: unknown): never {
  throw convertFirebaseError(error);
}
