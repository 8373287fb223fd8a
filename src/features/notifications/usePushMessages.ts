import { findPushVenue } from '@floorcall/domain/notifications/rules';
import type { PushData } from '@floorcall/domain/notifications/types';
import { useEffect } from 'react';

import { showToast } from '../../components/toast';
import type { VenueDestination } from '../../navigation/routes';
import { useOpenDestination } from '../../navigation/venueDestination';
import type { IncomingPushMessage } from '../../services/pushGateway';
import { useServices } from '../../services/services';
import { useSessionStore } from '../../stores/sessionStore';

function getPushDestination({ venueId, screen }: PushData): VenueDestination {
  return screen === 'Requests' ? { venueId, tab: { screen } } : { venueId };
}

/** Opens the venue and screen of a tapped notification, and announces one from another venue. */
export function usePushMessages(): void {
  const { pushGateway } = useServices();
  const openDestination = useOpenDestination();

  useEffect(() => {
    function handleMessage({ title, data, isOpened }: IncomingPushMessage): void {
      const { access, currentVenueId } = useSessionStore.getState();
      const venue = access && data && findPushVenue(access, data);
      if (!venue) return;
      const destination = getPushDestination(data);
      if (isOpened) return openDestination(destination);
      // The open venue's screens announce their own changes.
      if (venue.id === currentVenueId) return;
      showToast({
        message: `${venue.name}: ${title}`,
        tone: 'warning',
        action: { label: 'View', onPress: () => openDestination(destination) },
      });
    }

    return pushGateway.onMessage(handleMessage);
  }, [pushGateway, openDestination]);
}
