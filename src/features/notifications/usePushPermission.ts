import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PushPermission } from '../../services/pushGateway';
import { useServices } from '../../services/services';

/** The system's notification permission, or null until it has been read. */
export function usePushPermission(): PushPermission | null {
  const { pushGateway } = useServices();
  const [permission, setPermission] = useState<PushPermission | null>(null);
  useEffect(() => {
    const readPermission = (): void => void pushGateway.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [pushGateway]);
  return permission;
}
