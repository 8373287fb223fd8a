import type { Venue } from '@floorcall/domain/venues/types';

import { useAccess } from '../stores/sessionStore';

/** An organization's name and the user's venues in it. Both are empty once the user has left it. */
export function useOrganization(organizationId: string): { name?: string; venues: Venue[] } {
  const { organizations, venues } = useAccess();
  return {
    name: organizations.find(({ id }) => id === organizationId)?.name,
    venues: venues.filter((venue) => venue.organizationId === organizationId),
  };
}
