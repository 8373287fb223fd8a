import type { PushData } from '@floorcall/domain/notifications/types';
import type { EpochMs } from '@floorcall/domain/time/types';
import type { DevicePlatform } from '@floorcall/domain/users/types';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Usage } from './database/DocumentReader';

export interface PushSender {
  send(
    token: string,
    title: string,
    body: string,
    data?: PushData,
    platform?: DevicePlatform,
  ): Promise<void>;
}

export interface Logger {
  error(message: string, cause: unknown): void;
  /** Called once per command, query and run of the scheduled jobs. */
  recordUsage(operationName: string, usage: Usage): void;
}

/** What an entry point hands to the server. */
export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  pushSender: PushSender;
  logger: Logger;
  getCurrentTime: () => EpochMs;
  /** 32-byte keys, oldest first. A key's version is its index plus one; the last key encrypts. */
  getNoteKeys: () => Buffer[];
}
