import { formatRequestTitle } from '@floorcall/domain/floorRequests/rules';
import type { FloorRequest } from '@floorcall/domain/floorRequests/types';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { playHaptic } from '../../components/haptics';
import { showToast } from '../../components/toast';
import { useFloorStore, type FloorState } from '../../stores/floorStore';

/** None while a floor first loads, since its requests are not new. */
function getNewRequests(floor: FloorState, previousFloor: FloorState): FloorRequest[] {
  const hadFloor = previousFloor.status === 'live' || previousFloor.status === 'saved';
  if (!hadFloor || floor.floorRequests === previousFloor.floorRequests) return [];
  return [...floor.floorRequests.values()].filter(
    (request) => request.status === 'open' && !previousFloor.floorRequests.has(request.id),
  );
}

/** Announces each new request from the live floor, so that it needs no notification permission. */
export function FloorRequestAlerts(): ReactNode {
  const navigation = useNavigation();
  useEffect(
    () =>
      useFloorStore.subscribe((floor, previousFloor) => {
        const [request, ...otherRequests] = getNewRequests(floor, previousFloor);
        if (!request) return;
        const title = formatRequestTitle(request);
        playHaptic('warning');
        showToast({
          tone: 'warning',
          message: otherRequests.length > 0 ? `${title} and ${otherRequests.length} more` : title,
          action: {
            label: 'View',
            onPress: () => navigation.navigate('Home', { screen: 'Requests' }, { pop: true }),
          },
        });
      }),
    [navigation],
  );
  return null;
}
