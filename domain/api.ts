import type { InferType } from 'yup';

import {
  activityCommandSchemas,
  activityQuerySchemas,
  type ActivityCommandResults,
  type ActivityQueryResults,
} from './activity/api';
import {
  attendanceCommandSchemas,
  attendanceQuerySchemas,
  type AttendanceCommandResults,
  type AttendanceQueryResults,
} from './attendance/api';
import {
  campaignCommandSchemas,
  campaignQuerySchemas,
  type CampaignCommandResults,
  type CampaignQueryResults,
} from './campaigns/api';
import {
  dealerCommandSchemas,
  dealerQuerySchemas,
  type DealerCommandResults,
  type DealerQueryResults,
} from './dealers/api';
import {
  eventCommandSchemas,
  eventQuerySchemas,
  type EventCommandResults,
  type EventQueryResults,
} from './events/api';
import {
  floorRequestCommandSchemas,
  floorRequestQuerySchemas,
  type FloorRequestCommandResults,
  type FloorRequestQueryResults,
} from './floorRequests/api';
import {
  guestImportCommandSchemas,
  guestImportQuerySchemas,
  type GuestImportCommandResults,
  type GuestImportQueryResults,
} from './guestImport/api';
import {
  guestCommandSchemas,
  guestQuerySchemas,
  type GuestCommandResults,
  type GuestQueryResults,
} from './guests/api';
import {
  insightCommandSchemas,
  insightQuerySchemas,
  type InsightCommandResults,
  type InsightQueryResults,
} from './insights/api';
import {
  membershipCommandSchemas,
  membershipQuerySchemas,
  type MembershipCommandResults,
  type MembershipQueryResults,
} from './memberships/api';
import {
  notificationCommandSchemas,
  notificationQuerySchemas,
  type NotificationCommandResults,
  type NotificationQueryResults,
} from './notifications/api';
import {
  playerCommandSchemas,
  playerQuerySchemas,
  type PlayerCommandResults,
  type PlayerQueryResults,
} from './players/api';
import {
  privacyCommandSchemas,
  privacyQuerySchemas,
  type PrivacyCommandResults,
  type PrivacyQueryResults,
} from './privacy/api';
import {
  seatingCommandSchemas,
  seatingQuerySchemas,
  type SeatingCommandResults,
  type SeatingQueryResults,
} from './seating/api';
import {
  seatRequestCommandSchemas,
  seatRequestQuerySchemas,
  type SeatRequestCommandResults,
  type SeatRequestQueryResults,
} from './seatRequests/api';
import {
  tableCommandSchemas,
  tableQuerySchemas,
  type TableCommandResults,
  type TableQueryResults,
} from './tables/api';
import { timeQuerySchemas, type TimeQueryResults } from './time/api';
import {
  venueCommandSchemas,
  venueQuerySchemas,
  type VenueCommandResults,
  type VenueQueryResults,
} from './venues/api';
import {
  waitlistCommandSchemas,
  waitlistQuerySchemas,
  type WaitlistCommandResults,
  type WaitlistQueryResults,
} from './waitlist/api';

export const FUNCTIONS_REGION = 'us-central1';

export const commandSchemas = {
  ...activityCommandSchemas,
  ...attendanceCommandSchemas,
  ...campaignCommandSchemas,
  ...dealerCommandSchemas,
  ...eventCommandSchemas,
  ...floorRequestCommandSchemas,
  ...guestImportCommandSchemas,
  ...guestCommandSchemas,
  ...insightCommandSchemas,
  ...membershipCommandSchemas,
  ...notificationCommandSchemas,
  ...playerCommandSchemas,
  ...privacyCommandSchemas,
  ...seatRequestCommandSchemas,
  ...seatingCommandSchemas,
  ...tableCommandSchemas,
  ...venueCommandSchemas,
  ...waitlistCommandSchemas,
};

/** A command that is not listed here returns an empty object. */
export type CommandResults = ActivityCommandResults &
  AttendanceCommandResults &
  CampaignCommandResults &
  DealerCommandResults &
  EventCommandResults &
  FloorRequestCommandResults &
  GuestImportCommandResults &
  GuestCommandResults &
  InsightCommandResults &
  MembershipCommandResults &
  NotificationCommandResults &
  PlayerCommandResults &
  PrivacyCommandResults &
  SeatRequestCommandResults &
  SeatingCommandResults &
  TableCommandResults &
  VenueCommandResults &
  WaitlistCommandResults;

export const querySchemas = {
  ...activityQuerySchemas,
  ...attendanceQuerySchemas,
  ...campaignQuerySchemas,
  ...dealerQuerySchemas,
  ...eventQuerySchemas,
  ...floorRequestQuerySchemas,
  ...guestImportQuerySchemas,
  ...guestQuerySchemas,
  ...insightQuerySchemas,
  ...membershipQuerySchemas,
  ...notificationQuerySchemas,
  ...playerQuerySchemas,
  ...privacyQuerySchemas,
  ...seatRequestQuerySchemas,
  ...seatingQuerySchemas,
  ...tableQuerySchemas,
  ...venueQuerySchemas,
  ...waitlistQuerySchemas,
  ...timeQuerySchemas,
};

export type QueryResults = ActivityQueryResults &
  AttendanceQueryResults &
  CampaignQueryResults &
  DealerQueryResults &
  EventQueryResults &
  FloorRequestQueryResults &
  GuestImportQueryResults &
  GuestQueryResults &
  InsightQueryResults &
  MembershipQueryResults &
  NotificationQueryResults &
  PlayerQueryResults &
  PrivacyQueryResults &
  SeatRequestQueryResults &
  SeatingQueryResults &
  TableQueryResults &
  VenueQueryResults &
  WaitlistQueryResults &
  TimeQueryResults;

export type CommandName = keyof typeof commandSchemas;
export type CommandInput<Name extends CommandName> = InferType<(typeof commandSchemas)[Name]>;
export type CommandResult<Name extends CommandName> = Name extends keyof CommandResults
  ? CommandResults[Name]
  : object;

export type QueryName = keyof typeof querySchemas;
export type QueryInput<Name extends QueryName> = InferType<(typeof querySchemas)[Name]>;

/** The two callables, typed. Both reject with a DomainError. */
export interface Api {
  executeCommand<Name extends CommandName>(
    commandName: Name,
    input: CommandInput<Name>,
  ): Promise<CommandResult<Name>>;
  executeQuery<Name extends QueryName>(
    queryName: Name,
    input: QueryInput<Name>,
  ): Promise<QueryResults[Name]>;
}
