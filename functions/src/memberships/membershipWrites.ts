import { coversVenue } from '@floorcall/domain/memberships/permissions';
import type { Membership } from '@floorcall/domain/memberships/types';

import { findOpenShift } from '../dealers/shiftReads';
import { closeShift } from '../dealers/shiftWrites';
import type { WriteContext } from '../pipeline/context';

import { findOtherOwner } from './membershipReads';

/** Closes the member's open shift in this organization, unless `membership` still allows it. */
async function closeUnauthorizedShift(
  context: WriteContext,
  membership: Membership,
): Promise<void> {
  const shift = membership.userId && (await findOpenShift(context, membership.userId));
  if (!shift) return;
  const venue = await context.reader.get(context.rootRefs.venues.doc(shift.venueId));
  if (venue?.organizationId !== membership.organizationId) return;
  if (membership.role === 'dealer' && coversVenue(membership, venue)) return;
  await closeShift(context, shift);
}

/** Points `Organization.ownerUserId` to another owner, if it names this former owner. */
async function reassignOwnerUserId(context: WriteContext, formerOwner: Membership): Promise<void> {
  const organizationRef = context.rootRefs.organizations.doc(formerOwner.organizationId);
  const organization = await context.reader.get(organizationRef);
  if (organization?.ownerUserId !== formerOwner.userId) return;
  const ownerUserId = (await findOtherOwner(context, formerOwner))?.userId;
  if (ownerUserId) context.writes.update(organizationRef, { ownerUserId });
}

/**
 * Changes an active Membership, with the shift and the `ownerUserId` that depend on it. The caller
 * checks with `findOtherOwner` that the organization keeps an owner.
 */
export async function changeMembership(
  context: WriteContext,
  membership: Membership,
  changes: Partial<Pick<Membership, 'role' | 'venueIds' | 'status' | 'revokedAt'>>,
): Promise<void> {
  const changedMembership = { ...membership, ...changes };
  const isOwner = changedMembership.status === 'active' && changedMembership.role === 'owner';
  context.writes.update(context.rootRefs.memberships.doc(membership.id), changes);
  if (membership.role === 'dealer') await closeUnauthorizedShift(context, changedMembership);
  if (membership.role === 'owner' && !isOwner) await reassignOwnerUserId(context, membership);
}

/** Revokes an active Membership. It leaves the user's refresh tokens to the caller. */
export function endMembership(context: WriteContext, membership: Membership): Promise<void> {
  return changeMembership(context, membership, { status: 'revoked', revokedAt: context.now });
}
