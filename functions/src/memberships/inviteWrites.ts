import type { ActivityAction } from '@floorcall/domain/activity/types';
import { INVITE_LIFETIME_MS } from '@floorcall/domain/memberships/invites';
import type { InvitedMembership, Membership } from '@floorcall/domain/memberships/types';

import type { WriteContext } from '../pipeline/context';
import type { CommandOutcome, OrganizationCommandContext } from '../pipeline/definitions';

import { generateInviteCode, hashInviteCode } from './inviteCodes';
import { loadCoveredVenueIds } from './membershipReads';

type InviteFields = Pick<
  Membership,
  'id' | 'organizationId' | 'role' | 'venueIds' | 'invitedEmail'
>;

/** The code's document stays, so that its holder is told that it was cancelled. */
export function cancelInviteCode(
  { rootRefs, writes }: WriteContext,
  { invite }: InvitedMembership,
): void {
  writes.update(rootRefs.inviteCodes.doc(invite.codeHash), { status: 'cancelled' });
}

/** Writes the invite with a new code, in the caller's name. */
export async function issueInvite(
  context: OrganizationCommandContext,
  { id: membershipId, organizationId, role, venueIds, invitedEmail }: InviteFields,
  action: ActivityAction,
): Promise<CommandOutcome<'createInvite'>> {
  const { caller, now, rootRefs, writes } = context;
  const inviteCode = generateInviteCode();
  const codeHash = hashInviteCode(inviteCode);
  writes.set(rootRefs.memberships.doc(membershipId), {
    id: membershipId,
    userId: null,
    organizationId,
    venueIds,
    role,
    status: 'invited',
    invitedEmail,
    invite: { codeHash, expiresAt: now + INVITE_LIFETIME_MS, invitedByUserId: caller.userId },
    createdAt: now,
    revokedAt: null,
  });
  writes.set(rootRefs.inviteCodes.doc(codeHash), {
    id: codeHash,
    organizationId,
    membershipId,
    status: 'pending',
  });
  return {
    result: { inviteCode, membershipId },
    replayResult: { inviteCode: null, membershipId },
    activity: {
      action,
      targetId: membershipId,
      venueIds: await loadCoveredVenueIds(context, { organizationId, role, venueIds }),
      details: { role },
    },
  };
}
