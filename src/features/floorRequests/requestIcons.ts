import type { FloorRequestType } from '@floorcall/domain/floorRequests/types';

import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme/colors';

export const REQUEST_ICONS: Record<FloorRequestType, { icon: IconName; tone: Tone }> = {
  callFloor: { icon: 'hand-left', tone: 'danger' },
  playerChange: { icon: 'swap-horizontal', tone: 'warning' },
  chips: { icon: 'layers', tone: 'info' },
  break: { icon: 'cafe', tone: 'warning' },
  other: { icon: 'chatbubble', tone: 'textSecondary' },
};
