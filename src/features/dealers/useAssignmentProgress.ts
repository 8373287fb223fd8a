import { getAssignmentProgress, type AssignmentProgress } from '@floorcall/domain/dealers/rules';
import type { EpochMs } from '@floorcall/domain/time/types';

import { useNow } from '../../hooks/useNow';
import { useVenue } from '../../stores/sessionStore';
import { countMinutes } from '@floorcall/domain/time/format';

/** Follows the clock, and renders once a minute. */
export function useAssignmentProgress(startedAt: EpochMs): AssignmentProgress {
  const { assignmentDurationMinutes } = useVenue().settings;
  const elapsedMinutes = useNow((now) => countMinutes(now - startedAt));
  return getAssignmentProgress(elapsedMinutes, assignmentDurationMinutes);
}
