import { DomainError } from '../errors/DomainError';

import { hasPermission } from './permissions';
import { includesVenue } from './team';
import type { AccessGrant, Role, TeamEntry } from './types';

export function getAssignableRoles(actorRole: Role): Role[] {
  if (actorRole === 'owner') return ['owner', 'manager', 'supervisor', 'dealer'];
  return hasPermission(actorRole, 'manageTeam') ? ['supervisor', 'dealer'] : [];
}

/** Drops repeated venues, and all of an owner's, who covers every venue. */
export function normalizeAccessGrant({ role, venueIds }: AccessGrant): AccessGrant {
  return { role, venueIds: role === 'owner' ? [] : [...new Set(venueIds)] };
}

/** Divides `venueIds` into those that `actor` covers and the rest. */
export function partitionVenueIds(
  actor: AccessGrant,
  venueIds: readonly string[],
): { sharedVenueIds: string[]; otherVenueIds: string[] } {
  return {
    sharedVenueIds: venueIds.filter((venueId) => includesVenue(actor, venueId)),
    otherVenueIds: venueIds.filter((venueId) => !includesVenue(actor, venueId)),
  };
}

/** A manager sees the owners, and the people who share a venue with them. */
export function isVisibleTo(actor: AccessGrant, subject: AccessGrant): boolean {
  return (
    actor.role === 'owner' ||
    subject.role === 'owner' ||
    partitionVenueIds(actor, subject.venueIds).sharedVenueIds.length > 0
  );
}

export function checkRoleAssignable(actor: AccessGrant, role: Role): DomainError | null {
  if (getAssignableRoles(actor.role).includes(role)) return null;
  return new DomainError('roleNotAssignable', `role ${actor.role} cannot manage role ${role}`);
}

/** Checks that `actor` may give or withdraw the whole of `grant`. */
export function checkAccessGrant(actor: AccessGrant, grant: AccessGrant): DomainError | null {
  const roleRefusal = checkRoleAssignable(actor, grant.role);
  if (roleRefusal) return roleRefusal;
  if (partitionVenueIds(actor, grant.venueIds).otherVenueIds.length === 0) return null;
  return new DomainError('venueNotAssignable', 'venueIds holds a venue that the caller lacks');
}

/** A role applies in all of a member's venues, so changing it needs authority over all of them. */
export function checkAccessChange(
  actor: AccessGrant,
  member: Pick<TeamEntry, 'role' | 'hasOtherVenues'>,
  grant: AccessGrant,
): DomainError | null {
  const refusal = checkRoleAssignable(actor, member.role) ?? checkAccessGrant(actor, grant);
  if (refusal) return refusal;
  if (grant.role === member.role || !member.hasOtherVenues) return null;
  return new DomainError(
    'memberHasOtherVenues',
    `role ${member.role} also applies in a venue that the caller lacks`,
  );
}

export function isSameAccessGrant(first: AccessGrant, second: AccessGrant): boolean {
  return (
    first.role === second.role &&
    first.venueIds.length === second.venueIds.length &&
    first.venueIds.every((venueId) => second.venueIds.includes(venueId))
  );
}

export function canManageInvite(actor: AccessGrant, invite: TeamEntry): boolean {
  return !invite.hasOtherVenues && checkRoleAssignable(actor, invite.role) === null;
}
