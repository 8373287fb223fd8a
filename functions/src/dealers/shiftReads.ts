import type { DealerShift } from '@floorcall/domain/dealers/types';

import { getVenueRefs } from '../database/refs';
import type { Context } from '../pipeline/context';

/** The user's open shift, in whichever venue it is. */
export async function findOpenShift(
  { reader, rootRefs }: Context,
  userId: string,
): Promise<DealerShift | undefined> {
  const openShift = await reader.get(rootRefs.openShifts.doc(userId));
  return (
    openShift &&
    reader.get(getVenueRefs(rootRefs, openShift.venueId).dealerShifts.doc(openShift.shiftId))
  );
}
