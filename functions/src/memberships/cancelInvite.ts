import type { OrganizationCommand } from '../pipeline/definitions';

import { cancelInviteCode } from './inviteWrites';
import { loadCoveredVenueIds, loadManagedInvite } from './membershipReads';

export const cancelInvite: OrganizationCommand<'cancelInvite'> = {
  permission: 'manageTeam',
  async execute(context, { membershipId }) {
    const invitation = await loadManagedInvite(context, membershipId);
    cancelInviteCode(context, invitation);
    context.writes.delete(context.rootRefs.memberships.doc(membershipId));
    return {
      activity: {
        action: 'inviteCancelled',
        targetId: membershipId,
        venueIds: await loadCoveredVenueIds(context, invitation),
        details: { role: invitation.role },
      },
    };
  },
};
