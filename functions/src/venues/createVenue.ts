import { DomainError } from '@floorcall/domain/errors/DomainError';
import { getNextCutoff } from '@floorcall/domain/time/calendar';
import {
  DEFAULT_VENUE_SETTINGS,
  getVenueSearchPrefixes,
  MAX_VENUES_PER_ORGANIZATION,
  ZERO_VENUE_COUNTERS,
} from '@floorcall/domain/venues/rules';

import type { OrganizationCommand } from '../pipeline/definitions';

export const createVenue: OrganizationCommand<'createVenue'> = {
  permission: 'ownOrganization',
  async execute({ now, reader, rootRefs, writes }, input) {
    const venueCount = await reader.count(
      rootRefs.venues.where('organizationId', '==', input.organizationId),
    );
    if (venueCount >= MAX_VENUES_PER_ORGANIZATION) {
      throw new DomainError(
        'venueLimitReached',
        `organizationId ${input.organizationId} has ${venueCount} venues`,
        {
          limit: MAX_VENUES_PER_ORGANIZATION,
        },
      );
    }

    const venueRef = rootRefs.venues.doc();
    const venueId = venueRef.id;
    const nextCutoffAt = getNextCutoff(now, input.timeZone);
    writes.set(venueRef, {
      id: venueId,
      ...input,
      active: true,
      settings: DEFAULT_VENUE_SETTINGS,
      searchPrefixes: getVenueSearchPrefixes(input),
      createdAt: now,
      nextCutoffAt,
      nextDailyStatsAt: nextCutoffAt,
    });
    writes.set(rootRefs.venueSummaries.doc(venueId), {
      id: venueId,
      venueId,
      ...ZERO_VENUE_COUNTERS,
      entryCounts: {},
    });
    return {
      result: { venueId },
      activity: { action: 'venueCreated', targetId: venueId, venueIds: [venueId] },
    };
  },
};
