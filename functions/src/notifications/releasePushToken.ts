import { getCollectionGroup } from '../database/refs';
import type { AccountCommand } from '../pipeline/definitions';

/**
 * Removes a token from every account that holds it. A sign-out without a connection leaves the
 * token behind, and only the phone knows it, so the phone's next user removes it.
 */
export const releasePushToken: AccountCommand<'releasePushToken'> = {
  permission: 'signedIn',
  async execute({ dependencies, usage, writes }, { pushToken }) {
    // Not through the reader: a Device does not name its user, so the reference is needed.
    const devices = await getCollectionGroup(dependencies.firestore, 'devices')
      .where('pushToken', '==', pushToken)
      .get();
    usage.readCount += Math.max(1, devices.size);
    for (const device of devices.docs) writes.delete(device.ref);
    return { activity: null };
  },
};
