import type { ActivityAction } from '@floorcall/domain/activity/types';
import type { SeatRequest } from '@floorcall/domain/seatRequests/types';

import type { Activity } from '../activity/activityWrites';

export function createSeatRequestActivity(action: ActivityAction, request: SeatRequest): Activity {
  const { id, venueId, game, stakesLabel } = request;
  return { action, targetId: id, venueIds: [venueId], details: { game, stakesLabel } };
}
