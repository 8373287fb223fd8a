import { checkRecentSignIn } from '@floorcall/domain/auth/rules';
import { DomainError, throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { isInvited } from '@floorcall/domain/memberships/invites';
import { createDeletedUser } from '@floorcall/domain/users/rules';

import { cancelInviteCode } from '../memberships/inviteWrites';
import { loadCoveredVenueIds } from '../memberships/membershipReads';
import { endMembership } from '../memberships/membershipWrites';
import type { AccountCommand, AccountCommandContext } from '../pipeline/definitions';

import { loadUserMemberships } from './accountReads';
import { scheduleDeletion } from './pendingDeletions';
import { loadSoleOwnedOrganizations } from './soleOwnership';

/** Done in the transaction, since nothing that outlives it may hold the email to search by. */
async function deleteInvites(context: AccountCommandContext): Promise<void> {
  const { caller, reader, rootRefs, writes } = context;
  const invitations = await reader.query(
    rootRefs.memberships
      .where('invitedEmail', '==', caller.email.toLowerCase())
      .where('userId', '==', null),
  );
  for (const invitation of invitations.filter(isInvited)) {
    cancelInviteCode(context, invitation);
    writes.delete(rootRefs.memberships.doc(invitation.id));
  }
}

/** Ends all access at once. `purgeAccount` then removes the sign-in and the remaining data. */
export const deleteAccount: AccountCommand<'deleteAccount'> = {
  permission: 'signedIn',
  async execute(context) {
    const { caller, now, rootRefs, writes } = context;
    const { userId } = caller;
    throwIfRefused(checkRecentSignIn(caller, now));
    const memberships = await loadUserMemberships(context, userId);
    const [soleOwned] = await loadSoleOwnedOrganizations(context, memberships);
    if (soleOwned) {
      throw new DomainError(
        'soleOwnerNotDeletable',
        `userId ${userId} is the only owner of organizationId ${soleOwned.organizationId}`,
        { organizationName: soleOwned.name },
      );
    }

    const venueIds: string[] = [];
    for (const membership of memberships) {
      writes.update(rootRefs.memberships.doc(membership.id), { invitedEmail: '' });
      if (membership.status !== 'active') continue;
      await endMembership(context, membership);
      venueIds.push(...(await loadCoveredVenueIds(context, membership)));
    }
    await deleteInvites(context);
    writes.set(rootRefs.users.doc(userId), createDeletedUser(userId, now));
    scheduleDeletion(context, { subject: 'account', subjectId: userId, venueIds: [] });
    return {
      activity: {
        action: 'accountDeleted',
        targetId: userId,
        venueIds,
        details: { subjectUserId: userId },
      },
    };
  },
};
