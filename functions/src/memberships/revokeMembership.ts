import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkRoleAssignable, partitionVenueIds } from '@floorcall/domain/memberships/rules';

import type { OrganizationCommand } from '../pipeline/definitions';

import { assertOwnerRemains, replaceAccessGrant } from './accessChanges';
import { loadActiveMember, loadCoveredVenueIds } from './membershipReads';
import { endMembership } from './membershipWrites';

/** A member who also works outside the caller's venues loses only the caller's. */
export const revokeMembership: OrganizationCommand<'revokeMembership'> = {
  permission: 'manageTeam',
  async execute(context, { membershipId }) {
    const member = await loadActiveMember(context, membershipId);
    throwIfRefused(checkRoleAssignable(context.membership, member.role));
    await assertOwnerRemains(context, member);

    const { otherVenueIds } = partitionVenueIds(context.membership, member.venueIds);
    if (otherVenueIds.length > 0) {
      const grant = { role: member.role, venueIds: otherVenueIds };
      return { activity: await replaceAccessGrant(context, member, grant) };
    }
    await endMembership(context, member);
    context.afterCommit(({ dependencies }) => dependencies.auth.revokeRefreshTokens(member.userId));
    return {
      activity: {
        action: 'membershipRevoked',
        targetId: membershipId,
        venueIds: await loadCoveredVenueIds(context, member),
        details: { subjectUserId: member.userId, role: member.role },
      },
    };
  },
};
