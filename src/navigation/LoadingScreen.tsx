import type { ReactNode } from 'react';

import { Button } from '../components/Button';
import { LoadingState } from '../components/LoadStates';
import { Screen } from '../components/Screen';
import { Skeleton, SkeletonBlock } from '../components/Skeleton';
import { useServices } from '../services/services';
import { useIsOffline } from '../stores/connectionStore';
import { signOutUser } from '../stores/signOut';

/** Shown between sign-in and the first answer about the user's memberships. */
export function LoadingScreen(): ReactNode {
  const services = useServices();
  const isOffline = useIsOffline();
  return (
    <Screen
      footer={
        isOffline && (
          <Button label="Sign out" variant="secondary" onPress={() => signOutUser(services)} />
        )
      }
    >
      <LoadingState
        skeleton={
          <Skeleton>
            <SkeletonBlock width="45%" height={52} />
            <SkeletonBlock height={108} />
            <SkeletonBlock height={168} />
            <SkeletonBlock height={168} />
          </Skeleton>
        }
      />
    </Screen>
  );
}
