import { DomainError, throwIfRefused } from '@floorcall/domain/errors/DomainError';
import type { Guest } from '@floorcall/domain/guests/types';
import { checkPlayerLink, checkRequestPending } from '@floorcall/domain/seatRequests/rules';
import type { SeatRequest } from '@floorcall/domain/seatRequests/types';
import { formatGame } from '@floorcall/domain/tables/games';
import { findGuestEntry } from '@floorcall/domain/waitlist/rules';

import { loadGuest } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueWriteContext } from '../pipeline/context';
import type { VenueCommand } from '../pipeline/definitions';
import { findLinkedGuest } from '../players/playerReads';
import { appendEntries } from '../waitlist/appendEntries';

import { notifyPlayer } from './notifyPlayer';
import { createSeatRequestActivity } from './seatRequestActivity';
import { loadSeatRequest } from './seatRequestReads';
import { closeSeatRequest } from './seatRequestWrites';

/** Returns the player's guest, linked. The caller saves it. */
async function linkPlayer(
  context: VenueWriteContext,
  { playerAppUserId }: SeatRequest,
  guestId: string | undefined,
): Promise<Guest> {
  const linkedGuest = await findLinkedGuest(context, playerAppUserId);
  const guest = guestId ? await loadGuest(context, guestId) : linkedGuest;
  if (!guest) {
    throw new DomainError('playerNotLinked', `playerAppUserId ${playerAppUserId} needs a guestId`);
  }
  throwIfRefused(checkPlayerLink(playerAppUserId, guest, linkedGuest));
  return { ...guest, playerAppUserId };
}

/** A guest who is already on the list keeps that entry and its position. */
export const acceptSeatRequest: VenueCommand<'acceptSeatRequest'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { requestId }) => [refs.seatRequests.doc(requestId)],
  async execute(context, { requestId, guestId }) {
    const request = await loadSeatRequest(context, requestId);
    throwIfRefused(checkRequestPending(request));
    const linkedGuest = await linkPlayer(context, request, guestId);
    const missingGames = findGuestEntry(linkedGuest, request) ? [] : [request];
    const guest = await appendEntries(context, linkedGuest, missingGames, 'playerApp');
    const entry = findGuestEntry(guest, request);
    if (!entry) throw new Error(`guestId ${guest.id} has no entry for requestId ${requestId}`);

    saveGuest(context, guest);
    closeSeatRequest(context, request, 'accepted', entry.entryId);
    notifyPlayer(context, request, {
      title: `You’re on the ${formatGame(request)} list`,
      body: `${context.venue.name} accepted your seat request.`,
    });
    return {
      result: { entryId: entry.entryId },
      activity: {
        ...createSeatRequestActivity('seatRequestAccepted', request),
        // The request's id would tie the guest's id to the player's account even after an erasure.
        targetId: entry.entryId,
        guestIds: [guest.id],
      },
    };
  },
};
