import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkOrganizationName } from '@floorcall/domain/privacy/rules';

import { loadCoveredVenueIds } from '../memberships/membershipReads';
import type { OrganizationCommand } from '../pipeline/definitions';

import { scheduleDeletion } from './pendingDeletions';

/**
 * Deletes everything that grants access, at once. `purgeOrganization` then deletes the records.
 * Memberships are deleted and not revoked, so that staff stay signed in to their other organizations.
 */
export const closeOrganization: OrganizationCommand<'closeOrganization'> = {
  permission: 'ownOrganization',
  async execute(context, { organizationId, confirmationName }) {
    const { reader, rootRefs, writes } = context;
    const organizationRef = rootRefs.organizations.doc(organizationId);
    const organization = await reader.get(organizationRef);
    if (!organization) throw new Error(`organizationId ${organizationId} does not exist`);
    throwIfRefused(checkOrganizationName(confirmationName, organization.name));

    const venueIds = await loadCoveredVenueIds(context, context.membership);
    const memberships = await reader.query(
      rootRefs.memberships.where('organizationId', '==', organizationId),
    );
    const openShifts = await reader.getAll(
      memberships.flatMap(({ userId }) => (userId ? rootRefs.openShifts.doc(userId) : [])),
    );

    writes.delete(organizationRef);
    for (const { id } of memberships) writes.delete(rootRefs.memberships.doc(id));
    for (const { id, venueId } of openShifts) {
      if (venueIds.includes(venueId)) writes.delete(rootRefs.openShifts.doc(id));
    }
    for (const venueId of venueIds) {
      writes.delete(rootRefs.venues.doc(venueId));
      writes.delete(rootRefs.venueSummaries.doc(venueId));
    }
    scheduleDeletion(context, { subject: 'organization', subjectId: organizationId, venueIds });
    return { activity: null };
  },
};
