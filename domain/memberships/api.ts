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

import { INVITE_CODE_LENGTH, parseInviteCode } from './invites';
import { ROLES, type Team } from './types';

export const accessFieldsSchema = createObjectSchema({
  role: createEnumSchema(ROLES, 'Choose a role.'),
  venueIds: createListSchema(idSchema, MAX_VENUES_PER_ORGANIZATION).when('role', {
    is: 'owner',
    otherwise: (schema) => schema.min(1, 'Choose at least one venue.'),
  }),
});

export const inviteFieldsSchema = accessFieldsSchema.shape({ email: emailSchema });

const membershipInputSchema = organizationInputSchema.shape({ membershipId: idSchema });

export const membershipCommandSchemas = {
  createInvite: organizationInputSchema.concat(inviteFieldsSchema),
  reissueInvite: membershipInputSchema,
  cancelInvite: membershipInputSchema,
  acceptInvite: createObjectSchema({
    inviteCode: createStringSchema(parseInviteCode)
      .required('Enter the code from your invite.')
      .length(INVITE_CODE_LENGTH, `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`),
  }),
  updateMembership: membershipInputSchema.concat(accessFieldsSchema),
  transferOwnership: membershipInputSchema,
  revokeMembership: membershipInputSchema,
};

export interface IssuedInvite {
  /** Null in the reply to a repeated `commandId`, since the code is never stored. */
  inviteCode: string | null;
  membershipId: string;
}

export interface MembershipCommandResults {
  createInvite: IssuedInvite;
  reissueInvite: IssuedInvite;
  acceptInvite: { membershipId: string };
}

export const membershipQuerySchemas = { getTeam: organizationInputSchema };

export interface MembershipQueryResults {
  getTeam: Team;
}
