import { getActivityKind } from '@floorcall/domain/activity/rules';
import type { ActivityAction, ActivityDetails } from '@floorcall/domain/activity/types';

import { getVenueRefs } from '../database/refs';
import type { VenueScope, WriteContext } from '../pipeline/context';
import { getExecutionId } from '../pipeline/idempotency';

export interface Activity {
  action: ActivityAction;
  targetId: string;
  guestIds?: string[];
  tableIds?: string[];
  details?: ActivityDetails;
  /** The venues whose logs get the entry. The default is the context's venue. */
  venueIds?: string[];
}

/** A command returns its Activity and the pipeline passes `commandId`; a job calls this itself. */
export function logActivity(
  context: WriteContext & Partial<VenueScope>,
  activity: Activity,
  commandId?: string,
): void {
  const { actorUserId, now, rootRefs, venue, writes } = context;
  const { action, targetId, guestIds = [], tableIds = [], details = {} } = activity;
  const venueIds = activity.venueIds ?? (venue && [venue.id]);
  if (!venueIds) throw new Error(`action ${action} needs venueIds outside a venue context`);

  for (const venueId of new Set(venueIds)) {
    const { activityLog } = getVenueRefs(rootRefs, venueId);
    // With `now`, a commandId that is sent again after it has expired cannot overwrite an entry.
    const entryRef = commandId
      ? activityLog.doc(`${getExecutionId(actorUserId, commandId)}_${now}`)
      : activityLog.doc();
    writes.set(entryRef, {
      id: entryRef.id,
      venueId,
      actorUserId,
      action,
      kind: getActivityKind(action),
      targetId,
      at: now,
      guestIds,
      tableIds: [...new Set(tableIds)],
      details,
    });
  }
}
