import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

/** Lets the Expo CLI work without a network, an account or a display. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function startProcess(
  command: string,
  args: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(command, args, { stdio: 'inherit', env: { ...process.env, ...environment } });
}

/** Rejects unless the process exits with code 0. */
export async function runProcess(
  command: string,
  args: string[],
  environment?: Record<string, string>,
): Promise<void> {
  const child = startProcess(command, args, environment);
  await once(child, 'exit');
  if (child.exitCode !== 0)
    throw new Error(`${command} exited with ${child.exitCode ?? child.signalCode}`);
}

/** Runs a script's main function, and reports a failure in one line. */
export function runScript(runMain: () => Promise<void>): void {
  runMain().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    // Open clients would keep the process running.
    process.exit(1);
  });
}
