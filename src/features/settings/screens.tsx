import type { ReactNode } from 'react';

import { SHEET_OPTIONS, Stack } from '../../navigation/stack';

import { AppearanceSheet } from './AppearanceSheet';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsRouteParams = {
  Settings: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  Appearance: undefined;
};

export function renderSettingsScreens(): ReactNode {
  return (
    <>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="Appearance" component={AppearanceSheet} options={SHEET_OPTIONS} />
    </>
  );
}
