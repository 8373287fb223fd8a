import type { ReactNode } from 'react';

import { ConfirmSheet } from '../components/ConfirmSheet';
import { renderAuthScreens } from '../features/auth/screens';
import { renderCampaignScreens } from '../features/campaigns/screens';
import { renderDealerScreens } from '../features/dealers/screens';
import { renderEventScreens } from '../features/events/screens';
import { renderFloorRequestScreens } from '../features/floorRequests/screens';
import { renderGuestImportScreens } from '../features/guestImport/screens';
import { renderGuestScreens } from '../features/guests/screens';
import {
  renderOrganizationInsightsScreens,
  renderInsightsScreens,
} from '../features/insights/screens';
import { renderInviteScreens, renderTeamScreens } from '../features/memberships/screens';
import { renderNotificationScreens } from '../features/notifications/screens';
import { renderPrivacyScreens } from '../features/privacy/screens';
import { renderSeatingScreens } from '../features/seating/screens';
import { renderSettingsScreens } from '../features/settings/screens';
import { renderTableScreens } from '../features/tables/screens';
import { renderOrganizationScreens, renderVenueScreens } from '../features/venues/screens';
import { renderWaitlistScreens } from '../features/waitlist/screens';
import { WaitlistDisplayScreen } from '../features/waitlist/WaitlistDisplayScreen';
import { selectCurrentMembership, useHasPermission, useSessionStore } from '../stores/sessionStore';

import { HomeScreen } from './HomeScreen';
import { LoadingScreen } from './LoadingScreen';
import { SHEET_OPTIONS, Stack, type VenueAccess } from './stack';

/** Screens for every signed-in user, with or without a venue. */
function renderAccountScreens(): ReactNode {
  return (
    <>
      {renderOrganizationScreens()}
      {renderSettingsScreens()}
      {renderInviteScreens()}
      {renderNotificationScreens()}
      {renderPrivacyScreens()}
      {renderOrganizationInsightsScreens()}
    </>
  );
}

function renderCurrentVenueScreens(access: VenueAccess): ReactNode {
  return (
    <>
      {renderCampaignScreens(access)}
      {renderDealerScreens(access)}
      {renderEventScreens(access)}
      {renderFloorRequestScreens(access)}
      {renderGuestImportScreens(access)}
      {renderGuestScreens(access)}
      {renderInsightsScreens(access)}
      {renderTeamScreens(access)}
      {renderSeatingScreens(access)}
      {renderTableScreens(access)}
      {renderVenueScreens(access)}
      {renderWaitlistScreens(access)}
    </>
  );
}

/** The session and the role decide which screens exist. */
export function RootNavigator(): ReactNode {
  const isSignedIn = useSessionStore((state) => state.identity !== null);
  const hasAccessLoaded = useSessionStore((state) => state.access !== null);
  const isDisplayMode = useSessionStore((state) => state.isDisplayMode);
  const venueId = useSessionStore((state) => state.currentVenueId);
  const role = useSessionStore((state) => selectCurrentMembership(state)?.role);
  const access = {
    isDealer: useHasPermission('deal'),
    canOperateFloor: useHasPermission('operateFloor'),
    canManageVenue: useHasPermission('manageVenue'),
  };

  function renderScreens(): ReactNode {
    if (!isSignedIn) return renderAuthScreens();
    if (!hasAccessLoaded) return <Stack.Screen name="Loading" component={LoadingScreen} />;
    if (isDisplayMode && access.canOperateFloor)
      return <Stack.Screen name="WaitlistDisplay" component={WaitlistDisplayScreen} />;
    return (
      <>
        <Stack.Screen name="Home" component={HomeScreen} />
        {renderAccountScreens()}
        {/* A new key closes the screens of the previous venue or role. */}
        {role && (
          <Stack.Group navigationKey={`${venueId}/${role}`}>
            {renderCurrentVenueScreens(access)}
          </Stack.Group>
        )}
      </>
    );
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {renderScreens()}
      <Stack.Screen
        name="Confirm"
        component={ConfirmSheet}
        options={SHEET_OPTIONS}
        navigationKey={String(isSignedIn)}
      />
    </Stack.Navigator>
  );
}
