import { DomainError } from '@floorcall/domain/errors/DomainError';

import { logActivity } from '../activity/activityWrites';
import type { OrganizationCommand } from '../pipeline/definitions';

import { replaceAccessGrant } from './accessChanges';
import { loadActiveMember, loadCoveredVenueIds } from './membershipReads';

/** Makes the member an owner, and the caller a manager of every venue. */
export const transferOwnership: OrganizationCommand<'transferOwnership'> = {
  permission: 'ownOrganization',
  async execute(context, { organizationId, membershipId }) {
    const formerOwner = await loadActiveMember(context, context.membership.id);
    const successor = await loadActiveMember(context, membershipId);
    if (successor.id === formerOwner.id) {
      throw new DomainError(
        'ownershipTransferToSelf',
        `membershipId ${membershipId} is the caller`,
      );
    }

    const promotion = await replaceAccessGrant(context, successor, { role: 'owner', venueIds: [] });
    if (promotion) logActivity(context, promotion);
    const demotion = await replaceAccessGrant(context, formerOwner, {
      role: 'manager',
      venueIds: await loadCoveredVenueIds(context, formerOwner),
    });
    context.writes.update(context.rootRefs.organizations.doc(organizationId), {
      ownerUserId: successor.userId,
    });
    return { activity: demotion };
  },
};
