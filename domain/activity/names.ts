import { getFullName } from '../guests/rules';
import type { Guest } from '../guests/types';
import type { User } from '../users/types';

import { SYSTEM_ACTOR_ID, type ActivityAction } from './types';

const SYSTEM_NAME = 'Floorcall';
const DELETED_USER_NAME = 'Former staff member';
const ERASED_GUEST_NAME = 'Erased guest';

/** Their actor is a user of the companion player app, whose profile staff may not read. */
export const PLAYER_ACTIONS: readonly ActivityAction[] = [
  'seatRequestCreated',
  'seatRequestCancelled',
];

/** The people that stored records refer to by id. An erased guest is absent. */
export interface Directory {
  users: ReadonlyMap<string, User>;
  guests: ReadonlyMap<string, Guest>;
}

/** Undefined for a user who deleted their account. */
export function findStaffName({ users }: Directory, userId: string): string | undefined {
  if (userId === SYSTEM_ACTOR_ID) return SYSTEM_NAME;
  const user = users.get(userId);
  return user?.deletedAt === null ? user.displayName : undefined;
}

export function findGuestName({ guests }: Directory, guestId: string): string | undefined {
  const guest = guests.get(guestId);
  return guest && getFullName(guest);
}

export function getStaffName(directory: Directory, userId: string): string {
  return findStaffName(directory, userId) ?? DELETED_USER_NAME;
}

export function getGuestName(directory: Directory, guestId: string): string {
  return findGuestName(directory, guestId) ?? ERASED_GUEST_NAME;
}
