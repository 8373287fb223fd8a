import type { ReactNode } from 'react';

import type { VenueAccess } from '../../navigation/stack';

export type GuestImportRouteParams = {
  GuestImport: undefined;
};

export function renderGuestImportScreens(_access: VenueAccess): ReactNode {
  return null;
}
