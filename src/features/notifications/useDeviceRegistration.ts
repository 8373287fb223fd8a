import { useEffect } from 'react';

import { getBackoffDelay } from '../../services/backoff';
import { useServices } from '../../services/services';
import { useConnectionStore } from '../../stores/connectionStore';
import {
  requestPushPermissionOnce,
  saveDeviceToken,
  usePushPermissionStore,
} from '../../stores/pushRegistration';
import { useIdentity } from '../../stores/sessionStore';

import { usePushPermission } from './usePushPermission';

/** Asks for permission at the first sign-in, and saves the device's token whenever the app connects. */
export function useDeviceRegistration(): void {
  const services = useServices();
  const { userId } = useIdentity();
  const isGranted = usePushPermission() === 'granted';
  const isOnline = useConnectionStore((state) => state.status === 'online');

  useEffect(() => {
    void requestPushPermissionOnce(services.pushGateway);
    // Nothing follows the permission while this is unmounted, so the stored value would go stale.
    return () => usePushPermissionStore.setState({ permission: null });
  }, [services]);

  useEffect(() => {
    if (!isGranted || !isOnline) return;
    let isStopped = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function saveWithRetry(attemptIndex: number): void {
      saveDeviceToken(services, userId).catch(() => {
        if (isStopped) return;
        retryTimer = setTimeout(
          () => saveWithRetry(attemptIndex + 1),
          getBackoffDelay(attemptIndex),
        );
      });
    }

    saveWithRetry(0);
    return () => {
      isStopped = true;
      clearTimeout(retryTimer);
    };
  }, [services, userId, isGranted, isOnline]);
}
