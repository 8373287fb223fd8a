import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { InviteLinkHandler } from '../features/memberships/InviteLinkHandler';
import { useColors, useColorSchemeName } from '../theme/useTheme';

import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';

export function AppNavigation(): ReactNode {
  const colors = useColors();
  const theme: Theme = {
    ...DefaultTheme,
    dark: useColorSchemeName() === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.danger,
    },
  };
  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <RootNavigator />
      <InviteLinkHandler />
    </NavigationContainer>
  );
}
