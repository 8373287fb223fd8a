import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import type { RouteProps } from './routes';

/**
 * Returns a function that opens an invite from any screen. It returns to Home first, since iOS
 * presents a screen that is pushed over a sheet as a modal.
 */
export function useOpenInvite(): (inviteCode: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (inviteCode) => navigation.dispatch(StackActions.popTo('Home', { inviteCode })),
    [navigation],
  );
}

/** Opens AcceptInvite for Home's `inviteCode`. */
export function useFollowInvite({ navigation, route: { params } }: RouteProps<'Home'>): void {
  const inviteCode = params && 'inviteCode' in params ? params.inviteCode : null;
  useEffect(() => {
    if (!inviteCode) return;
    navigation.replaceParams(undefined);
    navigation.navigate('AcceptInvite', { inviteCode });
  }, [inviteCode, navigation]);
}
