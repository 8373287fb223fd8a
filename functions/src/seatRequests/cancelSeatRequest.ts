import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkRequestPending } from '@floorcall/domain/seatRequests/rules';

import type { AccountCommand } from '../pipeline/definitions';
import { scopeToPlayerVenue } from '../players/playerReads';

import { createSeatRequestActivity } from './seatRequestActivity';
import { createRequestNotFoundError, loadSeatRequest } from './seatRequestReads';
import { closeSeatRequest } from './seatRequestWrites';

export const cancelSeatRequest: AccountCommand<'cancelSeatRequest'> = {
  permission: 'player',
  async execute(playerContext, { venueId, requestId }) {
    const context = await scopeToPlayerVenue(playerContext, venueId);
    const request = await loadSeatRequest(context, requestId);
    // The same refusal as for a missing request, so that ids cannot be probed.
    if (request.playerAppUserId !== context.caller.userId)
      throw createRequestNotFoundError(requestId);
    throwIfRefused(checkRequestPending(request));

    closeSeatRequest(context, request, 'cancelled');
    return { activity: createSeatRequestActivity('seatRequestCancelled', request) };
  },
};
