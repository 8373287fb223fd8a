import { DomainError, throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { getInviteStatus, isInvited } from '@floorcall/domain/memberships/invites';
import { getMembershipId } from '@floorcall/domain/memberships/permissions';
import { checkAccessGrant, isVisibleTo } from '@floorcall/domain/memberships/rules';
import type {
  InvitedMembership,
  InviteStatus,
  Membership,
} from '@floorcall/domain/memberships/types';
import type { Venue } from '@floorcall/domain/venues/types';

import type { Context, MemberScope } from '../pipeline/context';

type OrganizationGrant = Pick<Membership, 'organizationId' | 'role' | 'venueIds'>;

/** The venues of the organization that `access` covers. Ids of other organizations are dropped. */
async function loadCoveredVenues(
  { reader, rootRefs }: Context,
  access: OrganizationGrant,
): Promise<Venue[]> {
  if (access.role === 'owner') {
    return reader.query(rootRefs.venues.where('organizationId', '==', access.organizationId));
  }
  const venues = await reader.getAll(
    access.venueIds.map((venueId) => rootRefs.venues.doc(venueId)),
  );
  return venues.filter((venue) => venue.organizationId === access.organizationId);
}

export async function loadCoveredVenueIds(
  context: Context,
  access: OrganizationGrant,
): Promise<string[]> {
  return (await loadCoveredVenues(context, access)).map((venue) => venue.id);
}

export async function assertVenuesInOrganization(
  context: Context,
  access: OrganizationGrant,
): Promise<void> {
  if ((await loadCoveredVenues(context, access)).length < access.venueIds.length) {
    throw new DomainError(
      'venueNotAssignable',
      `venueIds are not all in organizationId ${access.organizationId}`,
    );
  }
}

/** A Membership that the caller may not see is reported like one that does not exist. */
async function findVisibleMembership(
  { membership: actor, reader, rootRefs }: Context & MemberScope,
  membershipId: string,
): Promise<Membership | undefined> {
  const subject = await reader.get(rootRefs.memberships.doc(membershipId));
  const isVisible = subject?.organizationId === actor.organizationId && isVisibleTo(actor, subject);
  return isVisible ? subject : undefined;
}

export async function loadActiveMember(
  context: Context & MemberScope,
  membershipId: string,
): Promise<Membership & { userId: string }> {
  const member = await findVisibleMembership(context, membershipId);
  if (member?.status !== 'active' || !member.userId) {
    throw new DomainError('memberNotFound', `membershipId ${membershipId} is not an active member`);
  }
  return { ...member, userId: member.userId };
}

/** Loads an invite whose role and venues the caller may grant. */
export async function loadManagedInvite(
  context: Context & MemberScope,
  membershipId: string,
): Promise<InvitedMembership> {
  const invitation = await findVisibleMembership(context, membershipId);
  if (!isInvited(invitation)) {
    throw new DomainError('inviteNotPending', `membershipId ${membershipId} is not an invite`);
  }
  throwIfRefused(checkAccessGrant(context.membership, invitation));
  return invitation;
}

export async function loadInviteStatus(
  { now, reader, rootRefs }: Context,
  invitation: InvitedMembership,
): Promise<InviteStatus> {
  const inviterId = getMembershipId(invitation.organizationId, invitation.invite.invitedByUserId);
  return getInviteStatus(invitation, await reader.get(rootRefs.memberships.doc(inviterId)), now);
}

/** The longest-serving active owner of the organization, other than `membership`. */
export async function findOtherOwner(
  { reader, rootRefs }: Context,
  membership: Membership,
): Promise<Membership | undefined> {
  const owners = await reader.query(
    rootRefs.memberships
      .where('organizationId', '==', membership.organizationId)
      .where('status', '==', 'active')
      .where('role', '==', 'owner'),
  );
  return owners
    .filter((owner) => owner.id !== membership.id)
    .sort((first, second) => first.createdAt - second.createdAt)[0];
}
