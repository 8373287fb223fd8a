import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import {
  checkAccessChange,
  normalizeAccessGrant,
  partitionVenueIds,
} from '@floorcall/domain/memberships/rules';

import type { OrganizationCommand } from '../pipeline/definitions';

import { assertOwnerRemains, replaceAccessGrant } from './accessChanges';
import { assertVenuesInOrganization, loadActiveMember } from './membershipReads';

/** `venueIds` replaces the member's access within the caller's venues; the rest is retained. */
export const updateMembership: OrganizationCommand<'updateMembership'> = {
  permission: 'manageTeam',
  async execute(context, input) {
    const actor = context.membership;
    const member = await loadActiveMember(context, input.membershipId);
    const { role, venueIds } = normalizeAccessGrant(input);
    const { otherVenueIds } = partitionVenueIds(actor, member.venueIds);
    const hasOtherVenues = otherVenueIds.length > 0;
    throwIfRefused(
      checkAccessChange(actor, { role: member.role, hasOtherVenues }, { role, venueIds }),
    );
    await assertVenuesInOrganization(context, { ...member, role, venueIds });
    if (role !== member.role) await assertOwnerRemains(context, member);

    const grant = { role, venueIds: [...otherVenueIds, ...venueIds] };
    return { activity: await replaceAccessGrant(context, member, grant) };
  },
};
