import type { ActivityAction, ActivityDetails } from '@floorcall/domain/activity/types';
import type { Table } from '@floorcall/domain/tables/types';

import type { Activity } from '../activity/activityWrites';

export function createTableActivity(
  action: ActivityAction,
  table: Table,
  details: ActivityDetails = {},
): Activity {
  return {
    action,
    targetId: table.id,
    tableIds: [table.id],
    details: { tableLabel: table.label, ...details },
  };
}
