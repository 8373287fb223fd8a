import { isInRoom } from '../attendance/rules';
import { DomainError } from '../errors/DomainError';
import type { Guest, GuestEntry } from '../guests/types';
import { formatGame, isSameGame } from '../tables/games';
import type { GameStakes } from '../tables/types';
import { MINUTE_MS, type EpochMs } from '../time/types';
import type { VenueSettings } from '../venues/types';

import { MAX_ENTRIES_PER_GUEST, type WaitlistEntry } from './types';

export const MAX_ENTRIES_PER_LIST = 300;
export const CALL_TIMEOUT_MS = 10 * MINUTE_MS;
/** How long after its removal an entry can be restored. */
export const RESTORE_WINDOW_MS = 15 * MINUTE_MS;

export function isEntryActive(entry: Pick<WaitlistEntry, 'status'>): boolean {
  return entry.status === 'waiting' || entry.status === 'called';
}

/** Simultaneous appends can share a position. They order by id, as they do in Firestore. */
export function compareEntries(first: WaitlistEntry, second: WaitlistEntry): number {
  return first.position - second.position || (first.id < second.id ? -1 : 1);
}

/** The active entries of the list for `game`, from its head to its end. */
export function getListEntries(
  entries: Iterable<WaitlistEntry>,
  game: GameStakes,
): WaitlistEntry[] {
  return [...entries]
    .filter((entry) => isEntryActive(entry) && isSameGame(entry, game))
    .sort(compareEntries);
}

export function findGuestEntry(guest: Guest, game: GameStakes): GuestEntry | undefined {
  return guest.activeEntries.find((entry) => isSameGame(entry, game));
}

/** Seating a guest who is already seated is a move, which keeps their entries for other games. */
export function getEntriesEndedBySeating(
  guest: Guest,
  game: GameStakes,
  retainedEntryIds: readonly string[],
): GuestEntry[] {
  return guest.activeEntries.filter(
    (entry) =>
      isSameGame(entry, game) || (!guest.seat && !retainedEntryIds.includes(entry.entryId)),
  );
}

export function hasArrived(entry: Pick<WaitlistEntry, 'arrivalDeadlineAt'>): boolean {
  return entry.arrivalDeadlineAt === null;
}

/** The `arrivalDeadlineAt` of an entry that is added for `guest` now. */
export function getArrivalDeadline(
  guest: Guest,
  settings: VenueSettings,
  now: EpochMs,
): EpochMs | null {
  return isInRoom(guest) ? null : now + settings.arrivalTimeoutMinutes * MINUTE_MS;
}

export function isArrivalOverdue(
  entry: Pick<WaitlistEntry, 'arrivalDeadlineAt'>,
  now: EpochMs,
): boolean {
  return entry.arrivalDeadlineAt !== null && now >= entry.arrivalDeadlineAt;
}

/** Null for an entry that is not called. */
export function getCallDeadline(entry: WaitlistEntry): EpochMs | null {
  if (entry.status !== 'called' || entry.calledAt === null) return null;
  return entry.calledAt + CALL_TIMEOUT_MS;
}

export function isCallExpired(entry: WaitlistEntry, now: EpochMs): boolean {
  const deadline = getCallDeadline(entry);
  return deadline !== null && now >= deadline;
}

/** Checks that `guest` can join the list for `game`, which has `entryCount` active entries. */
export function checkListJoining(
  guest: Guest,
  game: GameStakes,
  entryCount: number,
): DomainError | null {
  const parameters = { firstName: guest.firstName, list: formatGame(game) };
  if (findGuestEntry(guest, game)) {
    return new DomainError(
      'guestAlreadyListed',
      `guestId ${guest.id} has an active entry for ${parameters.list}`,
      parameters,
    );
  }
  if (guest.activeEntries.length >= MAX_ENTRIES_PER_GUEST) {
    return new DomainError(
      'guestEntryLimitReached',
      `guestId ${guest.id} has ${guest.activeEntries.length} active entries`,
      { ...parameters, limit: MAX_ENTRIES_PER_GUEST },
    );
  }
  if (entryCount >= MAX_ENTRIES_PER_LIST) {
    return new DomainError('waitlistFull', `${parameters.list} has entryCount ${entryCount}`, {
      ...parameters,
      limit: MAX_ENTRIES_PER_LIST,
    });
  }
  return null;
}

export function checkPlayerCount(playerCount: number, maxSeats: number): DomainError | null {
  if (playerCount <= maxSeats) return null;
  return new DomainError(
    'tooManyPlayers',
    `playerCount ${playerCount} exceeds maxSeats ${maxSeats}`,
    { maxSeats },
  );
}

/**
 * Checks that staff removed `entry` recently, and that its guest has since neither left nor been
 * seated in its game. `seatedGame` is the game of the guest's table.
 */
export function checkEntryRestorable(
  entry: WaitlistEntry,
  guest: Guest,
  seatedGame: GameStakes | null,
  now: EpochMs,
): DomainError | null {
  const { closedAt, removalReason } = entry;
  if (removalReason !== 'removed' || closedAt === null || now - closedAt > RESTORE_WINDOW_MS) {
    return new DomainError(
      'entryNotRestorable',
      `entryId ${entry.id} has removalReason ${removalReason} and closedAt ${closedAt}`,
    );
  }
  if (
    guest.seat &&
    guest.seat.seatedAt >= closedAt &&
    seatedGame &&
    isSameGame(seatedGame, entry)
  ) {
    return new DomainError(
      'entryNotRestorable',
      `guestId ${guest.id} was seated after closedAt ${closedAt}`,
    );
  }
  if (hasArrived(entry) && !isInRoom(guest)) {
    return new DomainError('entryNotRestorable', `guestId ${guest.id} is checked out`);
  }
  return null;
}
