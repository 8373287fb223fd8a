import type { Membership } from '@floorcall/domain/memberships/types';
import type { OrganizationOption } from '@floorcall/domain/privacy/types';

import { findOtherOwner } from '../memberships/membershipReads';
import type { Context } from '../pipeline/context';
import type { AccountQuery } from '../pipeline/definitions';

import { loadOrganizationOptions, loadUserMemberships } from './accountReads';

/** The organizations that would have no owner without `memberships`. */
export async function loadSoleOwnedOrganizations(
  context: Context,
  memberships: readonly Membership[],
): Promise<OrganizationOption[]> {
  const soleOwnerships: Membership[] = [];
  for (const membership of memberships) {
    const isOwner = membership.status === 'active' && membership.role === 'owner';
    if (isOwner && !(await findOtherOwner(context, membership))) soleOwnerships.push(membership);
  }
  return loadOrganizationOptions(context, soleOwnerships);
}

export const listSoleOwnedOrganizations: AccountQuery<'listSoleOwnedOrganizations'> = {
  permission: 'signedIn',
  async execute(context) {
    const memberships = await loadUserMemberships(context, context.caller.userId);
    return { organizations: await loadSoleOwnedOrganizations(context, memberships) };
  },
};
