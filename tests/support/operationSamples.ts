import { randomUUID } from 'node:crypto';

import { commandSchemas, querySchemas } from '@floorcall/domain/api';
import { HOUR_MS } from '@floorcall/domain/time/types';
import type { Identity } from '@floorcall/domain/users/types';

import type { LocalBackend } from '../../dev/backend/LocalBackend';
import { runEveryOperation } from '../../dev/scenarios/everyOperation/runEveryOperation';
import { createLargeRoom } from '../../dev/scenarios/largeRoom';
import { handleCallable } from '../../functions/src/pipeline/callable';
import { executeCommand } from '../../functions/src/pipeline/executeCommand';
import { executeQuery } from '../../functions/src/pipeline/executeQuery';

export const OPERATION_NAMES = [...Object.keys(commandSchemas), ...Object.keys(querySchemas)];

const ROOM_SIZE = {
  tableCount: 1,
  maxSeats: 9,
  seatedCount: 1,
  absentCount: 0,
  supervisorCount: 0,
  dealerCount: 0,
};

/** A room in which every operation has run, and a valid input for each that addresses this room. */
export async function createOperationSamples(backend: LocalBackend) {
  const room = await createLargeRoom(backend, ROOM_SIZE);
  const recordsByName = await runEveryOperation(backend, room);

  function getSample(name: string) {
    const record = recordsByName.get(name);
    if (!record) throw new Error(`runEveryOperation does not run ${name}`);
    const input = { ...record.input };
    if ('venueId' in input) input.venueId = room.venueId;
    if ('organizationId' in input) input.organizationId = room.organizationId;
    return { input, caller: record.caller };
  }

  return { room, getSample };
}

/** After this no sign-in is recent, so `deleteAccount` cannot remove a caller that later tests need. */
export function expireRecentSignIns(backend: LocalBackend) {
  backend.advanceTime(HOUR_MS);
}

/** Sends raw `data` as the callable would receive it. Resolves to `ok` or the refusal's code. */
export function sendRawRequest(
  backend: LocalBackend,
  caller: Identity | null,
  data: unknown,
  execute = executeCommand,
) {
  const auth = caller && {
    uid: caller.userId,
    token: { email: caller.email, auth_time: caller.authenticatedAt / 1000 },
  };
  return handleCallable({ auth, data }, (identity, request) =>
    execute(backend.dependencies, identity, request),
  ).then(
    () => 'ok',
    (error) => error.details?.code ?? `internal: ${error.message}`,
  );
}

export function sendOperation(
  backend: LocalBackend,
  caller: Identity | null,
  name: string,
  input: unknown,
) {
  return name in querySchemas
    ? sendRawRequest(backend, caller, { queryName: name, input }, executeQuery)
    : sendRawRequest(backend, caller, { commandName: name, commandId: randomUUID(), input });
}
