import type { ActivityAction } from '@floorcall/domain/activity/types';
import type { DealerShift, Rotation } from '@floorcall/domain/dealers/types';
import type { Table } from '@floorcall/domain/tables/types';

import type { Activity } from '../activity/activityWrites';

export function createShiftActivity(
  action: ActivityAction,
  shift: DealerShift,
  table?: Table,
): Activity {
  return {
    action,
    targetId: shift.userId,
    tableIds: table ? [table.id] : [],
    details: { subjectUserId: shift.userId, ...(table && { tableLabel: table.label }) },
  };
}

export function createRotationActivity(
  action: ActivityAction,
  rotation: Rotation,
  itemCount?: number,
): Activity {
  return {
    action,
    targetId: rotation.id,
    tableIds: rotation.tableIds,
    details: { title: rotation.name, ...(itemCount !== undefined && { itemCount }) },
  };
}
