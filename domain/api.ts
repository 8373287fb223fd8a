import type { InferType } from 'yup';

import { activityQuerySchemas, type ActivityQueryResults } from './activity/api';
import { attendanceCommandSchemas, type AttendanceCommandResults } from './attendance/api';
import {
  campaignCommandSchemas,
  campaignQuerySchemas,
  type CampaignCommandResults,
  type CampaignQueryResults,
} from './campaigns/api';
import { dealerCommandSchemas, type DealerCommandResults } from './dealers/api';
import {
  eventCommandSchemas,
  eventQuerySchemas,
  type EventCommandResults,
  type EventQueryResults,
} from './events/api';
import { floorRequestCommandSchemas, type FloorRequestCommandResults } from './floorRequests/api';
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
  type InsightQueryResults,
} from './insights/api';
import {
  membershipCommandSchemas,
  membershipQuerySchemas,
  type MembershipCommandResults,
  type MembershipQueryResults,
} from './memberships/api';
import { notificationCommandSchemas } from './notifications/api';
import { playerQuerySchemas, type PlayerQueryResults } from './players/api';
import {
  privacyCommandSchemas,
  privacyQuerySchemas,
  type PrivacyCommandResults,
  type PrivacyQueryResults,
} from './privacy/api';
import { seatingCommandSchemas } from './seating/api';
import { seatRequestCommandSchemas, type SeatRequestCommandResults } from './seatRequests/api';
import { tableCommandSchemas, type TableCommandResults } from './tables/api';
import { timeQuerySchemas, type TimeQueryResults } from './time/api';
import { venueCommandSchemas, type VenueCommandResults } from './venues/api';
import {
  waitlistCommandSchemas,
  waitlistQuerySchemas,
  type WaitlistCommandResults,
  type WaitlistQueryResults,
} from './waitlist/api';

export const FUNCTIONS_REGION = 'us-central1';

export const commandSchemas = {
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
  ...privacyCommandSchemas,
  ...seatRequestCommandSchemas,
  ...seatingCommandSchemas,
  ...tableCommandSchemas,
  ...venueCommandSchemas,
  ...waitlistCommandSchemas,
};

/** A command that is not listed here returns an empty object. */
export type CommandResults = AttendanceCommandResults &
  CampaignCommandResults &
  DealerCommandResults &
  EventCommandResults &
  FloorRequestCommandResults &
  GuestImportCommandResults &
  GuestCommandResults &
  MembershipCommandResults &
  PrivacyCommandResults &
  SeatRequestCommandResults &
  TableCommandResults &
  VenueCommandResults &
  WaitlistCommandResults;

export const querySchemas = {
  ...activityQuerySchemas,
  ...campaignQuerySchemas,
  ...eventQuerySchemas,
  ...guestImportQuerySchemas,
  ...guestQuerySchemas,
  ...insightQuerySchemas,
  ...membershipQuerySchemas,
  ...playerQuerySchemas,
  ...privacyQuerySchemas,
  ...waitlistQuerySchemas,
  ...timeQuerySchemas,
};

export type QueryResults = ActivityQueryResults &
  CampaignQueryResults &
  EventQueryResults &
  GuestImportQueryResults &
  GuestQueryResults &
  InsightQueryResults &
  MembershipQueryResults &
  PlayerQueryResults &
  PrivacyQueryResults &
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
