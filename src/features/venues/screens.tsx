import type { ReactNode } from 'react';

import type { VenueAccess } from '../../navigation/stack';

export type VenueRouteParams = {
  CreateOrganization: undefined;
  VenueSwitcher: undefined;
  VenueSettings: undefined;
};

export function renderOrganizationScreens(): ReactNode {
  return null;
}

export function renderVenueScreens(_access: VenueAccess): ReactNode {
  return null;
}
