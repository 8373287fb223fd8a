import type { Team } from '@floorcall/domain/memberships/types';
import type { Venue } from '@floorcall/domain/venues/types';
import type { UseQueryResult } from '@tanstack/react-query';

import { useServerQuery } from '../../hooks/useFetch';
import { useAccess, useVenue } from '../../stores/sessionStore';

/** The team of the current venue's organization, as far as the user may see it. */
export function useTeam(): UseQueryResult<Team> {
  return useServerQuery('getTeam', { organizationId: useVenue().organizationId });
}

/** The user's venues in the current organization. */
export function useManagedVenues(): Venue[] {
  const { organizationId } = useVenue();
  return useAccess().venues.filter((venue) => venue.organizationId === organizationId);
}

export function useOrganizationName(): string {
  const { organizationId, name: venueName } = useVenue();
  return useAccess().organizations.find(({ id }) => id === organizationId)?.name ?? venueName;
}
