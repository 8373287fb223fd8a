import type { ReactNode } from 'react';

import { GuestImportScreen } from './GuestImportScreen';
import { Stack, type VenueAccess } from '../../navigation/stack';

export type GuestImportRouteParams = {
  GuestImport: undefined;
};

export function renderGuestImportScreens({ canManageVenue }: VenueAccess): ReactNode {
  return canManageVenue && <Stack.Screen name="GuestImport" component={GuestImportScreen} />;
}
