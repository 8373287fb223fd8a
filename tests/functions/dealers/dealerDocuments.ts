import type { Account } from '../../../dev/backend/account';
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
