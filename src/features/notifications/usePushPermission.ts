import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { PushPermission } from '../../services/pushGateway';
import { useServices } from '../../services/services';
import { refreshPushPermission, usePushPermissionStore } from '../../stores/pushRegistration';

/** The system's notification permission, or null until it has been read. */
export function usePushPermission(): PushPermission | null {
  const { pushGateway } = useServices();
  useEffect(() => {
    void refreshPushPermission(pushGateway);
    // The user may come back from the system settings.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPushPermission(pushGateway);
    });
    return () => subscription.remove();
  }, [pushGateway]);
  return usePushPermissionStore((state) => state.permission);
}
