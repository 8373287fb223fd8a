import { DomainError } from '@floorcall/domain/errors/DomainError';
import { GrpcStatus } from 'firebase-admin/firestore';

import { DocumentReader } from '../database/DocumentReader';
import { WriteBuffer } from '../database/WriteBuffer';

import type { Context, WriteContext } from './context';
import { runIsolated } from './runIsolated';

type AfterCommitTask = (context: Context) => Promise<void>;

/**
 * Firestore retries an aborted transaction by itself, but not one whose precondition failed. Of
 * simultaneous attempts only one commits, so this many commands at once all get their turn.
 */
const MAX_PRECONDITION_ATTEMPTS = 30;

function hasGrpcStatus(error: unknown, status: GrpcStatus): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === status;
}

async function runAfterCommitTasks(context: Context, tasks: AfterCommitTask[]): Promise<void> {
  // A new reader, since the one from before the commit has cached the old documents.
  const taskContext = {
    ...context,
    reader: new DocumentReader(context.dependencies.firestore, context.usage),
  };
  await Promise.all(
    tasks.map((task) => runIsolated(context, 'afterCommit task', () => task(taskContext))),
  );
}

/** Runs `operation` in one transaction. Firestore reruns it on contention, so it must only read and write. */
export async function runTransaction<Base extends Context, Result>(
  context: Base,
  operation: (context: Base & WriteContext) => Promise<Result> | Result,
  attemptNumber = 1,
): Promise<Result> {
  const { firestore, getCurrentTime } = context.dependencies;
  let writes = new WriteBuffer();
  try {
    const attempt = await firestore.runTransaction(async (transaction) => {
      const tasks: AfterCommitTask[] = [];
      writes = new WriteBuffer();
      const result = await operation({
        ...context,
        now: getCurrentTime(),
        reader: new DocumentReader(firestore, context.usage, transaction),
        lockFreeReader: new DocumentReader(firestore, context.usage),
        writes,
        afterCommit: (task: AfterCommitTask) => tasks.push(task),
      });
      return { result, tasks, writeCount: writes.applyTo(transaction) };
    });
    context.usage.writeCount += attempt.writeCount;
    await runAfterCommitTasks(context, attempt.tasks);
    return attempt.result;
  } catch (error) {
    if (writes.claimError && hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS))
      throw writes.claimError;
    const isOutdated =
      writes.hasPrecondition && hasGrpcStatus(error, GrpcStatus.FAILED_PRECONDITION);
    if (isOutdated && attemptNumber < MAX_PRECONDITION_ATTEMPTS) {
      return runTransaction(context, operation, attemptNumber + 1);
    }
    if (isOutdated || hasGrpcStatus(error, GrpcStatus.ABORTED)) {
      throw new DomainError('contention', 'transaction conflicted on every attempt');
    }
    throw error;
  }
}
