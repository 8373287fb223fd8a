import { guestInputSchema } from '../guests/api';
import {
  createEnumSchema,
  createMultilineTextSchema,
  createObjectSchema,
  createTextSchema,
  emptyInputSchema,
  idSchema,
  MAX_NAME_LENGTH,
  organizationInputSchema,
} from '../validation/fields';

import { MAX_PRIVACY_TEXT_LENGTH } from './rules';
import {
  PRIVACY_REQUEST_TYPES,
  type AccountDataExport,
  type GuestDataExport,
  type OrganizationOption,
  type ReceivedPrivacyRequest,
  type SentPrivacyRequest,
} from './types';

export const privacyCommandSchemas = {
  deleteAccount: emptyInputSchema,
  closeOrganization: createObjectSchema({
    organizationId: idSchema,
    confirmationName: createTextSchema(MAX_NAME_LENGTH).required('Type the organization’s name.'),
  }),
  createPrivacyRequest: createObjectSchema({
    organizationId: idSchema,
    type: createEnumSchema(PRIVACY_REQUEST_TYPES, 'Choose what you’re asking for.'),
    message: createMultilineTextSchema(MAX_PRIVACY_TEXT_LENGTH).required('Describe your request.'),
  }),
  completePrivacyRequest: createObjectSchema({
    organizationId: idSchema,
    requestId: idSchema,
    response: createMultilineTextSchema(MAX_PRIVACY_TEXT_LENGTH).required('Say what was done.'),
  }),
  exportGuestData: guestInputSchema,
  eraseGuest: guestInputSchema,
};

export interface PrivacyCommandResults {
  createPrivacyRequest: { requestId: string };
  /** `guestData` is null when a `commandId` is replayed, since personal data is not stored with it. */
  exportGuestData: { guestData: (GuestDataExport & { privateNote: string }) | null };
}

export const privacyQuerySchemas = {
  exportAccountData: emptyInputSchema,
  listSoleOwnedOrganizations: emptyInputSchema,
  listPrivacyRecipients: emptyInputSchema,
  listSentPrivacyRequests: emptyInputSchema,
  listReceivedPrivacyRequests: organizationInputSchema,
};

export interface PrivacyQueryResults {
  exportAccountData: { accountData: AccountDataExport };
  listSoleOwnedOrganizations: { organizations: OrganizationOption[] };
  listPrivacyRecipients: { organizations: OrganizationOption[] };
  listSentPrivacyRequests: { requests: SentPrivacyRequest[] };
  listReceivedPrivacyRequests: { requests: ReceivedPrivacyRequest[] };
}
