import type { Context } from './context';

/** Logs a failure of `task` instead of throwing it, so that one venue or job cannot block the rest. */
export async function runIsolated(
  context: Context,
  description: string,
  task: () => Promise<void>,
): Promise<void> {
  try {
    await task();
  } catch (error) {
    context.dependencies.logger.error(`${description} failed`, error);
  }
}
