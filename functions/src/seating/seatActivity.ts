import type { ActivityAction, ActivityDetails } from '@floorcall/domain/activity/types';
import type { GuestSeat } from '@floorcall/domain/seating/types';

import type { Activity } from '../activity/activityWrites';

export function createSeatActivity(
  action: ActivityAction,
  guestId: string,
  seat: GuestSeat,
  details: ActivityDetails = {},
): Activity {
  return {
    action,
    targetId: guestId,
    guestIds: [guestId],
    tableIds: [seat.tableId],
    details: { tableLabel: seat.tableLabel, seatNo: seat.seatNo, ...details },
  };
}

export function createMoveActivity(
  guestId: string,
  fromSeat: GuestSeat,
  toSeat: GuestSeat,
  details: ActivityDetails = {},
): Activity {
  const origin = { fromTableLabel: fromSeat.tableLabel, fromSeatNo: fromSeat.seatNo };
  return {
    ...createSeatActivity('guestMoved', guestId, toSeat, { ...origin, ...details }),
    tableIds: [fromSeat.tableId, toSeat.tableId],
  };
}
