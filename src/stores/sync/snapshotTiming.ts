import type { EpochMs } from '@floorcall/domain/time/types';
import { AppState } from 'react-native';

import { getServerTime } from '../clockStore';
import { useConnectionStore } from '../connectionStore';

/** When the data on screen was last known to be current. */
export function getSnapshotTime(): EpochMs {
  return useConnectionStore.getState().disconnectedAt ?? getServerTime();
}

/** Calls `handler` when the app goes offline or to the background. Returns the function that stops. */
export function subscribeToInterruptions(handler: () => void): () => void {
  const stopWatchingConnection = useConnectionStore.subscribe(({ status }) => {
    if (status === 'offline') handler();
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') handler();
  });
  return () => {
    stopWatchingConnection();
    appStateSubscription.remove();
  };
}
