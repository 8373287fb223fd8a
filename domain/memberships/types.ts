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
  /** `getMembershipId(organizationId, userId)`, or a generated id while `status` is `invited`. */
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

/** Its id is the SHA-256 of the normalized code. */
export interface InviteCode {
  id: string;
  organizationId: string;
  membershipId: string;
  status: 'pending' | 'used' | 'cancelled';
}
