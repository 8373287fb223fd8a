import { MINUTE_MS } from '@floorcall/domain/time/types';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsOffline } from '../../stores/connectionStore';

/** Refetches every minute while the screen is in view, since history is never listened to. */
export function useAutoRefresh(refetch: () => unknown, isEnabled: boolean): void {
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  useEffect(() => {
    if (!isEnabled || !isFocused || isOffline) return undefined;
    const timer = setInterval(() => AppState.currentState === 'active' && refetch(), MINUTE_MS);
    return () => clearInterval(timer);
  }, [refetch, isEnabled, isFocused, isOffline]);
}
