import { MINUTE_MS, type EpochMs } from '@floorcall/domain/time/types';
import type { CollectionReference } from 'firebase-admin/firestore';

import type { Context, WriteContext } from '../pipeline/context';
import type { ScheduledJob } from '../pipeline/definitions';
import { runIsolated } from '../pipeline/runIsolated';
import { runTransaction } from '../pipeline/runTransaction';

import { purgeAccount } from './purgeAccount';
import { purgeOrganization } from './purgeOrganization';

/** Exists from the commit of a deletion until the last of its data is gone. */
interface PendingDeletion {
  subject: 'account' | 'organization';
  /** A user id or an organization id, and this document's id. */
  subjectId: string;
  /** The venues of an organization, whose own documents are already deleted. */
  venueIds: string[];
  nextAttemptAt: EpochMs;
}

const RETRY_DELAY_MS = MINUTE_MS;
const MAX_DELETIONS_PER_RUN = 3;

function getPendingDeletions({ dependencies }: Context): CollectionReference<PendingDeletion> {
  const collection: CollectionReference<unknown> =
    dependencies.firestore.collection('pendingDeletions');
  return collection as CollectionReference<PendingDeletion>;
}

function savePendingDeletion(
  context: WriteContext,
  deletion: Omit<PendingDeletion, 'nextAttemptAt'>,
): void {
  context.writes.set(getPendingDeletions(context).doc(deletion.subjectId), {
    ...deletion,
    nextAttemptAt: context.now + RETRY_DELAY_MS,
  });
}

async function attemptDeletion(
  context: Context,
  { subject, subjectId, venueIds }: Omit<PendingDeletion, 'nextAttemptAt'>,
): Promise<void> {
  if (subject === 'account') {
    await purgeAccount(context, subjectId);
  } else {
    const isFinished = await purgeOrganization(context, subjectId, venueIds);
    if (!isFinished) return;
  }
  await runTransaction(context, ({ writes }) =>
    writes.delete(getPendingDeletions(context).doc(subjectId)),
  );
}

/** Starts the deletion after the commit. The job continues whatever that leaves. */
export function scheduleDeletion(
  context: WriteContext,
  deletion: Omit<PendingDeletion, 'nextAttemptAt'>,
): void {
  savePendingDeletion(context, deletion);
  context.afterCommit((taskContext) => attemptDeletion(taskContext, deletion));
}

export const finishPendingDeletions: ScheduledJob = async (context) => {
  const dueDeletions = await context.reader.query(
    getPendingDeletions(context)
      .where('nextAttemptAt', '<=', context.now)
      .orderBy('nextAttemptAt')
      .limit(MAX_DELETIONS_PER_RUN),
  );
  for (const deletion of dueDeletions) {
    await runIsolated(
      context,
      `deletion of ${deletion.subject} ${deletion.subjectId}`,
      async () => {
        // Moves it to the end of the queue, so that one that keeps failing blocks no other.
        await runTransaction(context, (writeContext) =>
          savePendingDeletion(writeContext, deletion),
        );
        await attemptDeletion(context, deletion);
      },
    );
  }
};
