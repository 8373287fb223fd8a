import { getRequiredSeat } from '@floorcall/domain/seating/rules';
import type { Seat } from '@floorcall/domain/seating/types';

import type { Activity } from '../activity/activityWrites';
import { loadGuest } from '../guests/guestReads';
import type { VenueWriteContext } from '../pipeline/context';
import type { VenueCommand } from '../pipeline/definitions';

import { createSeatActivity } from './seatActivity';

/** Repeating the current state changes nothing, so a second tap does not restart the timer. */
async function setSeatState(
  context: VenueWriteContext,
  guestId: string,
  state: Seat['state'],
): Promise<Activity | null> {
  const guestSeat = getRequiredSeat(await loadGuest(context, guestId));
  const seatRef = context.refs.getSeatRef(guestSeat);
  const seat = await context.reader.get(seatRef);
  if (seat?.state === state) return null;

  context.writes.update(seatRef, { state, since: context.now });
  return createSeatActivity(
    state === 'onBreak' ? 'guestBreakStarted' : 'guestBreakEnded',
    guestId,
    guestSeat,
  );
}

export const startGuestBreak: VenueCommand<'startGuestBreak'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestId }) => [refs.guests.doc(guestId)],
  execute: async (context, { guestId }) => ({
    activity: await setSeatState(context, guestId, 'onBreak'),
  }),
};

export const endGuestBreak: VenueCommand<'endGuestBreak'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestId }) => [refs.guests.doc(guestId)],
  execute: async (context, { guestId }) => ({
    activity: await setSeatState(context, guestId, 'occupied'),
  }),
};
