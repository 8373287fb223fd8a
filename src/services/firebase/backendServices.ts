import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

import { ListenerRegistry } from '../ListenerRegistry';
import type { BackendServices } from '../services';

import { createApi } from './api';
import { createAuthService } from './authService';
import { createDatabase } from './database';
import { createUserDocumentService } from './userDocuments';

export interface FirebaseHandles {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createBackendServices(
  { auth, firestore, functions }: FirebaseHandles,
  createCommandId: () => string,
): BackendServices {
  const database = createDatabase(firestore);
  return {
    auth: createAuthService(auth),
    api: createApi(functions, createCommandId),
    database,
    listeners: new ListenerRegistry(database),
    userDocuments: createUserDocumentService(firestore),
  };
}
