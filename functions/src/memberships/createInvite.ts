import { DomainError, throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkAccessGrant, INVITE_LIFETIME_MS } from '@floorcall/domain/memberships/rules';

import { generateInviteCode, hashInviteCode } from './inviteCodes';
import { loadCoveredVenues } from './membershipReads';
import type { OrganizationCommand } from '../pipeline/definitions';

export const createInvite: OrganizationCommand<'createInvite'> = {
  permission: 'manageTeam',
  async execute(context, input) {
    const { caller, membership, now, rootRefs, writes } = context;
    const { organizationId, email, role } = input;
    const venueIds = role === 'owner' ? [] : [...new Set(input.venueIds)];
    throwIfRefused(checkAccessGrant(membership, role, venueIds));
    const venues = await loadCoveredVenues(context, { organizationId, role, venueIds });
    if (venues.length < venueIds.length) {
      throw new DomainError(
        'venueNotAssignable',
        `venueIds are not all in organizationId ${organizationId}`,
      );
    }

    const inviteCode = generateInviteCode();
    const codeHash = hashInviteCode(inviteCode);
    const membershipRef = rootRefs.memberships.doc();
    const membershipId = membershipRef.id;
    writes.set(membershipRef, {
      id: membershipId,
      userId: null,
      organizationId,
      venueIds,
      role,
      status: 'invited',
      invitedEmail: email,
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
        action: 'inviteCreated',
        targetId: membershipId,
        venueIds: venues.map((venue) => venue.id),
        details: { role },
      },
    };
  },
};
