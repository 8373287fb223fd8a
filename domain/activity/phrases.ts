import { FLOOR_REQUEST_LABELS } from '../floorRequests/types';
import { formatRoleWithArticle } from '../memberships/invites';
import type { Role } from '../memberships/types';
import { formatGame } from '../tables/games';

import { findGuestName, findStaffName, type Directory } from './names';
import type { ActivityDetails, ActivityLogEntry } from './types';

/** The noun phrases of one entry. Each has a general wording for an entry that lacks the detail. */
export interface Phrases {
  actor: string;
  guest: string;
  secondGuest: string;
  /** The staff member acted on. */
  subject: string;
  isSelf: boolean;
  table: string;
  seat: string;
  fromSeat: string;
  game: string;
  list: string;
  request: string;
  role: string;
  /** With a leading space, or empty. */
  title: string;
  /** The guests or, for an entry without any, the `itemCount` detail. */
  itemCount: number;
  details: ActivityDetails;
}

function formatSeat(tableLabel: string | undefined, seatNo: number | undefined): string {
  if (tableLabel === undefined) return 'a table';
  return seatNo === undefined ? tableLabel : `${tableLabel} seat ${seatNo}`;
}

export function formatRole(role: Role | undefined): string {
  return role ? formatRoleWithArticle(role) : 'a staff member';
}

function formatGuest(directory: Directory, guestId: string | undefined): string {
  if (guestId === undefined) return 'a guest';
  return findGuestName(directory, guestId) ?? 'an erased guest';
}

function formatSubject(directory: Directory, userId: string | undefined): string {
  if (userId === undefined) return 'a staff member';
  return findStaffName(directory, userId) ?? 'a former staff member';
}

export function getPhrases(entry: ActivityLogEntry, directory: Directory): Phrases {
  const { actorUserId, guestIds, details } = entry;
  const { game, stakesLabel, requestType, subjectUserId } = details;
  const gameName = game && stakesLabel !== undefined ? formatGame({ game, stakesLabel }) : null;
  return {
    actor: findStaffName(directory, actorUserId)?.split(' ')[0] ?? 'a former staff member',
    guest: formatGuest(directory, guestIds[0]),
    secondGuest: formatGuest(directory, guestIds[1]),
    subject: formatSubject(directory, subjectUserId),
    isSelf: subjectUserId === undefined || subjectUserId === actorUserId,
    table: formatSeat(details.tableLabel, undefined),
    seat: formatSeat(details.tableLabel, details.seatNo),
    fromSeat: formatSeat(details.fromTableLabel, details.fromSeatNo),
    game: gameName ?? 'a game',
    list: gameName ? `the ${gameName} list` : 'the waitlist',
    request: requestType ? `“${FLOOR_REQUEST_LABELS[requestType]}”` : 'a request',
    role: formatRole(details.role),
    title: details.title ? ` “${details.title}”` : '',
    itemCount: details.itemCount ?? guestIds.length,
    details,
  };
}
