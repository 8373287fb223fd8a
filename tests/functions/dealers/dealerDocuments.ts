import type { Account } from '../../../dev/backend/account';
import { getUserRefs } from '../../../functions/src/database/refs';
import { readDocuments } from '../../support/documents';
import type { TestRoom } from '../../support/testBackend';

/** The dealer's shift, in a test that starts only one for them. */
export async function readShift(room: TestRoom, dealer: Account) {
  const [shift] = await readDocuments(room.refs.dealerShifts.where('userId', '==', dealer.userId));
  return shift;
}

export function readOpenAssignments(room: TestRoom) {
  return readDocuments(room.refs.dealerAssignments.where('endedAt', '==', null));
}

/** Registers a device whose push token is the account's user id. */
export async function registerDevice(room: TestRoom, { userId }: Account) {
  await getUserRefs(room.backend.rootRefs, userId)
    .devices.doc('phone')
    .set({ id: 'phone', pushToken: userId, updatedAt: 0 });
}
