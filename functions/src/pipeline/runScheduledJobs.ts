import { SYSTEM_ACTOR_ID } from '@floorcall/domain/activity/types';

import type { Dependencies } from '../dependencies';
import { scheduledJobs } from '../registry';

import { createContext } from './context';
import { runIsolated } from './runIsolated';

/** Runs each job once, in the registry's order. */
export async function runScheduledJobs(dependencies: Dependencies): Promise<void> {
  const context = createContext(dependencies, SYSTEM_ACTOR_ID);
  for (const [jobName, runJob] of Object.entries(scheduledJobs)) {
    await runIsolated(context, `job ${jobName}`, () => runJob(context));
  }
  dependencies.logger.recordUsage('runScheduledJobs', context.usage);
}
