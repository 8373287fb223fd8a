import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { FUNCTIONS_REGION } from '@floorcall/domain/api';
import { context } from 'esbuild';

import firebaseConfig from '../../firebase.json';
import { prepareFunctionsBuild } from '../../scripts/buildFunctions';
import { getLocalAddress, PROJECT_ID, type Ports } from '../emulatorConfig';
import { startPushRelay } from '../fakes/pushRelay';

import { assertPortsFree, assertProgramsInstalled } from './prerequisites';

const CONFIG_PATH = 'firebase.emulators.json';
const LOG_PATH = 'emulators.log';
const FUNCTIONS_DIRECTORY = 'dev/backend/dist';

/** The emulator starts a worker per concurrent request, which takes seconds. */
const WARM_WORKER_COUNTS = { executeCommand: 3, executeQuery: 2 };

/** The deployed configuration, with the development functions and the local ports. */
async function writeEmulatorConfig(host: string, ports: Ports): Promise<void> {
  const emulators = {
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
    functions: { host, port: ports.functions },
    hub: { port: ports.hub },
    logging: { port: ports.logging },
    eventarc: { port: ports.eventarc },
    tasks: { port: ports.tasks },
    ui: { enabled: false },
    // Each function test has a project of its own.
    singleProjectMode: false,
  };
  const functions = { runtime: firebaseConfig.functions.runtime, source: FUNCTIONS_DIRECTORY };
  await writeFile(
    CONFIG_PATH,
    JSON.stringify({ firestore: firebaseConfig.firestore, functions, emulators }, null, 2),
  );
}

function waitUntilReady(cli: ChildProcess, output: Readable): Promise<void> {
  return new Promise((resolve, reject) => {
    createInterface(output).on('line', (line) => line.includes('All emulators ready') && resolve());
    cli.on('exit', () =>
      reject(new Error(`The Firebase emulators did not start. See ${LOG_PATH}.`)),
    );
  });
}

/** Makes the Auth emulator answer a bad login as production does. */
async function enableEmailPrivacy(): Promise<void> {
  const { host, ports } = getLocalAddress();
  await fetch(`http://${host}:${ports.auth}/emulator/v1/projects/${PROJECT_ID}/config`, {
    method: 'PATCH',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ emailPrivacyConfig: { enableImprovedEmailPrivacy: true } }),
  });
}

/** Starts workers with concurrent unauthenticated calls, which the functions refuse. */
export async function warmFunction(functionName: string, workerCount: number): Promise<void> {
  const { host, ports } = getLocalAddress();
  const url = `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
  const request = {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: '{"data":{}}',
  };
  const responses = await Promise.all(
    Array.from({ length: workerCount }, () => fetch(url, request)),
  );
  if (responses.some((response) => response.status !== 401)) {
    throw new Error(`The function ${functionName} did not load. See ${LOG_PATH}.`);
  }
}

/** Starts Auth, Firestore, Functions and the push relay, and rebuilds the functions on change. Returns the function that stops them. */
export async function startEmulators(host = '127.0.0.1'): Promise<() => Promise<void>> {
  const { ports } = getLocalAddress();
  assertProgramsInstalled();
  await assertPortsFree(ports);
  await writeEmulatorConfig(host, ports);
  const bundler = await context(
    await prepareFunctionsBuild('dev/backend/functionsEntry.ts', FUNCTIONS_DIRECTORY),
  );
  await bundler.rebuild();
  await bundler.watch();
  const stopPushRelay = await startPushRelay(host, ports.pushRelay);

  console.log('Starting the Firebase emulators…');
  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      '--config',
      CONFIG_PATH,
    ],
    {
      // In its own process group, Ctrl-C does not reach it: a second signal would orphan Java.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        FUNCTIONS_DISCOVERY_TIMEOUT: '90',
      },
    },
  );
  const log = createWriteStream(LOG_PATH);
  cli.stdout.pipe(log, { end: false });
  cli.stderr.pipe(log, { end: false });
  const exited = once(cli, 'exit');

  async function stopEmulators(): Promise<void> {
    if (!cli.killed) cli.kill('SIGINT');
    await Promise.all([exited, bundler.dispose(), stopPushRelay()]);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stopEmulators().then(() => process.exit(130)));
  }
  try {
    await waitUntilReady(cli, cli.stdout);
    await enableEmailPrivacy();
    await Promise.all(
      Object.entries(WARM_WORKER_COUNTS).map(([name, count]) => warmFunction(name, count)),
    );
  } catch (error) {
    await stopEmulators();
    throw error;
  }
  return stopEmulators;
}
