import { INVITE_CODE_LENGTH, normalizeInviteCode } from './rules';
import { ROLES } from './types';
import {
  createEnumSchema,
  createListSchema,
  createObjectSchema,
  createStringSchema,
  emailSchema,
  idSchema,
  organizationInputSchema,
} from '../validation/fields';
import { MAX_VENUES_PER_ORGANIZATION } from '../venues/rules';

export const accessFieldsSchema = createObjectSchema({
  role: createEnumSchema(ROLES, 'Choose a role.'),
  venueIds: createListSchema(idSchema, MAX_VENUES_PER_ORGANIZATION).when('role', {
    is: 'owner',
    otherwise: (schema) => schema.min(1, 'Choose at least one venue.'),
  }),
});

export const membershipCommandSchemas = {
  createInvite: organizationInputSchema.concat(accessFieldsSchema).shape({ email: emailSchema }),
  acceptInvite: createObjectSchema({
    inviteCode: createStringSchema(normalizeInviteCode)
      .required('Enter the code from your invite.')
      .length(INVITE_CODE_LENGTH, `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`),
  }),
};

export interface MembershipCommandResults {
  /** `inviteCode` is null in the reply to a repeated `commandId`, since the code is never stored. */
  createInvite: { inviteCode: string | null; membershipId: string };
  acceptInvite: { membershipId: string };
}

export const membershipQuerySchemas = {};

export type MembershipQueryResults = Record<never, never>;
