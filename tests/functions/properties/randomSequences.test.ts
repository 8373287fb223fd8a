import { isDeepStrictEqual } from 'node:util';

import { DomainError } from '@floorcall/domain/errors/DomainError';
import { HOUR_MS, MINUTE_MS } from '@floorcall/domain/time/types';
import fc from 'fast-check';

import { createLargeRoom } from '../../../dev/scenarios/largeRoom';
import { executeCommand } from '../../../functions/src/pipeline/executeCommand';
import { getExecutionId } from '../../../functions/src/pipeline/idempotency';
import {
  findAuditViolations,
  findInvariantViolations,
  readFloor,
  type CommandRecord,
} from '../../support/invariants';
import { buildRandomCommand, choicesArbitrary } from '../../support/randomCommands';
import { createTestBackend } from '../../support/testBackend';

// The long mode: PROPERTY_RUNS=100 PROPERTY_SEED=7 npm run test:functions -- randomSequences
const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 3);
const SEED = Number(process.env.PROPERTY_SEED ?? 20270110);
const SEQUENCE_LENGTH = 70;

/** Small, so that commands often meet on one seat, guest or dealer. */
const ROOM_SIZE = {
  tableCount: 3,
  maxSeats: 3,
  seatedCount: 3,
  absentCount: 5,
  supervisorCount: 0,
  dealerCount: 3,
};

/** Mostly a minute; sometimes past a call's timeout or the next cutoff. */
const delayArbitrary = fc.noBias(
  fc.constantFrom(...Array(18).fill(MINUTE_MS), 11 * MINUTE_MS, 9 * HOUR_MS),
);

const sequenceArbitrary = fc.array(
  fc.record({ choices: choicesArbitrary, delayMs: delayArbitrary }),
  {
    minLength: SEQUENCE_LENGTH,
    maxLength: SEQUENCE_LENGTH,
  },
);

async function playSequence(steps: { choices: number[]; delayMs: number }[]) {
  const backend = createTestBackend();
  backend.setTime('2027-01-09T20:00:00-05:00');
  const room = await createLargeRoom(backend, ROOM_SIZE);
  const records: CommandRecord[] = [];

  for (const [index, { choices, delayMs }] of steps.entries()) {
    backend.advanceTime(delayMs);
    if (delayMs > MINUTE_MS) await backend.runJobs();
    const floor = await readFloor(backend, room.venueId);
    const { commandName, input, dealer } = buildRandomCommand(room, floor, choices);
    const { identity } = dealer ?? room.owner;
    const commandId = `step-${index}`;
    const refusal = await executeCommand(backend.dependencies, identity, {
      commandName,
      commandId,
      input,
    }).then(
      () => null,
      (error) => (error instanceof DomainError ? error : Promise.reject(error)),
    );

    const hasChanged = !isDeepStrictEqual(floor, await readFloor(backend, room.venueId));
    const violations = await findInvariantViolations(backend, room.venueId);
    if (refusal && hasChanged) violations.push(`refusal ${refusal.code} changed the floor`);
    if (violations.length > 0)
      return violations.map((violation) => `step ${index}, ${commandName}: ${violation}`);
    const effect = hasChanged ? 'applied' : refusal ? 'none' : 'unknown';
    records.push({ commandName, executionId: getExecutionId(identity.userId, commandId), effect });
  }
  return [...(await findAuditViolations(backend, room.venueId, records)), ...backend.loggedErrors];
}

it(
  'keeps every invariant through random sequences of commands and jobs',
  () =>
    fc.assert(
      fc.asyncProperty(sequenceArbitrary, async (steps) =>
        expect(await playSequence(steps)).toEqual([]),
      ),
      { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true, includeErrorInReport: true },
    ),
  RUN_COUNT * 2 * MINUTE_MS,
);
