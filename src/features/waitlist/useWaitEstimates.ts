import { MINUTE_MS } from '@floorcall/domain/time/types';
import type { WaitEstimate } from '@floorcall/domain/waitlist/types';

import { useFetch } from '../../hooks/useFetch';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../services/services';
import { useVenue } from '../../stores/sessionStore';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** Empty while loading and after a failure: a list is shown without its estimate. */
export function useWaitEstimates(): WaitEstimate[] {
  const { api } = useServices();
  const venueId = useVenue().id;
  const intervalIndex = useNow((now) => Math.floor(now / REFRESH_INTERVAL_MS));
  const { data } = useFetch(
    ['getWaitEstimates', venueId, intervalIndex],
    () => api.executeQuery('getWaitEstimates', { venueId }),
    { keepsPreviousData: true },
  );
  return data?.estimates ?? [];
}
