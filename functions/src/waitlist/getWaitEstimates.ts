import { ESTIMATE_WINDOW_MS, estimateWaits } from '@floorcall/domain/waitlist/estimates';
import type { WaitEstimate } from '@floorcall/domain/waitlist/types';

import type { VenueContext } from '../pipeline/context';
import type { VenueQuery } from '../pipeline/definitions';

const MAX_SEATINGS_READ = 100;

export async function loadWaitEstimates({
  now,
  reader,
  refs,
}: VenueContext): Promise<WaitEstimate[]> {
  const seatedEntries = await reader.query(
    refs.waitlist
      .where('seatedAt', '>=', now - ESTIMATE_WINDOW_MS)
      .orderBy('seatedAt', 'desc')
      .limit(MAX_SEATINGS_READ),
  );
  return estimateWaits(seatedEntries);
}

export const getWaitEstimates: VenueQuery<'getWaitEstimates'> = {
  permission: 'operateFloor',
  execute: async (context) => ({ estimates: await loadWaitEstimates(context) }),
};
