import type { ActivityAction, ActivityDetails } from '@floorcall/domain/activity/types';
import type { WaitlistEntry } from '@floorcall/domain/waitlist/types';

import type { Activity } from '../activity/activityWrites';

export function createEntryActivity(
  action: ActivityAction,
  entry: WaitlistEntry,
  details: ActivityDetails = {},
): Activity {
  return {
    action,
    targetId: entry.id,
    guestIds: [entry.guestId],
    details: { game: entry.game, stakesLabel: entry.stakesLabel, ...details },
  };
}
