import { formatCount } from '../text/format';

import { getStaffName, PLAYER_ACTIONS, type Directory } from './names';
import { formatRole, getPhrases, type Phrases } from './phrases';
import type { ActivityAction, ActivityItem, ActivityLogEntry } from './types';

function formatSkip({ details: { skippedCount } }: Phrases): string {
  return skippedCount ? `, ahead of ${formatCount(skippedCount, 'waiting guest')}` : '';
}

function formatSetup({ game, details: { maxSeats } }: Phrases): string {
  return maxSeats ? `${game} with ${maxSeats} seats` : game;
}

function formatGuests(guest: string, guestCount: number): string {
  return guestCount > 1 ? `${guestCount} guests` : guest;
}

function formatReason({ details: { reason } }: Phrases): string {
  return reason ? `: “${reason}”` : '';
}

const SENTENCES: Record<ActivityAction, (phrases: Phrases) => string> = {
  guestSeated: (phrases) => {
    const { actor, guest, seat, details } = phrases;
    const verb = details.hasCheckedIn ? 'checked in and seated' : 'seated';
    return `${actor} ${verb} ${guest} at ${seat}${formatSkip(phrases)}`;
  },
  guestMoved: (phrases) =>
    `${phrases.actor} moved ${phrases.guest} from ${phrases.fromSeat} to ${phrases.seat}${formatSkip(phrases)}`,
  guestUnseated: ({ actor, guest, seat }) => `${actor} unseated ${guest} from ${seat}`,
  seatRestored: ({ actor, guest, seat }) => `${actor} put ${guest} back at ${seat}`,
  guestsSwapped: ({ actor, guest, secondGuest, fromSeat, seat }) =>
    `${actor} swapped ${guest} at ${fromSeat} with ${secondGuest} at ${seat}`,
  guestBreakStarted: ({ actor, guest, seat }) => `${actor} marked ${guest} on break at ${seat}`,
  guestBreakEnded: ({ actor, guest, seat }) =>
    `${actor} marked ${guest} back from break at ${seat}`,
  transferRequested: ({ actor, guest, table, details }) =>
    `${actor} put ${guest} down for a table change${details.tableLabel ? ` to ${table}` : ''}`,
  transferCancelled: ({ actor, guest }) => `${actor} cancelled the table change for ${guest}`,

  tableOpened: (phrases) => `${phrases.actor} opened ${phrases.table} as ${formatSetup(phrases)}`,
  tableUpdated: (phrases) => {
    const { actor, table, details } = phrases;
    const previousLabel = details.fromTableLabel ?? table;
    const newLabel = previousLabel === table ? '' : `${table}, `;
    return `${actor} changed ${previousLabel} to ${newLabel}${formatSetup(phrases)}`;
  },
  tableClosed: ({ actor, table }) => `${actor} closed ${table}`,
  tableRemoved: ({ actor, table }) => `${actor} removed ${table} from the floor`,
  tableMarkedBreaking: ({ actor, table }) => `${actor} marked ${table} as breaking`,
  tableResumed: ({ actor, table }) => `${actor} reopened ${table} to new players`,
  mainTableSet: ({ actor, table, details }) =>
    `${actor} made ${table} must-move into ${details.mainTableLabel ?? 'a main table'}`,
  mainTableCleared: ({ actor, table }) => `${actor} ended must-move at ${table}`,
  guestsRedistributed: ({ actor, table, itemCount }) =>
    `${actor} broke ${table} and drew seats for ${formatCount(itemCount, 'player')}`,
  gameStarted: ({ actor, game, table, itemCount }) =>
    `${actor} started ${game} at ${table} with ${formatCount(itemCount, 'player')}`,

  entriesAdded: ({ actor, guest, list, itemCount, details }) =>
    `${actor} ${details.hasCheckedIn ? 'checked in and added' : 'added'} ${guest} to ${itemCount > 1 ? `${itemCount} lists` : list}`,
  entryCalled: ({ actor, guest, list }) => `${actor} called ${guest} from ${list}`,
  entryCallCancelled: ({ actor, guest, list }) =>
    `${actor} cancelled the call for ${guest} on ${list}`,
  entryCallExpired: ({ guest, list }) =>
    `${guest} didn’t answer the call and went to the end of ${list}`,
  entryReordered: ({ actor, guest, list, details }) =>
    `${actor} moved ${guest} ${details.direction ?? 'within'} ${list}`,
  entryRemoved: ({ actor, guest, list }) => `${actor} took ${guest} off ${list}`,
  entryRestored: ({ actor, guest, list }) => `${actor} put ${guest} back on ${list}`,
  entryArrivalExpired: ({ guest, list }) => `${guest} never arrived and was taken off ${list}`,
  seatRequestCreated: ({ game }) => `a player asked for a seat in ${game}`,
  seatRequestCancelled: ({ game }) => `a player withdrew their seat request for ${game}`,
  seatRequestAccepted: ({ actor, guest, game }) =>
    `${actor} accepted the seat request of ${guest} for ${game}`,
  seatRequestDeclined: ({ actor, game }) => `${actor} declined a seat request for ${game}`,

  guestCheckedIn: ({ actor, guest }) => `${actor} checked in ${guest}`,
  guestCheckedOut: ({ actor, guest, seat, details, itemCount }) =>
    `${actor} checked out ${formatGuests(guest, itemCount)}${details.tableLabel ? ` and freed ${seat}` : ''}`,
  attendanceClosedAtCutoff: ({ guest }) =>
    `${guest} was still checked in at the cutoff and was flagged`,
  cutoffReviewConfirmed: ({ actor, guest, itemCount }) =>
    `${actor} marked ${formatGuests(guest, itemCount)} as still here`,
  cutoffReviewCleared: ({ actor, guest, itemCount }) =>
    `${actor} marked ${formatGuests(guest, itemCount)} as gone`,
  attendanceCorrected: (phrases) =>
    `${phrases.actor} corrected a visit by ${phrases.guest}${formatReason(phrases)}`,
  attendanceVoided: (phrases) =>
    `${phrases.actor} voided a visit by ${phrases.guest}${formatReason(phrases)}`,

  guestCreated: ({ actor, guest }) => `${actor} registered ${guest}`,
  guestUpdated: ({ actor, guest }) => `${actor} edited the details of ${guest}`,
  guestRestricted: ({ actor, guest, details }) =>
    details.restrictionType === 'selfExcluded'
      ? `${actor} recorded a self-exclusion for ${guest}`
      : `${actor} barred ${guest}`,
  guestRestrictionLifted: ({ actor, guest }) => `${actor} lifted the restriction on ${guest}`,
  guestsImported: ({ actor, itemCount }) => `${actor} imported ${formatCount(itemCount, 'guest')}`,
  guestExported: ({ actor, guest }) => `${actor} exported the data held on ${guest}`,
  playerUnlinked: ({ actor, guest }) => `${actor} unlinked the player app from ${guest}`,
  guestErased: ({ actor }) => `${actor} erased a guest’s record`,

  shiftStarted: ({ actor }) => `${actor} clocked on`,
  shiftEnded: ({ actor, subject, isSelf }) =>
    isSelf ? `${actor} clocked off` : `${actor} clocked ${subject} off`,
  dealerAssigned: ({ actor, subject, table }) => `${actor} assigned ${subject} to ${table}`,
  dealerUnassigned: ({ actor, subject, table }) => `${actor} took ${subject} off ${table}`,
  dealerBreakStarted: ({ actor, subject, isSelf }) =>
    isSelf ? `${actor} went on break` : `${actor} sent ${subject} on break`,
  dealerBreakEnded: ({ actor, subject, isSelf }) =>
    isSelf ? `${actor} came back from break` : `${actor} brought ${subject} back from break`,
  rotationSaved: ({ actor, title }) => `${actor} saved the rotation${title}`,
  rotationDeleted: ({ actor, title }) => `${actor} deleted the rotation${title}`,
  rotationAdvanced: ({ actor, title }) => `${actor} pushed the rotation${title}`,

  floorRequestRaised: ({ actor, request, table }) => `${actor} raised ${request} at ${table}`,
  floorRequestAcknowledged: ({ actor, request, table }) =>
    `${actor} acknowledged ${request} at ${table}`,
  floorRequestResolved: ({ actor, request, table }) => `${actor} resolved ${request} at ${table}`,
  floorRequestWithdrawn: ({ actor, request, table }) => `${actor} withdrew ${request} at ${table}`,

  inviteCreated: ({ actor, role }) => `${actor} invited ${role}`,
  inviteReissued: ({ actor, role }) => `${actor} resent the invite for ${role}`,
  inviteCancelled: ({ actor, role }) => `${actor} cancelled the invite for ${role}`,
  inviteAccepted: ({ actor, role }) => `${actor} joined as ${role}`,
  membershipUpdated: ({ actor, subject, role, details }) =>
    details.previousRole && details.previousRole !== details.role
      ? `${actor} changed ${subject} from ${formatRole(details.previousRole)} to ${role}`
      : `${actor} changed the venues of ${subject}`,
  membershipRevoked: ({ actor, subject }) => `${actor} revoked access for ${subject}`,
  accountDeleted: () => 'a staff member deleted their account',
  privacyRequestCompleted: ({ actor }) => `${actor} completed a privacy request`,

  eventSaved: ({ actor, title }) => `${actor} saved the event${title}`,
  eventPublished: ({ actor, title }) => `${actor} published the event${title}`,
  eventCancelled: ({ actor, title }) => `${actor} cancelled the event${title}`,
  eventDeleted: ({ actor, title }) => `${actor} deleted the event${title}`,
  campaignSaved: ({ actor, title }) => `${actor} saved the campaign${title}`,
  campaignPublished: ({ actor, title }) => `${actor} published the campaign${title}`,
  campaignEnded: ({ actor, title }) => `${actor} ended the campaign${title}`,
  campaignDeleted: ({ actor, title }) => `${actor} deleted the campaign${title}`,

  venueCreated: ({ actor }) => `${actor} created this venue`,
  venueUpdated: ({ actor }) => `${actor} edited the venue’s details`,
  venueSettingsUpdated: ({ actor }) => `${actor} changed the house settings`,
  venueDeactivated: ({ actor }) => `${actor} deactivated this venue`,
  venueReactivated: ({ actor }) => `${actor} reactivated this venue`,
};

export function describeActivity(entry: ActivityLogEntry, directory: Directory): ActivityItem {
  const { id, at, kind, action, actorUserId } = entry;
  const sentence = SENTENCES[action](getPhrases(entry, directory));
  return {
    id,
    at,
    kind,
    action,
    actorName: PLAYER_ACTIONS.includes(action)
      ? 'Player app'
      : getStaffName(directory, actorUserId),
    sentence: sentence.charAt(0).toUpperCase() + sentence.slice(1),
  };
}
