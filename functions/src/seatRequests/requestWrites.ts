import type { ActivityAction } from '@floorcall/domain/activity/types';
import { DomainError } from '@floorcall/domain/errors/DomainError';
import type { PushMessage } from '@floorcall/domain/notifications/types';
import type { SeatRequest } from '@floorcall/domain/seatRequests/types';

import type { Activity } from '../activity/activityWrites';
import { notifyUsers } from '../notifications/notify';
import type { VenueContext, VenueWriteContext } from '../pipeline/context';

export function createRequestNotFoundError(requestId: string): DomainError {
  return new DomainError('seatRequestNotFound', `requestId ${requestId} does not exist`);
}

export async function loadSeatRequest(
  { reader, refs }: VenueContext,
  requestId: string,
): Promise<SeatRequest> {
  const request = await reader.get(refs.seatRequests.doc(requestId));
  if (!request) throw createRequestNotFoundError(requestId);
  return request;
}

/** Drops `playerName`, since history holds no names. */
export function closeSeatRequest(
  { refs, writes }: VenueWriteContext,
  request: SeatRequest,
  status: Exclude<SeatRequest['status'], 'pending'>,
  entryId: string | null = null,
): void {
  writes.update(refs.seatRequests.doc(request.id), { status, entryId, playerName: null });
}

export function notifyPlayer(
  context: VenueWriteContext,
  request: SeatRequest,
  message: Omit<PushMessage, 'data'>,
): void {
  context.afterCommit((taskContext) =>
    notifyUsers(taskContext, [request.playerAppUserId], {
      ...message,
      data: { venueId: request.venueId, screen: 'PlayerWaitlist' },
    }),
  );
}

export function createSeatRequestActivity(action: ActivityAction, request: SeatRequest): Activity {
  const { id, venueId, game, stakesLabel } = request;
  return { action, targetId: id, venueIds: [venueId], details: { game, stakesLabel } };
}
