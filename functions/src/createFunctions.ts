import { FUNCTIONS_REGION } from '@floorcall/domain/api';
import { onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import type { Dependencies } from './dependencies';
import { handleCallable } from './pipeline/callable';
import { executeCommand } from './pipeline/executeCommand';
import { executeQuery } from './pipeline/executeQuery';
import { runScheduledJobs } from './pipeline/runScheduledJobs';

interface DeployedFunctions {
  executeCommand: CallableFunction<unknown, Promise<object>>;
  executeQuery: CallableFunction<unknown, Promise<object>>;
  runScheduledJobs: ScheduleFunction;
}

/** `minInstances` keeps the command function warm; it does not apply to the other two. */
export function createFunctions(
  dependencies: Dependencies,
  { secrets = [], minInstances = 0 }: Pick<CallableOptions, 'secrets' | 'minInstances'> = {},
): DeployedFunctions {
  const options = { region: FUNCTIONS_REGION, memory: '512MiB' as const, secrets };
  return {
    executeCommand: onCall({ ...options, minInstances }, (request) =>
      handleCallable(request, (caller, data) => executeCommand(dependencies, caller, data)),
    ),
    executeQuery: onCall(options, (request) =>
      handleCallable(request, (caller, data) => executeQuery(dependencies, caller, data)),
    ),
    runScheduledJobs: onSchedule(
      { ...options, schedule: 'every 1 minutes', timeoutSeconds: 540 },
      () => runScheduledJobs(dependencies),
    ),
  };
}
