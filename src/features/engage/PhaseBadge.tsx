import type { PublicationPhase } from '@floorcall/domain/engage/types';
import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import type { Tone } from '../../theme/colors';

const BADGES_BY_PHASE: Record<PublicationPhase, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'textSecondary' },
  scheduled: { label: 'Published', tone: 'info' },
  running: { label: 'Live', tone: 'success' },
  ended: { label: 'Ended', tone: 'textSecondary' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export function PhaseBadge({ phase }: { phase: PublicationPhase }): ReactNode {
  return <Badge {...BADGES_BY_PHASE[phase]} />;
}
