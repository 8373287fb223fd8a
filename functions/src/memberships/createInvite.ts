import { DomainError, throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { isInvited } from '@floorcall/domain/memberships/invites';
import { checkAccessGrant, normalizeAccessGrant } from '@floorcall/domain/memberships/rules';

import type { OrganizationCommand, OrganizationCommandContext } from '../pipeline/definitions';

import { getInviteMembershipId } from './inviteCodes';
import { cancelInviteCode, issueInvite } from './inviteWrites';
import { assertVenuesInOrganization, loadInviteStatus } from './membershipReads';

/** Needs no lock, since `acceptInvite` also refuses an active member. */
async function assertNotMember(
  { lockFreeReader, membership, rootRefs }: OrganizationCommandContext,
  email: string,
): Promise<void> {
  const members = await lockFreeReader.query(
    rootRefs.memberships
      .where('organizationId', '==', membership.organizationId)
      .where('invitedEmail', '==', email)
      .where('status', '==', 'active'),
  );
  if (members.length > 0) {
    throw new DomainError('inviteeAlreadyMember', 'email belongs to an active Membership');
  }
}

/** A valid invite is replaced only by someone who could have cancelled it. */
async function cancelPreviousInvite(
  context: OrganizationCommandContext,
  membershipId: string,
): Promise<void> {
  const previousInvite = await context.reader.get(context.rootRefs.memberships.doc(membershipId));
  if (!isInvited(previousInvite)) return;
  const isManagedByCaller = checkAccessGrant(context.membership, previousInvite) === null;
  if (!isManagedByCaller && (await loadInviteStatus(context, previousInvite)) === 'pending') {
    throw new DomainError(
      'inviteeAlreadyInvited',
      'email has an invite that the caller cannot cancel',
    );
  }
  cancelInviteCode(context, previousInvite);
}

export const createInvite: OrganizationCommand<'createInvite'> = {
  permission: 'manageTeam',
  async execute(context, input) {
    const { organizationId, email } = input;
    const grant = { organizationId, ...normalizeAccessGrant(input) };
    const membershipId = getInviteMembershipId(organizationId, email);
    throwIfRefused(checkAccessGrant(context.membership, grant));
    await assertVenuesInOrganization(context, grant);
    await assertNotMember(context, email);

    await cancelPreviousInvite(context, membershipId);
    return issueInvite(
      context,
      { ...grant, id: membershipId, invitedEmail: email },
      'inviteCreated',
    );
  },
};
