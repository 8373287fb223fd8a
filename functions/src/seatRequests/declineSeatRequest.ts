import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkRequestPending } from '@floorcall/domain/seatRequests/rules';
import { formatGame } from '@floorcall/domain/tables/games';

import type { VenueCommand } from '../pipeline/definitions';

import { notifyPlayer } from './notifyPlayer';
import { createSeatRequestActivity } from './seatRequestActivity';
import { loadSeatRequest } from './seatRequestReads';
import { closeSeatRequest } from './seatRequestWrites';

export const declineSeatRequest: VenueCommand<'declineSeatRequest'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { requestId }) => [refs.seatRequests.doc(requestId)],
  async execute(context, { requestId }) {
    const request = await loadSeatRequest(context, requestId);
    throwIfRefused(checkRequestPending(request));

    closeSeatRequest(context, request, 'declined');
    notifyPlayer(context, request, {
      title: 'Seat request declined',
      body: `${context.venue.name} couldn’t add you to the ${formatGame(request)} list.`,
    });
    return { activity: createSeatRequestActivity('seatRequestDeclined', request) };
  },
};
