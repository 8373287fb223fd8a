import { createUser } from '@floorcall/domain/users/rules';
import { doc, runTransaction, type Firestore, type Transaction } from 'firebase/firestore';

import { applyTimeout } from '../timeout';
import type { UserDocumentService } from '../userDocuments';

import { rethrowFirebaseError } from './errors';

export function createUserDocumentService(firestore: Firestore): UserDocumentService {
  /** A transaction fails offline, where a plain write would be queued. */
  async function commitWrites(applyWrites: (transaction: Transaction) => unknown): Promise<void> {
    const commit = runTransaction(firestore, async (transaction) => await applyWrites(transaction));
    await applyTimeout(commit.catch(rethrowFirebaseError), 'unreachable');
  }

  return {
    saveProfile: (identity, changes = {}) =>
      commitWrites(async (transaction) => {
        const userRef = doc(firestore, 'users', identity.userId);
        const snapshot = await transaction.get(userRef);
        if (!snapshot.exists()) transaction.set(userRef, { ...createUser(identity), ...changes });
        else if (Object.keys(changes).length > 0) transaction.update(userRef, changes);
      }),
    saveDevice: (userId, device) =>
      commitWrites((transaction) =>
        transaction.set(doc(firestore, 'users', userId, 'devices', device.id), device),
      ),
    deleteDevice: (userId, deviceId) =>
      commitWrites((transaction) =>
        transaction.delete(doc(firestore, 'users', userId, 'devices', deviceId)),
      ),
  };
}
