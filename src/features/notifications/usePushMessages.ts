import { findPushVenue } from '@floorcall/domain/notifications/rules';
import type { PushData } from '@floorcall/domain/notifications/types';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { showToast } from '../../components/toast';
import type { IncomingPushMessage } from '../../services/pushGateway';
import { useServices } from '../../services/services';
import { selectVenue, useSessionStore } from '../../stores/sessionStore';

/** Opens the venue and screen of a tapped notification, and announces one from another venue. */
export function usePushMessages(): void {
  const { pushGateway } = useServices();
  const navigation = useNavigation();
  const [destination, setDestination] = useState<PushData | null>(null);

  useEffect(() => {
    function openDestination(data: PushData): void {
      selectVenue(data.venueId);
      setDestination({ ...data });
    }

    function handleMessage({ title, data, isOpened }: IncomingPushMessage): void {
      const { access, currentVenueId } = useSessionStore.getState();
      const venue = access && data && findPushVenue(access, data);
      if (!venue) return;
      if (isOpened) return openDestination(data);
      // The open venue's screens announce their own changes.
      if (venue.id === currentVenueId) return;
      showToast({
        message: `${venue.name}: ${title}`,
        tone: 'warning',
        action: { label: 'View', onPress: () => openDestination(data) },
      });
    }

    return pushGateway.onMessage(handleMessage);
  }, [pushGateway]);

  // In an effect, so that the tabs of the selected venue are mounted first.
  useEffect(() => {
    if (!destination) return;
    const params = destination.screen === 'Requests' ? { screen: 'Requests' } : undefined;
    navigation.dispatch(StackActions.popTo('Home', params));
  }, [destination, navigation]);
}
