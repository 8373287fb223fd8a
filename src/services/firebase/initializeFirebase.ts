import { FUNCTIONS_REGION } from '@floorcall/domain/api';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { FirebaseHandles } from './backendServices';

export function initializeFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseHandles {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
