import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseHandles } from '../src/services/firebase/backendServices';
import { initializeFirebase } from '../src/services/firebase/initializeFirebase';

import { PROJECT_ID, type EmulatorAddress } from './emulatorConfig';

export function connectEmulators(
  { host, ports }: EmulatorAddress,
  persistence: Persistence,
  appName?: string,
): FirebaseHandles {
  const handles = initializeFirebase(
    { projectId: PROJECT_ID, apiKey: 'demo-key' },
    persistence,
    appName,
  );
  connectAuthEmulator(handles.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(handles.firestore, host, ports.firestore);
  connectFunctionsEmulator(handles.functions, host, ports.functions);
  return handles;
}
