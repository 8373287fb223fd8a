import { getUserRefs } from '../../functions/src/database/refs';

import type { LocalRoom } from './engage';

/** Writes the documents that the player app writes. Each device's token is its user's id. */
export async function addFollowers(room: LocalRoom, userIds: string[], venueId = room.venueId) {
  const batch = room.backend.dependencies.firestore.batch();
  for (const userId of userIds) {
    const { devices, followedVenues } = getUserRefs(room.backend.rootRefs, userId);
    batch.set(followedVenues.doc(venueId), { id: venueId, venueId, userId, createdAt: 0 });
    batch.set(devices.doc('phone'), { id: 'phone', pushToken: userId, updatedAt: 0 });
  }
  await batch.commit();
}
