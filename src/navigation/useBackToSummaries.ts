import { hasVenueSummaries } from '@floorcall/domain/memberships/access';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import { selectVenue, useAccess } from '../stores/sessionStore';

/** On Android, back from a venue's first tab returns to Venue Summaries for those who have it. */
export function useBackToSummaries(): void {
  const hasSummaries = useAccess().memberships.some(hasVenueSummaries);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !hasSummaries) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        selectVenue(null);
        return true;
      });
      return () => subscription.remove();
    }, [hasSummaries]),
  );
}
