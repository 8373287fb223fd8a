import { DomainError } from '@floorcall/domain/errors/DomainError';
import {
  coversVenue,
  getMembershipId,
  hasPermission,
  isOrganizationPermission,
  isSessionRevoked,
  isVenuePermission,
  type MemberPermission,
} from '@floorcall/domain/memberships/permissions';
import type { Membership } from '@floorcall/domain/memberships/types';
import type { DocumentReference } from 'firebase-admin/firestore';

import { getVenueRefs } from '../database/refs';

import { scopeToVenue, type CallerScope, type Context, type VenueScope } from './context';
import type { UntypedDefinition } from './definitions';

/** A venue never changes organization, so an entry never becomes wrong. */
const organizationIdsByVenueId = new Map<string, string>();

function createAccessError({ caller }: CallerScope, permission: MemberPermission): DomainError {
  return new DomainError('noAccess', `userId ${caller.userId} lacks permission ${permission}`);
}

async function findOrganizationId(context: Context, venueId: string): Promise<string | undefined> {
  if (!organizationIdsByVenueId.has(venueId)) {
    const venue = await context.reader.get(context.rootRefs.venues.doc(venueId));
    if (venue) organizationIdsByVenueId.set(venueId, venue.organizationId);
  }
  return organizationIdsByVenueId.get(venueId);
}

/** A deleted account's token stays valid for up to an hour, and must not bring data back. */
async function assertAccountExists(
  { caller, reader, rootRefs }: Context & CallerScope,
  prefetchRefs: DocumentReference<unknown>[],
): Promise<void> {
  const userRef = rootRefs.users.doc(caller.userId);
  await reader.prefetch([userRef, ...prefetchRefs]);
  if ((await reader.get(userRef))?.deletedAt) {
    throw new DomainError('unauthenticated', `userId ${caller.userId} is deleted`);
  }
}

async function loadMembership(
  context: Context & CallerScope,
  organizationId: string,
  permission: MemberPermission,
  prefetchRefs: DocumentReference<unknown>[],
): Promise<Membership> {
  const { caller, reader, rootRefs } = context;
  const membershipRef = rootRefs.memberships.doc(getMembershipId(organizationId, caller.userId));
  await reader.prefetch([membershipRef, ...prefetchRefs]);
  const membership = await reader.get(membershipRef);
  if (
    membership?.status !== 'active' ||
    !hasPermission(membership.role, permission) ||
    isSessionRevoked(membership, caller.authenticatedAt)
  ) {
    throw createAccessError(context, permission);
  }
  return membership;
}

/**
 * Checks the caller's Membership against the definition's permission, and returns `context` with
 * the scope that the handler expects. `prefetchRefs` are read in the same round trip.
 */
export async function authorizeRequest<Base extends Context & CallerScope>(
  context: Base,
  definition: UntypedDefinition<Base, unknown>,
  input: { venueId?: string; organizationId?: string },
  prefetchRefs: DocumentReference<unknown>[] = [],
): Promise<Base & Partial<VenueScope>> {
  const { permission } = definition;
  const { reader, rootRefs } = context;
  const { venueId, organizationId } = input;

  if (isOrganizationPermission(permission)) {
    if (!organizationId) throw createAccessError(context, permission);
    return {
      ...context,
      membership: await loadMembership(context, organizationId, permission, prefetchRefs),
    };
  }
  if (!isVenuePermission(permission)) {
    await assertAccountExists(context, prefetchRefs);
    return context;
  }

  const venueOrganizationId = venueId && (await findOrganizationId(context, venueId));
  if (!venueId || !venueOrganizationId) throw createAccessError(context, permission);
  const venueRef = rootRefs.venues.doc(venueId);
  const handlerRefs =
    definition.getPrefetchRefs?.(
      getVenueRefs(rootRefs, venueId),
      input,
      rootRefs,
      context.caller.userId,
    ) ?? [];
  const membership = await loadMembership(context, venueOrganizationId, permission, [
    venueRef,
    ...prefetchRefs,
    ...handlerRefs,
  ]);
  const venue = await reader.get(venueRef);
  if (!venue || !coversVenue(membership, venue)) throw createAccessError(context, permission);
  return { ...scopeToVenue(context, venue), membership };
}
