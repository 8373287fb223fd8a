import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkRequestCreation, type PlayerStanding } from '@floorcall/domain/seatRequests/rules';
import type { SeatRequest } from '@floorcall/domain/seatRequests/types';
import { HOUR_MS } from '@floorcall/domain/time/types';
import { MAX_NAME_LENGTH } from '@floorcall/domain/validation/fields';

import { getCollectionGroup } from '../database/refs';
import type { VenueWriteContext } from '../pipeline/context';
import type { AccountCommand } from '../pipeline/definitions';
import { findLinkedGuest, scopeToPlayerVenue } from '../players/playerReads';

import { createSeatRequestActivity } from './seatRequestActivity';

async function loadPlayerStanding(
  context: VenueWriteContext,
  userId: string,
): Promise<PlayerStanding> {
  const { dependencies, lockFreeReader, now, reader, refs } = context;
  const [recentRequestCount, pendingRequests, linkedGuest] = await Promise.all([
    reader.count(
      getCollectionGroup(dependencies.firestore, 'seatRequests')
        .where('playerAppUserId', '==', userId)
        .where('createdAt', '>', now - HOUR_MS),
    ),
    reader.query(
      refs.seatRequests.where('playerAppUserId', '==', userId).where('status', '==', 'pending'),
    ),
    // A player's request must not hold a lock that delays the floor's commands.
    findLinkedGuest({ ...context, reader: lockFreeReader }, userId),
  ]);
  return { recentRequestCount, pendingRequests, linkedGuest };
}

export const createSeatRequest: AccountCommand<'createSeatRequest'> = {
  permission: 'player',
  async execute(playerContext, { venueId, game, stakesLabel, playerName }) {
    const context = await scopeToPlayerVenue(playerContext, venueId);
    const { caller, now, refs, writes } = context;
    const standing = await loadPlayerStanding(context, caller.userId);
    throwIfRefused(checkRequestCreation({ game, stakesLabel }, standing));

    const requestRef = refs.seatRequests.doc();
    const request: SeatRequest = {
      id: requestRef.id,
      venueId,
      playerAppUserId: caller.userId,
      playerName: playerName || caller.displayName.slice(0, MAX_NAME_LENGTH),
      game,
      stakesLabel,
      status: 'pending',
      entryId: null,
      createdAt: now,
    };
    writes.set(requestRef, request);
    return {
      result: { requestId: request.id },
      activity: createSeatRequestActivity('seatRequestCreated', request),
    };
  },
};
