import { DomainError } from '@floorcall/domain/errors/DomainError';
import { isSameAccessGrant } from '@floorcall/domain/memberships/rules';
import type { AccessGrant, Membership } from '@floorcall/domain/memberships/types';

import type { Activity } from '../activity/activityWrites';
import type { OrganizationCommandContext } from '../pipeline/definitions';

import { findOtherOwner, loadCoveredVenueIds } from './membershipReads';
import { changeMembership } from './membershipWrites';

/**
 * Call it before `member` loses their role. Only an owner can remove another owner, and the
 * transaction has locked that caller's Membership, so only a caller's own removal needs the query.
 */
export async function assertOwnerRemains(
  context: OrganizationCommandContext,
  member: Membership,
): Promise<void> {
  if (member.role !== 'owner' || member.id !== context.membership.id) return;
  if (await findOtherOwner(context, member)) return;
  throw new DomainError('lastOwner', `membershipId ${member.id} is the only active owner`);
}

/** Gives `member` exactly `grant`. Returns the Activity for the venues whose access changed. */
export async function replaceAccessGrant(
  context: OrganizationCommandContext,
  member: Membership & { userId: string },
  grant: AccessGrant,
): Promise<Activity | null> {
  if (isSameAccessGrant(member, grant)) return null;
  const previousVenueIds = await loadCoveredVenueIds(context, member);
  const venueIds = await loadCoveredVenueIds(context, { ...member, ...grant });
  const isAffected = (venueId: string): boolean =>
    grant.role !== member.role || previousVenueIds.includes(venueId) !== venueIds.includes(venueId);
  await changeMembership(context, member, grant);
  return {
    action: 'membershipUpdated',
    targetId: member.id,
    venueIds: [...previousVenueIds, ...venueIds].filter(isAffected),
    details: { subjectUserId: member.userId, role: grant.role, previousRole: member.role },
  };
}
