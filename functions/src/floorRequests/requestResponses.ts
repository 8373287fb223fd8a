import { DomainError, throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkRequestUnresolved, holdsRequestSeat } from '@floorcall/domain/floorRequests/rules';
import type { FloorRequest } from '@floorcall/domain/floorRequests/types';

import { logActivity } from '../activity/activityWrites';
import type { VenueContext } from '../pipeline/context';
import type { VenueCommand, VenueCommandContext } from '../pipeline/definitions';
import { unseatGuest } from '../seating/unseatGuest';
import { ensureUser } from '../users/userWrites';

import { closeFloorRequest } from './floorRequestWrites';
import { createRequestActivity } from './requestActivity';

async function loadRequest(
  { reader, refs }: VenueContext,
  requestId: string,
): Promise<FloorRequest> {
  const request = await reader.get(refs.floorRequests.doc(requestId));
  if (request) return request;
  throw new DomainError('floorRequestNotFound', `requestId ${requestId} does not exist`);
}

async function freeRequestSeat(context: VenueCommandContext, request: FloorRequest): Promise<void> {
  const { guestId, venueId } = request;
  const guest = guestId ? await context.reader.get(context.refs.guests.doc(guestId)) : undefined;
  if (!holdsRequestSeat(guest, request)) {
    throw new DomainError(
      'requestSeatChanged',
      `guestId ${guestId} does not hold seatNo ${request.seatNo} of tableId ${request.tableId}`,
    );
  }
  const { activity } = await unseatGuest.execute(context, { venueId, guestId: guest.id });
  if (activity) logActivity(context, activity);
}

/** The first acknowledgement stands. */
export const acknowledgeFloorRequest: VenueCommand<'acknowledgeFloorRequest'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { requestId }, rootRefs, callerUserId) => [
    refs.floorRequests.doc(requestId),
    rootRefs.users.doc(callerUserId),
  ],
  async execute(context, { requestId }) {
    const request = await loadRequest(context, requestId);
    throwIfRefused(checkRequestUnresolved(request));
    if (request.status === 'acknowledged') return { activity: null };
    const user = await ensureUser(context);

    context.writes.update(context.refs.floorRequests.doc(requestId), {
      status: 'acknowledged',
      acknowledgedAt: context.now,
      acknowledgedBy: user.id,
      acknowledgedByName: user.displayName,
    });
    return { activity: createRequestActivity('floorRequestAcknowledged', request) };
  },
};

export const resolveFloorRequest: VenueCommand<'resolveFloorRequest'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { requestId }) => [refs.floorRequests.doc(requestId)],
  async execute(context, { requestId, shouldFreeSeat }) {
    const request = await loadRequest(context, requestId);
    throwIfRefused(checkRequestUnresolved(request));

    if (shouldFreeSeat) await freeRequestSeat(context, request);
    closeFloorRequest(context, request, 'handled');
    return { activity: createRequestActivity('floorRequestResolved', request) };
  },
};

export const withdrawFloorRequest: VenueCommand<'withdrawFloorRequest'> = {
  permission: 'deal',
  getPrefetchRefs: (refs, { requestId }) => [refs.floorRequests.doc(requestId)],
  async execute(context, { requestId }) {
    const request = await loadRequest(context, requestId);
    if (request.raisedBy !== context.actorUserId) {
      throw new DomainError(
        'noAccess',
        `userId ${context.actorUserId} did not raise requestId ${requestId}`,
      );
    }
    throwIfRefused(checkRequestUnresolved(request));

    closeFloorRequest(context, request, 'withdrawn');
    return { activity: createRequestActivity('floorRequestWithdrawn', request) };
  },
};
