import { randomUUID } from 'node:crypto';

import type { Api } from '@floorcall/domain/api';
import { SECOND_MS, type EpochMs } from '@floorcall/domain/time/types';
import type { Identity } from '@floorcall/domain/users/types';
import { deleteApp } from 'firebase-admin/app';

import type { Usage } from '../../functions/src/database/DocumentReader';
import {
  getRootRefs,
  getVenueRefs,
  type RootRefs,
  type VenueRefs,
} from '../../functions/src/database/refs';
import type { Dependencies } from '../../functions/src/dependencies';
import { executeCommand } from '../../functions/src/pipeline/executeCommand';
import { executeQuery } from '../../functions/src/pipeline/executeQuery';
import { runScheduledJobs } from '../../functions/src/pipeline/runScheduledJobs';
import { createRecordingPushSender } from '../fakes/recordingPushSender';
import { TEST_PASSWORD } from '../testLogins';

import type { Account, AccountFields } from './account';
import { createDevDependencies } from './devDependencies';

export interface LocalAccount extends Account {
  identity: Identity;
}

/** Drops undefined fields, as the app's transport does. */
function copyAsJson(value: object): unknown {
  return JSON.parse(JSON.stringify(value));
}

/** The real server code in this process, on the emulators' data, with a clock that can be set. */
export class LocalBackend {
  readonly dependencies: Dependencies;
  readonly rootRefs: RootRefs;
  readonly pushSender = createRecordingPushSender();
  /** Failures that the server logged instead of throwing. */
  readonly loggedErrors: { message: string; cause: unknown }[] = [];
  /** The documents that the latest command, query or run of the jobs read and wrote. */
  lastUsage: Usage = { readCount: 0, writeCount: 0 };

  private fixedTime: EpochMs | null = null;

  constructor(projectId?: string) {
    this.dependencies = {
      ...createDevDependencies(projectId),
      pushSender: this.pushSender,
      getCurrentTime: () => this.getTime(),
      logger: {
        error: (message, cause) => this.loggedErrors.push({ message, cause }),
        recordUsage: (_operationName, usage) => (this.lastUsage = usage),
      },
    };
    this.rootRefs = getRootRefs(this.dependencies.firestore);
  }

  getTime(): EpochMs {
    return this.fixedTime ?? Date.now();
  }

  /** Stops the clock at an instant or an ISO 8601 time. Null returns to the real time. */
  setTime(time: EpochMs | string | null): void {
    this.fixedTime = time === null ? null : new Date(time).getTime();
  }

  advanceTime(durationMs: number): void {
    this.setTime(this.getTime() + durationMs);
  }

  getVenueRefs(venueId: string): VenueRefs {
    return getVenueRefs(this.rootRefs, venueId);
  }

  createApi(identity: Identity): Api {
    const { dependencies } = this;
    return {
      executeCommand: (commandName, input) =>
        executeCommand(
          dependencies,
          identity,
          copyAsJson({ commandName, commandId: randomUUID(), input }),
        ),
      executeQuery: (queryName, input) =>
        executeQuery(dependencies, identity, copyAsJson({ queryName, input })),
    } as Api;
  }

  /** Creates a sign-in with `TEST_PASSWORD`. */
  async createAccount({ email, displayName }: AccountFields): Promise<LocalAccount> {
    const { uid } = await this.dependencies.auth.createUser({
      email,
      displayName,
      password: TEST_PASSWORD,
    });
    const authenticatedAt = Math.floor(this.getTime() / SECOND_MS) * SECOND_MS;
    const identity = { userId: uid, email, displayName, authenticatedAt };
    return { ...identity, identity, ...this.createApi(identity) };
  }

  runJobs(): Promise<void> {
    return runScheduledJobs(this.dependencies);
  }

  async close(): Promise<void> {
    await this.dependencies.firestore.terminate();
    await deleteApp(this.dependencies.auth.app);
  }
}
