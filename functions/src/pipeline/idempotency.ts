import { createHash } from 'node:crypto';

import { DomainError } from '@floorcall/domain/errors/DomainError';
import { DAY_MS } from '@floorcall/domain/time/types';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';

import type { Context, WriteContext } from './context';
import type { CommandRequest } from './parseRequest';

interface IdempotencyRecord {
  requestHash: string;
  result: object;
  /** A Timestamp, which Firestore's TTL policy requires. */
  expiresAt: Timestamp;
}

const RECORD_LIFETIME_MS = DAY_MS;

function hashRequest({ commandName, input }: CommandRequest): string {
  return createHash('sha256')
    .update(JSON.stringify([commandName, input]))
    .digest('hex');
}

/** Identifies one user's command, in `idempotencyRecords` and in the activity log. */
export function getExecutionId(userId: string, commandId: string): string {
  return `${userId}_${commandId}`;
}

export function getRecordRef(
  context: Context,
  request: CommandRequest,
): DocumentReference<IdempotencyRecord> {
  const executionId = getExecutionId(context.actorUserId, request.commandId);
  return context.dependencies.firestore.doc(
    `idempotencyRecords/${executionId}`,
  ) as DocumentReference<IdempotencyRecord>;
}

/** The result of this user's earlier run of `request.commandId`, if there was one. */
export async function findStoredResult(
  context: Context,
  request: CommandRequest,
): Promise<object | undefined> {
  const record = await context.reader.get(getRecordRef(context, request));
  // The TTL policy can take a day to delete an expired record.
  if (!record || record.expiresAt.toMillis() <= context.now) return undefined;
  if (record.requestHash !== hashRequest(request)) {
    throw new DomainError(
      'commandIdReused',
      `commandId ${request.commandId} was used with another input`,
    );
  }
  return record.result;
}

export function storeResult(context: WriteContext, request: CommandRequest, result: object): void {
  context.writes.set(getRecordRef(context, request), {
    requestHash: hashRequest(request),
    result,
    expiresAt: Timestamp.fromMillis(context.now + RECORD_LIFETIME_MS),
  });
}
