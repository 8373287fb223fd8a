import { formatRequestTitle } from '@floorcall/domain/floorRequests/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { playHaptic } from '../../components/haptics';
import { showToast } from '../../components/toast';

import { subscribeToNewRequests } from './subscribeToNewRequests';

/** Announces each new request from the live floor, so that it needs no notification permission. */
export function FloorRequestAlerts(): ReactNode {
  const navigation = useNavigation();
  useEffect(
    () =>
      subscribeToNewRequests((request, otherCount) => {
        const title = formatRequestTitle(request);
        playHaptic('warning');
        showToast({
          tone: 'warning',
          message: otherCount > 0 ? `${title} and ${otherCount} more` : title,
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
