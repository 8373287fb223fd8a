import { getAssignmentProgress, type AssignmentProgress } from '@floorcall/domain/dealers/rules';
import { countMinutes } from '@floorcall/domain/time/format';
import { MINUTE_MS, type EpochMs } from '@floorcall/domain/time/types';

import { useNow } from '../../hooks/useNow';
import { useVenue } from '../../stores/sessionStore';

/** Follows the clock, and renders once a minute. */
export function useAssignmentProgress(startedAt: EpochMs): AssignmentProgress {
  const { settings } = useVenue();
  const lastFullMinuteAt = useNow((now) => startedAt + countMinutes(now - startedAt) * MINUTE_MS);
  return getAssignmentProgress(startedAt, lastFullMinuteAt, settings);
}
