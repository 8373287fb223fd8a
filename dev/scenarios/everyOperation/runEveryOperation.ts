import type { LocalBackend } from '../../backend/LocalBackend';
import type { LargeRoom } from '../largeRoom';

import { runDealerSteps, runPlayerSteps, runSeatingSteps, runWaitlistSteps } from './floorSteps';
import {
  runAccountSteps,
  runEngageSteps,
  runGuestSteps,
  runInsightSteps,
  runTeamSteps,
} from './managementSteps';
import { createScenario, type OperationRecord } from './scenario';

const STEPS = [
  runSeatingSteps,
  runWaitlistSteps,
  runPlayerSteps,
  runTeamSteps,
  runDealerSteps,
  runGuestSteps,
  runEngageSteps,
  runInsightSteps,
  runAccountSteps,
];

/**
 * Runs every command and query successfully once. The records give the benchmark its costs, and
 * the authorization and malformed-input tests a valid input for each operation.
 */
export async function runEveryOperation(
  backend: LocalBackend,
  room: LargeRoom,
): Promise<Map<string, OperationRecord>> {
  const recordsByName = new Map<string, OperationRecord>();
  const scenario = createScenario(backend, room, recordsByName);
  for (const runSteps of STEPS) await runSteps(scenario);
  return recordsByName;
}
