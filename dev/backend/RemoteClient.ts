import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { createUserWithEmailAndPassword, inMemoryPersistence, updateProfile } from 'firebase/auth';

import {
  createBackendServices,
  type FirebaseHandles,
} from '../../src/services/firebase/backendServices';
import type { BackendServices } from '../../src/services/services';
import { connectEmulators } from '../connectEmulators';
import { getLocalAddress, type EmulatorAddress } from '../emulatorConfig';
import { TEST_PASSWORD } from '../testLogins';

import type { Account, AccountFields } from './account';

/** One device's connection to the emulators, through the same services as the app. */
export class RemoteClient {
  readonly handles: FirebaseHandles;
  readonly services: BackendServices;

  constructor(address: EmulatorAddress = getLocalAddress()) {
    this.handles = connectEmulators(address, inMemoryPersistence, randomUUID());
    this.services = createBackendServices(this.handles, randomUUID);
  }

  signIn(email: string): Promise<void> {
    return this.services.auth.signInWithPassword(email, TEST_PASSWORD);
  }

  /** Creates a sign-in with `TEST_PASSWORD`, and signs this client in to it. */
  async createAccount({ email, displayName }: AccountFields): Promise<Account> {
    const { user } = await createUserWithEmailAndPassword(this.handles.auth, email, TEST_PASSWORD);
    await updateProfile(user, { displayName });
    // The server reads the name from the token.
    await user.getIdToken(true);
    return { userId: user.uid, email, displayName, ...this.services.api };
  }

  async close(): Promise<void> {
    this.services.listeners.closeAll();
    await deleteApp(this.handles.auth.app);
  }
}
