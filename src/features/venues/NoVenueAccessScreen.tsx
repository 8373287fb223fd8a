import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HomeHeader } from '../../components/Headers';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useIdentity } from '../../stores/sessionStore';

export function NoVenueAccessScreen(): ReactNode {
  const navigation = useNavigation();
  const { email } = useIdentity();
  return (
    <Screen
      header={<HomeHeader title="Welcome" scopeName={email} />}
      footer={
        <>
          <Button
            label="Enter an invite code"
            onPress={() => navigation.navigate('AcceptInvite')}
          />
          <Button
            label="Create an organization"
            variant="secondary"
            onPress={() => navigation.navigate('CreateOrganization')}
          />
        </>
      }
    >
      <ScreenScrollView>
        <EmptyState
          picture="key-outline"
          tone="accent"
          title="No venue access. Ask your manager for an invite."
          message="If you run your own card room, create an organization and add its first venue."
        />
      </ScreenScrollView>
    </Screen>
  );
}
