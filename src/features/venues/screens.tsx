import type { ReactNode } from 'react';

import { SHEET_OPTIONS, Stack, type VenueAccess } from '../../navigation/stack';

import { CreateOrganizationScreen } from './CreateOrganizationScreen';
import { OrganizationVenuesScreen } from './OrganizationVenuesScreen';
import { RenameOrganizationScreen } from './RenameOrganizationScreen';
import { TimeZoneSheet } from './TimeZoneSheet';
import { VenueFormScreen } from './VenueFormScreen';
import { VenueSettingsScreen } from './VenueSettingsScreen';
import { VenueSwitcherSheet } from './VenueSwitcherSheet';

interface VenueFormParams {
  organizationId: string;
  /** Edits this venue instead of creating one. */
  venueId?: string;
  /** The zone that is selected in the picker. */
  timeZone?: string;
}

export type VenueRouteParams = {
  CreateOrganization: undefined;
  RenameOrganization: { organizationId: string; name: string };
  OrganizationVenues: { organizationId: string };
  VenueForm: VenueFormParams;
  TimeZonePicker: VenueFormParams;
  VenueSwitcher: undefined;
  VenueSettings: undefined;
};

export function renderOrganizationScreens(): ReactNode {
  return (
    <>
      <Stack.Screen name="CreateOrganization" component={CreateOrganizationScreen} />
      <Stack.Screen name="RenameOrganization" component={RenameOrganizationScreen} />
      <Stack.Screen name="OrganizationVenues" component={OrganizationVenuesScreen} />
      <Stack.Screen name="VenueForm" component={VenueFormScreen} />
      <Stack.Screen name="TimeZonePicker" component={TimeZoneSheet} options={SHEET_OPTIONS} />
    </>
  );
}

export function renderVenueScreens({ canManageVenue }: VenueAccess): ReactNode {
  return (
    <>
      <Stack.Screen name="VenueSwitcher" component={VenueSwitcherSheet} options={SHEET_OPTIONS} />
      {canManageVenue && <Stack.Screen name="VenueSettings" component={VenueSettingsScreen} />}
    </>
  );
}
