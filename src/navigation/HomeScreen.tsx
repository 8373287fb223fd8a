import type { ReactNode } from 'react';

import { DealerHomeScreen } from '../features/dealers/DealerHomeScreen';
import { NotificationSync } from '../features/notifications/NotificationSync';
import { NoVenueAccessScreen } from '../features/venues/NoVenueAccessScreen';
import { VenueSummariesScreen } from '../features/venues/VenueSummariesScreen';
import { useAccess, useHasPermission, useSessionStore } from '../stores/sessionStore';

import { useFollowInvite } from './inviteDestination';
import type { RouteProps } from './routes';
import { useFollowDestination } from './venueDestination';
import { WorkspaceTabs } from './WorkspaceTabs';

function HomeContent(): ReactNode {
  const hasMembership = useAccess().memberships.length > 0;
  const venueId = useSessionStore((state) => state.currentVenueId);
  const isDealer = useHasPermission('deal');
  if (!hasMembership) return <NoVenueAccessScreen />;
  if (!venueId) return <VenueSummariesScreen />;
  return isDealer ? <DealerHomeScreen key={venueId} /> : <WorkspaceTabs key={venueId} />;
}

/** The bottom of the stack. It is not mounted while the lobby board shows. */
export function HomeScreen(props: RouteProps<'Home'>): ReactNode {
  useFollowDestination(props);
  useFollowInvite(props);
  return (
    <>
      <HomeContent />
      <NotificationSync />
    </>
  );
}
