import { runProcess, runScript } from '../../scripts/processes';

import { startEmulators } from './emulators';

// Runs the command in the arguments on fresh emulators, or on running ones if USE_RUNNING_EMULATORS is set.
runScript(async () => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) throw new Error('usage: npm run with-emulators -- <command> [arguments]');
  const stopEmulators = process.env.USE_RUNNING_EMULATORS ? undefined : await startEmulators();
  try {
    await runProcess(command, args, {
      USE_RUNNING_EMULATORS: '1',
      METADATA_SERVER_DETECTION: 'none',
    });
  } finally {
    await stopEmulators?.();
  }
});
