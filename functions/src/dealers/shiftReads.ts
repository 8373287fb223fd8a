import type { DealerShift } from '@floorcall/domain/dealers/types';
import { DomainError } from '@floorcall/domain/errors/DomainError';

import type { Context, VenueContext } from '../pipeline/context';

/** The user's open shift, in whichever venue it is. */
export async function findOpenShift(
  { reader, rootRefs }: Context,
  userId: string,
): Promise<DealerShift | undefined> {
  const openShift = await reader.get(rootRefs.openShifts.doc(userId));
  return openShift?.shift;
}

/** The dealer's open shift in the context's venue. */
export async function loadDealerShift(context: VenueContext, userId: string): Promise<DealerShift> {
  const shift = await findOpenShift(context, userId);
  if (shift?.venueId === context.venue.id) return shift;
  throw new DomainError(
    'dealerOffDuty',
    `dealerUserId ${userId} has no open shift in venueId ${context.venue.id}`,
  );
}

/** The caller's open shift, if any. A shift in another venue is a refusal. */
export async function findOwnShift(context: VenueContext): Promise<DealerShift | undefined> {
  const shift = await findOpenShift(context, context.actorUserId);
  if (!shift || shift.venueId === context.venue.id) return shift;
  const venue = await context.reader.get(context.rootRefs.venues.doc(shift.venueId));
  throw new DomainError(
    'shiftInAnotherVenue',
    `userId ${shift.userId} has an open shift in venueId ${shift.venueId}`,
    { venueName: venue?.name ?? 'another venue' },
  );
}
