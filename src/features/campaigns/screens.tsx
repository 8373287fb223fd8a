import type { ReactNode } from 'react';

import type { VenueAccess } from '../../navigation/stack';

export type CampaignRouteParams = Record<never, never>;

export function renderCampaignScreens(_access: VenueAccess): ReactNode {
  return null;
}
