import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { BackHeader } from '../../components/Headers';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { RouteProps } from '../../navigation/routes';

import { AccountSection } from './AccountSection';
import { OrganizationsSection } from './OrganizationsSection';
import { ProfileCard } from './ProfileCard';
import { VenueSection } from './VenueSection';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactNode {
  return (
    <Screen header={<BackHeader title="Settings" />}>
      <ScreenScrollView>
        <ProfileCard onPress={() => navigation.navigate('Profile')} />
        <VenueSection />
        <AccountSection />
        <OrganizationsSection />
        <Text variant="caption" color="textSecondary" isCentered selectable>
          Floorcall {Constants.expoConfig?.version}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
