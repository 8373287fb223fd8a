import type { ReactNode } from 'react';

import type { VenueAccess } from '../../navigation/stack';

export type InsightsRouteParams = {
  OrganizationInsights: { organizationId: string };
};

export function renderOrganizationInsightsScreens(): ReactNode {
  return null;
}

export function renderInsightsScreens(_access: VenueAccess): ReactNode {
  return null;
}
