import { authErrorMessages } from '../auth/errors';
import { campaignErrorMessages } from '../campaigns/errors';
import { dealerErrorMessages } from '../dealers/errors';
import { eventErrorMessages } from '../events/errors';
import { floorRequestErrorMessages } from '../floorRequests/errors';
import { guestImportErrorMessages } from '../guestImport/errors';
import { guestErrorMessages } from '../guests/errors';
import { insightErrorMessages } from '../insights/errors';
import { membershipErrorMessages } from '../memberships/errors';
import { playerErrorMessages } from '../players/errors';
import { privacyErrorMessages } from '../privacy/errors';
import { seatingErrorMessages } from '../seating/errors';
import { seatRequestErrorMessages } from '../seatRequests/errors';
import { tableErrorMessages } from '../tables/errors';
import { venueErrorMessages } from '../venues/errors';
import { waitlistErrorMessages } from '../waitlist/errors';

import { DomainError } from './DomainError';
import { generalErrorMessages } from './generalErrors';

/** The codes are this map's keys, so no code can lack its text for users. */
export const errorMessages = {
  ...generalErrorMessages,
  ...authErrorMessages,
  ...campaignErrorMessages,
  ...dealerErrorMessages,
  ...eventErrorMessages,
  ...floorRequestErrorMessages,
  ...guestImportErrorMessages,
  ...guestErrorMessages,
  ...insightErrorMessages,
  ...membershipErrorMessages,
  ...playerErrorMessages,
  ...privacyErrorMessages,
  ...seatRequestErrorMessages,
  ...seatingErrorMessages,
  ...tableErrorMessages,
  ...venueErrorMessages,
  ...waitlistErrorMessages,
};

export type ErrorCode = keyof typeof errorMessages;

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(errorMessages, value);
}

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof DomainError)) return errorMessages.internal;
  const message = errorMessages[error.code];
  return typeof message === 'string' ? message : message(error.parameters);
}
