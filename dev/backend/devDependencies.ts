import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Dependencies } from '../../functions/src/dependencies';
import { createRelayPushSender } from '../../functions/src/notifications/relayPushSender';
import { getLocalAddress, PROJECT_ID } from '../emulatorConfig';

const DEV_NOTE_KEY = Buffer.alloc(32, 'floorcall-dev');

/** The server's dependencies, connected to the emulators. */
export function createDevDependencies(projectId = PROJECT_ID): Dependencies {
  const { host, ports } = getLocalAddress();
  // The Admin SDK takes the emulators' addresses only from the environment.
  process.env.FIRESTORE_EMULATOR_HOST ??= `${host}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST ??= `${host}:${ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId }, randomUUID());
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    pushSender: createRelayPushSender({
      getUrl: () => `http://${host}:${ports.pushRelay}`,
      getSecret: () => 'floorcall-dev',
      logInfo: console.info,
    }),
    logger: { error: console.error, recordUsage: () => undefined },
    getCurrentTime: Date.now,
    getNoteKeys: () => [DEV_NOTE_KEY],
  };
}
