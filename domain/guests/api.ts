import type { InferType } from 'yup';

import { normalizeText } from '../text/normalize';
import {
  calendarDateSchema,
  createEnumSchema,
  createMultilineTextSchema,
  createObjectSchema,
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  venueInputSchema,
} from '../validation/fields';

import { RESTRICTION_TYPES } from './types';

export const MAX_NOTE_LENGTH = 2000;

function isPhoneNumber(phone: string): boolean {
  const digitCount = phone.replace(/\D/g, '').length;
  return /^[\d\s+()./\p{Pd}]+$/u.test(phone) && digitCount >= 7 && digitCount <= 15;
}

export function normalizeMemberNo(memberNo: string): string {
  return normalizeText(memberNo.normalize('NFKC')).replace(/^#\s*/, '');
}

export const guestFieldsSchema = createObjectSchema({
  firstName: createTextSchema(MAX_NAME_LENGTH).required('Enter a first name.'),
  lastName: createTextSchema(MAX_NAME_LENGTH).required('Enter a last name.'),
  memberNo: createTextSchema(24, normalizeMemberNo).nullable(),
  phone: createTextSchema(32, (phone) => normalizeText(phone.normalize('NFKC')))
    .nullable()
    .test(
      'phone',
      'Enter a phone number of 7 to 15 digits.',
      (phone) => !phone || isPhoneNumber(phone),
    ),
  birthDate: calendarDateSchema.nullable(),
  privateNote: createMultilineTextSchema(MAX_NOTE_LENGTH).nullable(),
});

export type GuestFields = InferType<typeof guestFieldsSchema>;

export const guestInputSchema = venueInputSchema.shape({ guestId: idSchema });

export const guestCommandSchemas = {
  createGuest: venueInputSchema.concat(guestFieldsSchema),
  updateGuest: guestInputSchema.concat(guestFieldsSchema.partial()),
  restrictGuest: guestInputSchema.shape({
    type: createEnumSchema(RESTRICTION_TYPES, 'Choose barred or self-excluded.'),
    endDate: calendarDateSchema.nullable(),
  }),
  liftGuestRestriction: guestInputSchema,
};

export interface GuestCommandResults {
  createGuest: { guestId: string };
}

export const guestQuerySchemas = {
  getGuestNote: guestInputSchema,
};

export interface GuestQueryResults {
  getGuestNote: { privateNote: string };
}
