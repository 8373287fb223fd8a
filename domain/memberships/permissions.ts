import { SECOND_MS, type EpochMs } from '../time/types';
import type { Venue } from '../venues/types';

import type { Membership, Role } from './types';

/** Checked against the Membership that covers the input's `venueId`. */
const VENUE_PERMISSION_ROLES = {
  deal: ['dealer'],
  operateFloor: ['owner', 'manager', 'supervisor'],
  manageVenue: ['owner', 'manager'],
  ownVenue: ['owner'],
} as const;

/** Checked against the Membership in the input's `organizationId`. */
const ORGANIZATION_PERMISSION_ROLES = {
  manageTeam: ['owner', 'manager'],
  viewInsights: ['owner', 'manager'],
  ownOrganization: ['owner'],
} as const;

export type VenuePermission = keyof typeof VENUE_PERMISSION_ROLES;
export type OrganizationPermission = keyof typeof ORGANIZATION_PERMISSION_ROLES;
export type MemberPermission = VenuePermission | OrganizationPermission;
/** Needs a signed-in caller and no Membership. `player` marks the companion player app's API. */
export type AccountPermission = 'signedIn' | 'player';
export type Permission = MemberPermission | AccountPermission;

const PERMISSION_ROLES: Record<MemberPermission, readonly Role[]> = {
  ...VENUE_PERMISSION_ROLES,
  ...ORGANIZATION_PERMISSION_ROLES,
};

export function isVenuePermission(permission: Permission): permission is VenuePermission {
  return permission in VENUE_PERMISSION_ROLES;
}

export function isOrganizationPermission(
  permission: Permission,
): permission is OrganizationPermission {
  return permission in ORGANIZATION_PERMISSION_ROLES;
}

export function hasPermission(role: Role, permission: MemberPermission): boolean {
  return PERMISSION_ROLES[permission].includes(role);
}

export function getMembershipId(organizationId: string, userId: string): string {
  return `${organizationId}_${userId}`;
}

export function coversVenue(
  membership: Membership,
  venue: Pick<Venue, 'id' | 'organizationId'>,
): boolean {
  return (
    membership.status === 'active' &&
    membership.organizationId === venue.organizationId &&
    (membership.role === 'owner' || membership.venueIds.includes(venue.id))
  );
}

/** True if the membership was revoked after the sign-in. `authenticatedAt` has no milliseconds. */
export function isSessionRevoked(membership: Membership, authenticatedAt: EpochMs): boolean {
  return membership.revokedAt !== null && membership.revokedAt >= authenticatedAt + SECOND_MS;
}
