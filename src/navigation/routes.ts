import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AuthRouteParams } from '../features/auth/screens';
import type { CampaignRouteParams } from '../features/campaigns/screens';
import type { DealerRouteParams } from '../features/dealers/screens';
import type { EventRouteParams } from '../features/events/screens';
import type { FloorRequestRouteParams } from '../features/floorRequests/screens';
import type { GuestImportRouteParams } from '../features/guestImport/screens';
import type { GuestRouteParams } from '../features/guests/screens';
import type { InsightsRouteParams } from '../features/insights/screens';
import type { MembershipRouteParams } from '../features/memberships/screens';
import type { NotificationRouteParams } from '../features/notifications/screens';
import type { PrivacyRouteParams } from '../features/privacy/screens';
import type { SeatingRouteParams } from '../features/seating/screens';
import type { SettingsRouteParams } from '../features/settings/screens';
import type { TableRouteParams } from '../features/tables/screens';
import type { VenueRouteParams } from '../features/venues/screens';
import type { WaitlistRouteParams } from '../features/waitlist/screens';

export type WorkspaceTabParams = {
  Floor: undefined;
  Waitlist: undefined;
  Guests: undefined;
  Requests: undefined;
  Manage: { view: 'insights' | 'team' | 'engage' } | undefined;
};

export interface VenueDestination {
  venueId: string;
  tab?: NavigatorScreenParams<WorkspaceTabParams>;
}

type ShellRouteParams = {
  Home:
    | NavigatorScreenParams<WorkspaceTabParams>
    | { destination: VenueDestination }
    | { inviteCode: string }
    | undefined;
  WaitlistDisplay: undefined;
  Loading: undefined;
  Confirm: undefined;
};

export type RouteParams = ShellRouteParams &
  AuthRouteParams &
  CampaignRouteParams &
  DealerRouteParams &
  EventRouteParams &
  FloorRequestRouteParams &
  GuestImportRouteParams &
  GuestRouteParams &
  InsightsRouteParams &
  MembershipRouteParams &
  NotificationRouteParams &
  PrivacyRouteParams &
  SeatingRouteParams &
  SettingsRouteParams &
  TableRouteParams &
  VenueRouteParams &
  WaitlistRouteParams;

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

// Types `useNavigation` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
