import { getMembershipId } from '@floorcall/domain/memberships/permissions';

import type { AccountCommand } from '../pipeline/definitions';
import { ensureUser } from '../users/userWrites';

export const createOrganization: AccountCommand<'createOrganization'> = {
  permission: 'signedIn',
  async execute(context, { name }) {
    const { caller, now, rootRefs, writes } = context;
    await ensureUser(context);

    const organizationRef = rootRefs.organizations.doc();
    const organizationId = organizationRef.id;
    const membershipId = getMembershipId(organizationId, caller.userId);
    writes.set(organizationRef, {
      id: organizationId,
      name,
      ownerUserId: caller.userId,
      createdAt: now,
    });
    writes.set(rootRefs.memberships.doc(membershipId), {
      id: membershipId,
      userId: caller.userId,
      organizationId,
      venueIds: [],
      role: 'owner',
      status: 'active',
      invitedEmail: caller.email.toLowerCase(),
      invite: null,
      createdAt: now,
      revokedAt: null,
    });
    return { result: { organizationId }, activity: null };
  },
};
