import { DomainError } from '@floorcall/domain/errors/DomainError';
import { isInvited, matchesInvitedEmail } from '@floorcall/domain/memberships/invites';
import { getMembershipId } from '@floorcall/domain/memberships/permissions';
import type { Membership } from '@floorcall/domain/memberships/types';

import type { AccountCommand, AccountCommandContext } from '../pipeline/definitions';
import { ensureUser } from '../users/userWrites';

import { hashInviteCode } from './inviteCodes';
import { loadCoveredVenueIds, loadInviteStatus } from './membershipReads';

async function loadPendingInvite(
  context: AccountCommandContext,
  codeHash: string,
): Promise<Membership> {
  const { reader, rootRefs } = context;
  const code = await reader.get(rootRefs.inviteCodes.doc(codeHash));
  if (!code) throw new DomainError('inviteNotFound', 'inviteCode matches no invite');
  if (code.status === 'used') {
    throw new DomainError('inviteUsed', 'inviteCode was already accepted');
  }
  const invitation = await reader.get(rootRefs.memberships.doc(code.membershipId));
  if (!isInvited(invitation) || invitation.invite.codeHash !== codeHash) {
    throw new DomainError('inviteCancelled', 'inviteCode was cancelled or reissued');
  }
  const status = await loadInviteStatus(context, invitation);
  if (status === 'expired') {
    throw new DomainError('inviteExpired', `inviteCode expired at ${invitation.invite.expiresAt}`);
  }
  if (status === 'unauthorized') {
    throw new DomainError('inviteUnauthorized', 'invitedByUserId can no longer grant this access');
  }
  return invitation;
}

export const acceptInvite: AccountCommand<'acceptInvite'> = {
  permission: 'signedIn',
  async execute(context, { inviteCode }) {
    const { caller, now, reader, rootRefs, writes } = context;
    const codeHash = hashInviteCode(inviteCode);
    const invitation = await loadPendingInvite(context, codeHash);
    if (!matchesInvitedEmail(caller.email, invitation.invitedEmail)) {
      throw new DomainError(
        'inviteEmailMismatch',
        `email of userId ${caller.userId} is not invitedEmail`,
      );
    }
    const membershipId = getMembershipId(invitation.organizationId, caller.userId);
    const previousMembership = await reader.get(rootRefs.memberships.doc(membershipId));
    if (previousMembership?.status === 'active') {
      throw new DomainError('alreadyMember', `membershipId ${membershipId} is already active`);
    }
    await ensureUser(context);

    writes.set(rootRefs.memberships.doc(membershipId), {
      ...invitation,
      id: membershipId,
      userId: caller.userId,
      status: 'active',
      invite: null,
      createdAt: now,
      revokedAt: previousMembership?.revokedAt ?? null,
    });
    writes.delete(rootRefs.memberships.doc(invitation.id));
    writes.update(rootRefs.inviteCodes.doc(codeHash), { status: 'used' });
    return {
      result: { membershipId },
      activity: {
        action: 'inviteAccepted',
        targetId: membershipId,
        venueIds: await loadCoveredVenueIds(context, invitation),
        details: { role: invitation.role, subjectUserId: caller.userId },
      },
    };
  },
};
