import type { OrganizationCommand } from '../pipeline/definitions';

import { cancelInviteCode, issueInvite } from './inviteWrites';
import { loadManagedInvite } from './membershipReads';

export const reissueInvite: OrganizationCommand<'reissueInvite'> = {
  permission: 'manageTeam',
  async execute(context, { membershipId }) {
    const invitation = await loadManagedInvite(context, membershipId);
    cancelInviteCode(context, invitation);
    return issueInvite(context, invitation, 'inviteReissued');
  },
};
