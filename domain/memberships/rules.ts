import { hasPermission } from './permissions';
import type { Membership, Role } from './types';
import { DomainError } from '../errors/DomainError';
import { DAY_MS } from '../time/types';

export const INVITE_LIFETIME_MS = 7 * DAY_MS;

/** Crockford's Base32. Sixteen of its characters hold 80 bits. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 16;

/** Ignores case and separators, and reads the letters I, L and O as the digits they resemble. */
export function normalizeInviteCode(inviteCode: string): string {
  return inviteCode
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/[IL]/g, '1')
    .replace(/O/g, '0');
}

/** `ABCD-EFGH-JKMN-PQRS` */
export function formatInviteCode(inviteCode: string): string {
  return normalizeInviteCode(inviteCode).replace(/(.{4})(?=.)/g, '$1-');
}

export function getAssignableRoles(actorRole: Role): Role[] {
  if (actorRole === 'owner') return ['owner', 'manager', 'supervisor', 'dealer'];
  return hasPermission(actorRole, 'manageTeam') ? ['supervisor', 'dealer'] : [];
}

/** Checks that `actor` may grant or withdraw `role` in every one of `venueIds`. */
export function checkAccessGrant(
  actor: Membership,
  role: Role,
  venueIds: readonly string[],
): DomainError | null {
  if (!getAssignableRoles(actor.role).includes(role)) {
    return new DomainError('roleNotAssignable', `role ${actor.role} cannot manage role ${role}`);
  }
  const foreignVenueId = venueIds.find((venueId) => !actor.venueIds.includes(venueId));
  if (actor.role !== 'owner' && foreignVenueId !== undefined) {
    return new DomainError(
      'venueNotAssignable',
      `membershipId ${actor.id} does not cover venueId ${foreignVenueId}`,
    );
  }
  return null;
}

/** Apple's private relay hides the address that the invite was sent to. */
export function matchesInvitedEmail(accountEmail: string, invitedEmail: string): boolean {
  const email = accountEmail.toLowerCase();
  return email === invitedEmail || email.endsWith('@privaterelay.appleid.com');
}
