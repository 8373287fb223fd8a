import type { Guest } from '@floorcall/domain/guests/types';

import type { Activity } from '../activity/activityWrites';

export function getCheckInActivity({ id }: Guest): Activity {
  return { action: 'guestCheckedIn', targetId: id, guestIds: [id] };
}

/** Takes the guest as they were before the check-out. */
export function getCheckOutActivity({ id, seat }: Guest): Activity {
  return {
    action: 'guestCheckedOut',
    targetId: id,
    guestIds: [id],
    tableIds: seat ? [seat.tableId] : [],
    details: seat ? { tableLabel: seat.tableLabel, seatNo: seat.seatNo } : {},
  };
}
