import type { ReactNode } from 'react';

import { Stack, type VenueAccess } from '../../navigation/stack';

import { GuestImportScreen } from './GuestImportScreen';

export type GuestImportRouteParams = {
  GuestImport: undefined;
};

export function renderGuestImportScreens({ canManageVenue }: VenueAccess): ReactNode {
  return canManageVenue && <Stack.Screen name="GuestImport" component={GuestImportScreen} />;
}
