import { DomainError } from '@floorcall/domain/errors/DomainError';

import { loadCoveredVenueIds } from '../memberships/membershipReads';
import type { OrganizationCommand } from '../pipeline/definitions';

export const completePrivacyRequest: OrganizationCommand<'completePrivacyRequest'> = {
  permission: 'ownOrganization',
  async execute(context, { organizationId, requestId, response }) {
    const { membership, now, reader, rootRefs, writes } = context;
    const requestRef = rootRefs.privacyRequests.doc(requestId);
    const request = await reader.get(requestRef);
    if (request?.organizationId !== organizationId) {
      throw new DomainError(
        'privacyRequestNotFound',
        `requestId ${requestId} is not in organizationId ${organizationId}`,
      );
    }
    if (request.status === 'completed') {
      throw new DomainError(
        'privacyRequestAlreadyCompleted',
        `requestId ${requestId} is completed`,
      );
    }

    writes.update(requestRef, { status: 'completed', completedAt: now, response });

    return {
      // Managers read the log, so the entry does not say who asked.
      activity: {
        action: 'privacyRequestCompleted',
        targetId: requestId,
        venueIds: await loadCoveredVenueIds(context, membership),
      },
    };
  },
};
