import { getCalendarDate } from '@floorcall/domain/time/calendar';
import { formatClockTime, formatRelativeDay } from '@floorcall/domain/time/format';
import type { EpochMs } from '@floorcall/domain/time/types';
import type { ReactNode } from 'react';

import { getServerTime } from '../stores/clockStore';
import { useConnectionStore, useIsOffline } from '../stores/connectionStore';
import { useDealerStore } from '../stores/dealerStore';
import { useFloorStore } from '../stores/floorStore';
import { selectCurrentVenue, useSessionStore } from '../stores/sessionStore';

import { Notice } from './Notice';

function formatStaleTime(time: EpochMs, timeZone: string): string {
  const now = getServerTime();
  const isToday = getCalendarDate(time, timeZone) === getCalendarDate(now, timeZone);
  const clockTime = formatClockTime(time, timeZone);
  return isToday ? clockTime : `${formatRelativeDay(time, now, timeZone)}, ${clockTime}`;
}

/** Renders nothing while online. */
export function OfflineBanner(): ReactNode {
  const isOffline = useIsOffline();
  const disconnectedAt = useConnectionStore((state) => state.disconnectedAt);
  const floorSavedAt = useFloorStore((floor) => floor.savedAt);
  const dealerSavedAt = useDealerStore((workspace) => workspace.savedAt);
  const staleSince = floorSavedAt ?? dealerSavedAt ?? disconnectedAt;
  const timeZone = useSessionStore(
    (state) => (selectCurrentVenue(state) ?? state.access?.venues[0])?.timeZone,
  );
  if (!isOffline) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title={
        staleSince && timeZone
          ? `Offline · stale since ${formatStaleTime(staleSince, timeZone)}`
          : 'Offline'
      }
      message="Changes are paused until you reconnect."
    />
  );
}
