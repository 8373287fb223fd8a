import { DomainError } from '../errors/DomainError';
import type { Guest } from '../guests/types';
import { formatGame, isSameGame } from '../tables/games';
import type { GameStakes } from '../tables/types';
import { findGuestEntry } from '../waitlist/rules';

import type { SeatRequest } from './types';

export const MAX_REQUESTS_PER_HOUR = 20;

/** What a player has asked for and been given so far. */
export interface PlayerStanding {
  /** In the last hour, in all venues. */
  recentRequestCount: number;
  pendingRequests: readonly SeatRequest[];
  linkedGuest: Guest | undefined;
}

/** An account can lack a name. */
export function getPlayerName(request: SeatRequest): string {
  return request.playerName || 'Unnamed player';
}

/** Oldest first. */
export function sortSeatRequests(requests: Iterable<SeatRequest>): SeatRequest[] {
  return [...requests].sort((first, second) => first.createdAt - second.createdAt);
}

export function checkRequestCreation(
  game: GameStakes,
  { recentRequestCount, pendingRequests, linkedGuest }: PlayerStanding,
): DomainError | null {
  const list = formatGame(game);
  if (pendingRequests.some((request) => isSameGame(request, game))) {
    return new DomainError('seatRequestDuplicate', `a request for ${list} is pending`, { list });
  }
  if (linkedGuest && findGuestEntry(linkedGuest, game)) {
    return new DomainError('playerAlreadyListed', `an entry for ${list} is active`, { list });
  }
  if (recentRequestCount >= MAX_REQUESTS_PER_HOUR) {
    return new DomainError(
      'seatRequestLimitReached',
      `recentRequestCount is ${recentRequestCount}`,
      { limit: MAX_REQUESTS_PER_HOUR },
    );
  }
  return null;
}

export function checkRequestPending({ id, status }: SeatRequest): DomainError | null {
  if (status === 'pending') return null;
  return new DomainError('seatRequestNotPending', `requestId ${id} is ${status}`, { status });
}

/** In one venue a player has one guest, and a guest one player. `linkedGuest` is the player's. */
export function checkPlayerLink(
  playerAppUserId: string,
  guest: Guest,
  linkedGuest: Guest | undefined,
): DomainError | null {
  if (linkedGuest && linkedGuest.id !== guest.id) {
    return new DomainError(
      'playerLinkedToOtherGuest',
      `playerAppUserId ${playerAppUserId} is linked to guestId ${linkedGuest.id}`,
      { firstName: linkedGuest.firstName },
    );
  }
  if (guest.playerAppUserId !== null && guest.playerAppUserId !== playerAppUserId) {
    return new DomainError(
      'guestLinkedToOtherPlayer',
      `guestId ${guest.id} is linked to another playerAppUserId`,
      { firstName: guest.firstName },
    );
  }
  return null;
}
