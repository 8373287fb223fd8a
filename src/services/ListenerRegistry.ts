import type { CollectionName, Documents } from '@floorcall/domain/collections';
import { hasErrorCode } from '@floorcall/domain/errors/DomainError';
import { SECOND_MS } from '@floorcall/domain/time/types';

import { getBackoffDelay } from './backoff';
import type { Database, DatabaseQuery, DatabaseSnapshot } from './database';

export interface LiveResult<Data> {
  /** `loading` lasts until the server's first answer; `stale` follows a lost connection or an error. */
  status: 'loading' | 'live' | 'stale' | 'denied';
  documents: ReadonlyMap<string, Data>;
}

interface Listener {
  query: DatabaseQuery;
  result: LiveResult<unknown>;
  subscribers: Set<() => void>;
  failureCount: number;
  stopListening?: () => void;
  retryTimer?: ReturnType<typeof setTimeout>;
  releaseTimer?: ReturnType<typeof setTimeout>;
}

export const LOADING_RESULT: LiveResult<never> = {
  status: 'loading',
  documents: new Map<string, never>(),
};

/** An unused listener stays open this long, since rapid resubscription can break Firestore's client. */
export const RELEASE_DELAY_MS = 1000;

export const SNAPSHOT_TIMEOUT_MS = 4 * SECOND_MS;

/** Owns every Firestore listener: equal queries share one, and a failed one retries with backoff. */
export class ListenerRegistry {
  /** Grows with every snapshot from the server; lets callers notice that listeners went silent. */
  serverSnapshotCount = 0;

  private readonly listenersByKey = new Map<string, Listener>();
  private snapshotTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly database: Pick<Database, 'listen' | 'restartNetwork'>) {}

  get listenerCount(): number {
    return this.listenersByKey.size;
  }

  getResult<Name extends CollectionName>(query: DatabaseQuery<Name>): LiveResult<Documents[Name]> {
    const result = this.listenersByKey.get(JSON.stringify(query))?.result ?? LOADING_RESULT;
    return result as LiveResult<Documents[Name]>;
  }

  /** Calls `onChange` whenever `getResult(query)` changes. Returns the function that unsubscribes. */
  subscribe<Name extends CollectionName>(
    query: DatabaseQuery<Name>,
    onChange: () => void,
  ): () => void {
    const key = JSON.stringify(query);
    const listener =
      this.listenersByKey.get(key) ?? this.createListener(key, query as DatabaseQuery);
    // A wrapper, so that one callback can hold several subscriptions to a query.
    const notifySubscriber = (): void => onChange();
    clearTimeout(listener.releaseTimer);
    listener.subscribers.add(notifySubscriber);
    return () => {
      listener.subscribers.delete(notifySubscriber);
      if (listener.subscribers.size === 0 && this.listenersByKey.get(key) === listener) {
        listener.releaseTimer = setTimeout(
          () => this.closeListener(key, listener),
          RELEASE_DELAY_MS,
        );
      }
    };
  }

  /** Reconnects unless some listener hears from the server within `SNAPSHOT_TIMEOUT_MS`. */
  expectSnapshot(): void {
    clearTimeout(this.snapshotTimer);
    if (this.listenerCount === 0) return;
    this.snapshotTimer = setTimeout(() => void this.database.restartNetwork(), SNAPSHOT_TIMEOUT_MS);
  }

  /** Closes every listener at once, so that no result passes from one user to the next. */
  closeAll(): void {
    clearTimeout(this.snapshotTimer);
    for (const [key, listener] of this.listenersByKey) this.closeListener(key, listener);
  }

  private createListener(key: string, query: DatabaseQuery): Listener {
    const listener: Listener = {
      query,
      result: LOADING_RESULT,
      subscribers: new Set(),
      failureCount: 0,
    };
    this.listenersByKey.set(key, listener);
    this.startListening(listener);
    return listener;
  }

  private closeListener(key: string, listener: Listener): void {
    listener.stopListening?.();
    clearTimeout(listener.retryTimer);
    clearTimeout(listener.releaseTimer);
    this.listenersByKey.delete(key);
  }

  private startListening(listener: Listener): void {
    let hasServerSnapshot = false;
    const handleSnapshot = ({ documents, isFromCache }: DatabaseSnapshot<unknown>): void => {
      hasServerSnapshot ||= !isFromCache;
      // Before the server has answered, a cached snapshot is empty or partial.
      if (!hasServerSnapshot) return;
      if (!isFromCache) {
        this.serverSnapshotCount += 1;
        clearTimeout(this.snapshotTimer);
      }
      listener.failureCount = 0;
      this.publishResult(listener, { status: isFromCache ? 'stale' : 'live', documents });
    };
    listener.stopListening = this.database.listen(listener.query, handleSnapshot, (error) =>
      this.handleError(listener, error),
    );
  }

  private handleError(listener: Listener, error: unknown): void {
    listener.retryTimer = setTimeout(
      () => this.startListening(listener),
      getBackoffDelay(listener.failureCount),
    );
    listener.failureCount += 1;
    const wasLive = listener.result.status === 'live';
    if (hasErrorCode(error, 'noAccess')) {
      // Access is lost through a change, such as a revocation, that another listener must deliver.
      if (wasLive && listener.subscribers.size > 0) this.expectSnapshot();
      this.publishResult(listener, { ...LOADING_RESULT, status: 'denied' });
    } else if (wasLive) {
      this.publishResult(listener, { ...listener.result, status: 'stale' });
    }
  }

  private publishResult(listener: Listener, result: LiveResult<unknown>): void {
    if (result.status === listener.result.status && result.documents === listener.result.documents)
      return;
    listener.result = result;
    for (const notifySubscriber of [...listener.subscribers]) notifySubscriber();
  }
}
