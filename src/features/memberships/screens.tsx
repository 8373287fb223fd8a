import type { ReactNode } from 'react';

import type { VenueAccess } from '../../navigation/stack';

export type MembershipRouteParams = {
  AcceptInvite: { inviteCode?: string } | undefined;
};

export function renderInviteScreens(): ReactNode {
  return null;
}

export function renderTeamScreens(_access: VenueAccess): ReactNode {
  return null;
}
