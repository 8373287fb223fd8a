import type { PushMessage } from '@floorcall/domain/notifications/types';
import type { SeatRequest } from '@floorcall/domain/seatRequests/types';

import { notifyUsers } from '../notifications/notify';
import type { VenueWriteContext } from '../pipeline/context';

/** After the commit, sends `message` to the player who made `request`. */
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
