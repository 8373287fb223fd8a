import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { selectVenue, useSessionStore } from '../stores/sessionStore';

import type { RouteProps, VenueDestination } from './routes';

export function getTeamDestination(venueId: string): VenueDestination {
  return { venueId, tab: { screen: 'Manage', params: { view: 'team' } } };
}

/**
 * Returns a function that opens a venue from any screen. It returns to Home first, since changing
 * the venue would close an editor without its discard question.
 */
export function useOpenDestination(): (destination: VenueDestination) => void {
  const navigation = useNavigation();
  return useCallback(
    (destination) => navigation.dispatch(StackActions.popTo('Home', { destination })),
    [navigation],
  );
}

/** Selects the venue of Home's `destination`, and then its tab once that venue's tabs are mounted. */
export function useFollowDestination({ navigation, route: { params } }: RouteProps<'Home'>): void {
  const destination = params && 'destination' in params ? params.destination : null;
  const currentVenueId = useSessionStore((state) => state.currentVenueId);

  useEffect(() => {
    if (!destination) return;
    if (destination.venueId === currentVenueId)
      navigation.dispatch(StackActions.popTo('Home', destination.tab));
    else selectVenue(destination.venueId);
  }, [destination, currentVenueId, navigation]);
}
