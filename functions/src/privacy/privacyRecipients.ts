import type { OrganizationOption } from '@floorcall/domain/privacy/types';

import { getUserRefs } from '../database/refs';
import type { Context } from '../pipeline/context';
import type { AccountQuery } from '../pipeline/definitions';

import {
  loadLinkedGuests,
  loadOrganizationOptions,
  loadRecordVenues,
  loadUserMemberships,
  loadUserSeatRequests,
} from './accountReads';

/** The organizations that know the user, as present or former staff or as a player. */
export async function loadPrivacyRecipients(
  context: Context,
  userId: string,
): Promise<OrganizationOption[]> {
  const [memberships, ...playerRecords] = await Promise.all([
    loadUserMemberships(context, userId),
    loadUserSeatRequests(context, userId),
    loadLinkedGuests(context, userId),
    context.reader.query(getUserRefs(context.rootRefs, userId).followedVenues),
  ]);
  const venues = await loadRecordVenues(context, playerRecords.flat());
  return loadOrganizationOptions(context, [...memberships, ...venues]);
}

export const listPrivacyRecipients: AccountQuery<'listPrivacyRecipients'> = {
  permission: 'signedIn',
  async execute(context) {
    return { organizations: await loadPrivacyRecipients(context, context.caller.userId) };
  },
};
