import type { Team } from '@floorcall/domain/memberships/types';
import type { Venue } from '@floorcall/domain/venues/types';
import type { UseQueryResult } from '@tanstack/react-query';

import { useServerQuery } from '../../hooks/useFetch';
import { useOrganization } from '../../hooks/useOrganization';
import { useVenue } from '../../stores/sessionStore';

/** The team of the current venue's organization, as far as the user may see it. */
export function useTeam(): UseQueryResult<Team> {
  return useServerQuery('getTeam', { organizationId: useVenue().organizationId });
}

/** The user's venues in the current organization. */
export function useManagedVenues(): Venue[] {
  return useOrganization(useVenue().organizationId).venues;
}

export function useOrganizationName(): string {
  const { organizationId, name: venueName } = useVenue();
  return useOrganization(organizationId).name ?? venueName;
}
