import type { Query } from 'firebase-admin/firestore';

import type { Context } from '../pipeline/context';

const BATCH_SIZE = 500;

/** Deletes up to `maxCount` results of `query`, outside any transaction. Returns how many. */
export async function deleteDocuments(
  { dependencies, usage }: Context,
  query: Query<unknown>,
  maxCount = Infinity,
): Promise<number> {
  let deletedCount = 0;
  while (deletedCount < maxCount) {
    const limit = Math.min(BATCH_SIZE, maxCount - deletedCount);
    const { docs } = await query.select().limit(limit).get();
    usage.readCount += Math.max(1, docs.length);
    if (docs.length === 0) break;

    const batch = dependencies.firestore.batch();
    for (const { ref } of docs) batch.delete(ref);
    await batch.commit();
    usage.writeCount += docs.length;
    deletedCount += docs.length;
    if (docs.length < limit) break;
  }
  return deletedCount;
}
