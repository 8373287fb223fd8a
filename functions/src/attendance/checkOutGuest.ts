import { dismissGuest } from './attendanceWrites';
import { loadGuest } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueCommand } from '../pipeline/definitions';

export const checkOutGuest: VenueCommand<'checkOutGuest'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestId }) => [refs.guests.doc(guestId)],
  async execute(context, { guestId }) {
    const guest = await loadGuest(context, guestId);
    if (!guest.isOnFloor) return { activity: null };

    saveGuest(context, dismissGuest(context, guest));
    const { seat } = guest;
    return {
      activity: {
        action: 'guestCheckedOut',
        targetId: guestId,
        guestIds: [guestId],
        tableIds: seat ? [seat.tableId] : [],
        details: seat ? { tableLabel: seat.tableLabel, seatNo: seat.seatNo } : {},
      },
    };
  },
};
