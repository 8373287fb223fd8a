import type { FloorRequestType } from '../floorRequests/types';
import type { GuestRestriction } from '../guests/types';
import type { Role } from '../memberships/types';
import type { Game } from '../tables/types';
import type { EpochMs } from '../time/types';

/** Every action in the activity log, under the kind that the log's filter offers. */
export const ACTIVITY_ACTIONS_BY_KIND = {
  seating: [
    'guestSeated',
    'guestMoved',
    'guestUnseated',
    'seatRestored',
    'guestsSwapped',
    'guestBreakStarted',
    'guestBreakEnded',
    'transferRequested',
    'transferCancelled',
  ],
  tables: [
    'tableOpened',
    'tableUpdated',
    'tableClosed',
    'tableRemoved',
    'tableMarkedBreaking',
    'tableResumed',
    'mainTableSet',
    'mainTableCleared',
    'guestsRedistributed',
    'gameStarted',
  ],
  waitlist: [
    'entriesAdded',
    'entryCalled',
    'entryCallCancelled',
    'entryCallExpired',
    'entryReordered',
    'entryRemoved',
    'entryRestored',
    'entryArrivalExpired',
    'seatRequestCreated',
    'seatRequestCancelled',
    'seatRequestAccepted',
    'seatRequestDeclined',
  ],
  attendance: [
    'guestCheckedIn',
    'guestCheckedOut',
    'attendanceClosedAtCutoff',
    'cutoffReviewConfirmed',
    'cutoffReviewCleared',
    'attendanceCorrected',
    'attendanceVoided',
  ],
  guests: [
    'guestCreated',
    'guestUpdated',
    'guestRestricted',
    'guestRestrictionLifted',
    'guestsImported',
    'guestExported',
    'guestErased',
    'playerUnlinked',
  ],
  dealers: [
    'shiftStarted',
    'shiftEnded',
    'dealerAssigned',
    'dealerUnassigned',
    'dealerBreakStarted',
    'dealerBreakEnded',
    'rotationSaved',
    'rotationDeleted',
    'rotationAdvanced',
  ],
  requests: [
    'floorRequestRaised',
    'floorRequestAcknowledged',
    'floorRequestResolved',
    'floorRequestWithdrawn',
  ],
  access: [
    'inviteCreated',
    'inviteReissued',
    'inviteCancelled',
    'inviteAccepted',
    'membershipUpdated',
    'membershipRevoked',
    'accountDeleted',
    'privacyRequestCompleted',
  ],
  engage: [
    'eventSaved',
    'eventPublished',
    'eventCancelled',
    'eventDeleted',
    'campaignSaved',
    'campaignPublished',
    'campaignEnded',
    'campaignDeleted',
  ],
  venue: [
    'venueCreated',
    'venueUpdated',
    'venueSettingsUpdated',
    'venueDeactivated',
    'venueReactivated',
  ],
} as const;

export type ActivityKind = keyof typeof ACTIVITY_ACTIONS_BY_KIND;
export type ActivityAction = (typeof ACTIVITY_ACTIONS_BY_KIND)[ActivityKind][number];

/** The `actorUserId` of entries that scheduled jobs write. */
export const SYSTEM_ACTOR_ID = 'system';

/** Never holds a person's name, email or phone: those are resolved from ids when the log is read. */
export interface ActivityDetails {
  /** The table acted on, or the destination of a move. */
  tableLabel?: string;
  seatNo?: number;
  fromTableLabel?: string;
  fromSeatNo?: number;
  mainTableLabel?: string;
  game?: Game;
  stakesLabel?: string;
  maxSeats?: number;
  /** The command also created a check-in. */
  hasCheckedIn?: boolean;
  /** How many waiting guests were ahead of the one seated. */
  skippedCount?: number;
  /** Which way a reorder moved the entry. */
  direction?: 'up' | 'down';
  /** The staff member acted on. */
  subjectUserId?: string;
  role?: Role;
  previousRole?: Role;
  restrictionType?: GuestRestriction['type'];
  requestType?: FloorRequestType;
  /** The title of an event or campaign, or the name of a rotation. */
  title?: string;
  /** How many guests, entries or dealers a bulk action covered. */
  itemCount?: number;
  /** A manager's reason for amending attendance. */
  reason?: string;
}

export interface ActivityLogEntry {
  id: string;
  venueId: string;
  actorUserId: string;
  action: ActivityAction;
  kind: ActivityKind;
  targetId: string;
  at: EpochMs;
  guestIds: string[];
  tableIds: string[];
  details: ActivityDetails;
}

/** An entry must match every field that is set. */
export interface ActivityFilter {
  kind?: ActivityKind;
  actorUserId?: string;
  guestId?: string;
  tableId?: string;
}

/** An entry as it is read, with its names resolved. */
export interface ActivityItem extends Pick<ActivityLogEntry, 'id' | 'at' | 'kind' | 'action'> {
  actorName: string;
  sentence: string;
}

export type ActivityCursor = Pick<ActivityLogEntry, 'at' | 'id'>;

export interface ActivityPage {
  items: ActivityItem[];
  /** Null on the last page. */
  nextCursor: ActivityCursor | null;
}

export interface StaffName {
  userId: string;
  name: string;
}
