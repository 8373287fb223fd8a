import { countMinutes, formatDuration } from '@floorcall/domain/time/format';
import { formatCallStatus } from '@floorcall/domain/waitlist/labels';
import { getCallDeadline, hasArrived } from '@floorcall/domain/waitlist/rules';
import type { WaitlistEntry } from '@floorcall/domain/waitlist/types';
import type { ReactNode } from 'react';

import { LiveText } from '../../components/LiveText';
import { Text } from '../../components/Text';

function formatWait(durationMs: number): string {
  return countMinutes(durationMs) === 0 ? 'just added' : `waited ${formatDuration(durationMs)}`;
}

/** `waited 26 min`, the countdown of a call, or `not here yet`, for use inside a caption. */
export function EntryWaitText({ entry }: { entry: WaitlistEntry }): ReactNode {
  const callDeadline = getCallDeadline(entry);
  if (callDeadline !== null) {
    return (
      <Text variant="captionStrong" color="info" isTabular>
        <LiveText getText={(now) => formatCallStatus(callDeadline, now).toLowerCase()} />
      </Text>
    );
  }
  if (hasArrived(entry)) return <LiveText getText={(now) => formatWait(now - entry.createdAt)} />;
  return (
    <Text variant="captionStrong" color="warning">
      not here yet
    </Text>
  );
}
