import { PLAYER_ACTIONS, type Directory } from '@floorcall/domain/activity/names';
import { describeActivity } from '@floorcall/domain/activity/sentences';
import {
  SYSTEM_ACTOR_ID,
  type ActivityFilter,
  type ActivityItem,
  type ActivityLogEntry,
} from '@floorcall/domain/activity/types';
import { FieldPath, type Query } from 'firebase-admin/firestore';

import type { VenueContext } from '../pipeline/context';

/** A sentence names at most this many guests; a bulk action gives their number. */
const NAMED_GUEST_COUNT = 2;

export async function loadDirectory(
  { reader, refs, rootRefs }: VenueContext,
  { userIds = [], guestIds = [] }: { userIds?: string[]; guestIds?: string[] },
): Promise<Directory> {
  const staffIds = [...new Set(userIds)].filter((userId) => userId !== SYSTEM_ACTOR_ID);
  const [users, guests] = await Promise.all([
    reader.getAll(staffIds.map((userId) => rootRefs.users.doc(userId))),
    reader.getAll([...new Set(guestIds)].map((guestId) => refs.guests.doc(guestId))),
  ]);
  return {
    users: new Map(users.map((user) => [user.id, user])),
    guests: new Map(guests.map((guest) => [guest.id, guest])),
  };
}

export async function describeEntries(
  context: VenueContext,
  entries: readonly ActivityLogEntry[],
): Promise<ActivityItem[]> {
  const staffEntries = entries.filter((entry) => !PLAYER_ACTIONS.includes(entry.action));
  const directory = await loadDirectory(context, {
    userIds: staffEntries.flatMap(({ actorUserId, details }) => [
      actorUserId,
      details.subjectUserId ?? actorUserId,
    ]),
    guestIds: entries.flatMap((entry) => entry.guestIds.slice(0, NAMED_GUEST_COUNT)),
  });
  return entries.map((entry) => describeActivity(entry, directory));
}

/**
 * The newest entry first. Firestore allows one `array-contains` per query, so with both a guest
 * and a table the caller applies `matchesTable` to the results.
 */
export function createLogQuery(
  { refs }: VenueContext,
  filter: ActivityFilter,
): Query<ActivityLogEntry> {
  let query: Query<ActivityLogEntry> = refs.activityLog;
  if (filter.kind) query = query.where('kind', '==', filter.kind);
  if (filter.actorUserId) query = query.where('actorUserId', '==', filter.actorUserId);
  if (filter.guestId) query = query.where('guestIds', 'array-contains', filter.guestId);
  else if (filter.tableId) query = query.where('tableIds', 'array-contains', filter.tableId);
  return query.orderBy('at', 'desc').orderBy(FieldPath.documentId(), 'desc');
}

export function matchesTable(entry: ActivityLogEntry, { tableId }: ActivityFilter): boolean {
  return !tableId || entry.tableIds.includes(tableId);
}
