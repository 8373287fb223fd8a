import type { EpochMs } from '../time/types';

export const ROLES = ['owner', 'manager', 'supervisor', 'dealer'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  manager: 'Manager',
  supervisor: 'Supervisor',
  dealer: 'Dealer',
};

export interface Membership {
  /** `getMembershipId(organizationId, userId)`, or one id per address while `status` is `invited`. */
  id: string;
  userId: string | null;
  organizationId: string;
  /** Empty for an owner, who covers every venue of the organization. */
  venueIds: string[];
  role: Role;
  status: 'invited' | 'active' | 'revoked';
  invitedEmail: string;
  /** Set while `status` is `invited`. */
  invite: { codeHash: string; expiresAt: EpochMs; invitedByUserId: string } | null;
  createdAt: EpochMs;
  /** Outlives a later invite, so that tokens from before the revocation stay refused. */
  revokedAt: EpochMs | null;
}

/** A Membership whose `status` is `invited`. */
export type InvitedMembership = Membership & { invite: NonNullable<Membership['invite']> };

/** Its id is the SHA-256 of the normalized code. */
export interface InviteCode {
  id: string;
  organizationId: string;
  membershipId: string;
  status: 'pending' | 'used' | 'cancelled';
}

/** A role, and the venues that it applies in. */
export type AccessGrant = Pick<Membership, 'role' | 'venueIds'>;

/** A Membership as the caller of `getTeam` may see it: `venueIds` holds only the caller's venues. */
export interface TeamEntry extends AccessGrant {
  membershipId: string;
  email: string;
  /** The Membership also covers a venue that the caller does not. */
  hasOtherVenues: boolean;
  createdAt: EpochMs;
}

export interface TeamMember extends TeamEntry {
  userId: string;
  displayName: string;
  /** The venue of a dealer's open shift, if it is one of the caller's. */
  shiftVenueId: string | null;
}

/** `unauthorized` means that the inviter can no longer grant the invite's access. */
export type InviteStatus = 'pending' | 'expired' | 'unauthorized';

export interface TeamInvite extends TeamEntry {
  status: InviteStatus;
  expiresAt: EpochMs;
}

export interface Team {
  members: TeamMember[];
  invites: TeamInvite[];
}
