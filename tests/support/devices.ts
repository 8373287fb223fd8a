import type { LocalBackend } from '../../dev/backend/LocalBackend';
import { getUserRefs } from '../../functions/src/database/refs';

/** Registers a device for the account. Its push token is the user id by default. */
export async function registerDevice(
  { backend }: { backend: LocalBackend },
  { userId }: { userId: string },
  pushToken = userId,
) {
  await getUserRefs(backend.rootRefs, userId)
    .devices.doc('phone')
    .set({ id: 'phone', pushToken, updatedAt: 0 });
}
