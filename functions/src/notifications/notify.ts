import { coversVenue } from '@floorcall/domain/memberships/permissions';
import type { PushMessage } from '@floorcall/domain/notifications/types';
import type { Venue } from '@floorcall/domain/venues/types';

import { getUserRefs } from '../database/refs';
import type { Context } from '../pipeline/context';
import { runIsolated } from '../pipeline/runIsolated';

import { applyPushTimeout } from './pushTimeout';

/** Sends `message` to every device of each user. Call it from `afterCommit`. */
export async function notifyUsers(
  context: Context,
  userIds: readonly string[],
  message: PushMessage,
): Promise<void> {
  const { reader, rootRefs, dependencies } = context;
  const deviceLists = await Promise.all(
    userIds.map((userId) => reader.query(getUserRefs(rootRefs, userId).devices)),
  );
  const devicesByToken = new Map(deviceLists.flat().map((device) => [device.pushToken, device]));
  const { title, body, data } = message;
  await Promise.all(
    [...devicesByToken.values()].map(({ pushToken, platform }) =>
      runIsolated(context, 'PushSender.send', () =>
        applyPushTimeout(dependencies.pushSender.send(pushToken, title, body, data, platform)),
      ),
    ),
  );
}

/** Notifies the venue's supervisors, managers and owners, except those who muted it. */
export async function notifyFloorStaff(
  context: Context,
  venue: Venue,
  message: PushMessage,
): Promise<void> {
  const { reader, rootRefs } = context;
  const memberships = await reader.query(
    rootRefs.memberships
      .where('organizationId', '==', venue.organizationId)
      .where('status', '==', 'active')
      .where('role', 'in', ['owner', 'manager', 'supervisor']),
  );
  const userRefs = memberships
    .filter((membership) => coversVenue(membership, venue))
    .flatMap(({ userId }) => (userId ? [rootRefs.users.doc(userId)] : []));
  const users = await reader.getAll(userRefs);
  const userIds = users
    .filter((user) => !user.mutedVenueIds.includes(venue.id))
    .map((user) => user.id);
  await notifyUsers(context, userIds, message);
}
