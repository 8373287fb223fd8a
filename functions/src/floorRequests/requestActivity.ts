import type { ActivityAction } from '@floorcall/domain/activity/types';
import type { FloorRequest } from '@floorcall/domain/floorRequests/types';

import type { Activity } from '../activity/activityWrites';

export function createRequestActivity(action: ActivityAction, request: FloorRequest): Activity {
  return {
    action,
    targetId: request.id,
    tableIds: [request.tableId],
    details: { tableLabel: request.tableLabel, requestType: request.type },
  };
}
