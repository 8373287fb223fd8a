import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { EXPO_ENVIRONMENT, runProcess } from '../../scripts/processes';
import { getLocalAddress } from '../emulatorConfig';

/** Builds the optimized browser preview, and resolves to its server once that listens. */
export async function servePreview(): Promise<ChildProcess> {
  await runProcess('expo', ['export', 'dev', '--platform', 'web'], EXPO_ENVIRONMENT);
  const server = spawn(
    'expo',
    ['serve', 'dev/dist', '--port', String(getLocalAddress().ports.app)],
    {
      env: { ...process.env, ...EXPO_ENVIRONMENT },
    },
  );
  await once(server.stdout, 'data');
  return server;
}
