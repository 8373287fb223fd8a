import type { ActivityLogEntry } from './activity/types';
import type { Attendance } from './attendance/types';
import type { Campaign } from './campaigns/types';
import type { DealerAssignment, DealerShift, OpenShift, Rotation } from './dealers/types';
import type { VenueEvent } from './events/types';
import type { FloorRequest } from './floorRequests/types';
import type { Guest, GuestNote, MemberNumber } from './guests/types';
import type { DailyStats } from './insights/types';
import type { InviteCode, Membership } from './memberships/types';
import type { Organization } from './organizations/types';
import type { PrivacyRequest } from './privacy/types';
import type { Seat, SeatSession, TransferRequest } from './seating/types';
import type { SeatRequest } from './seatRequests/types';
import type { Table, TableSession } from './tables/types';
import type { Device, FollowedVenue, User } from './users/types';
import type { Venue, VenueSummary } from './venues/types';
import type { WaitlistEntry } from './waitlist/types';

export interface RootDocuments {
  organizations: Organization;
  venues: Venue;
  venueSummaries: VenueSummary;
  users: User;
  memberships: Membership;
  inviteCodes: InviteCode;
  openShifts: OpenShift;
  privacyRequests: PrivacyRequest;
}

/** Collections under `users/{userId}`. */
export interface UserDocuments {
  devices: Device;
  followedVenues: FollowedVenue;
}

/** Collections under `venues/{venueId}`. */
export interface VenueDocuments {
  tables: Table;
  guests: Guest;
  guestNotes: GuestNote;
  memberNumbers: MemberNumber;
  attendance: Attendance;
  waitlist: WaitlistEntry;
  seatRequests: SeatRequest;
  transferRequests: TransferRequest;
  dealerShifts: DealerShift;
  rotations: Rotation;
  floorRequests: FloorRequest;
  events: VenueEvent;
  campaigns: Campaign;
  activityLog: ActivityLogEntry;
  tableSessions: TableSession;
  seatSessions: SeatSession;
  dealerAssignments: DealerAssignment;
  dailyStats: DailyStats;
}

/** The document type of every collection. `seats` is under `venues/{venueId}/tables/{tableId}`. */
export interface Documents extends RootDocuments, UserDocuments, VenueDocuments {
  seats: Seat;
}

export type CollectionName = keyof Documents;
