import type { ReactNode } from 'react';

export type SettingsRouteParams = {
  Settings: undefined;
};

export function renderSettingsScreens(): ReactNode {
  return null;
}
