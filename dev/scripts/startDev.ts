import { ROLE_LABELS, ROLES } from '@floorcall/domain/memberships/types';
import { SECOND_MS } from '@floorcall/domain/time/types';

import { runScheduledJobs } from '../../functions/src/pipeline/runScheduledJobs';
import { EXPO_ENVIRONMENT, runProcess, runScript } from '../../scripts/processes';
import { createDevDependencies } from '../backend/devDependencies';
import { LocalBackend } from '../backend/LocalBackend';
import { getLocalAddress } from '../emulatorConfig';
import { seedEvening } from '../seed/seedEvening';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

import { startEmulators } from './emulators';

const JOB_INTERVAL_MS = 20 * SECOND_MS;

function printInstructions(appPort: number): void {
  console.log(
    `\nFloorcall: http://localhost:${appPort}\nTap a test login, or sign in with the password ${TEST_PASSWORD}:`,
  );
  for (const role of ROLES)
    console.log(`  ${ROLE_LABELS[role].padEnd(11)}${TEST_LOGINS[role].email}`);
  console.log('Ctrl-C stops everything.\n');
}

runScript(async () => {
  const isLan = process.argv.includes('--lan');
  const appPort = getLocalAddress().ports.app;
  const stopEmulators = await startEmulators(isLan ? '0.0.0.0' : '127.0.0.1');
  try {
    console.log('Seeding an evening…');
    const backend = new LocalBackend();
    await seedEvening(backend);
    await backend.close();
    const jobDependencies = createDevDependencies();
    setInterval(() => void runScheduledJobs(jobDependencies), JOB_INTERVAL_MS).unref();

    printInstructions(appPort);
    await runProcess(
      'expo',
      ['start', 'dev', isLan ? '--lan' : '--localhost', '--port', String(appPort)],
      // Expo prints the QR code for a phone only in its interactive mode.
      isLan ? { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '0' } : EXPO_ENVIRONMENT,
    );
  } finally {
    await stopEmulators();
  }
});
