import { DomainError } from '@floorcall/domain/errors/DomainError';

import { ListenerRegistry, RELEASE_DELAY_MS, SNAPSHOT_TIMEOUT_MS } from './ListenerRegistry';

const QUERY = { collection: 'tables', parentPath: 'venues/north' } as const;
const TABLES = new Map([['t1', { id: 't1' }]]);

/** A registry over a source whose snapshots and errors the test sends by hand. */
function createRegistry() {
  const attempts = [];
  const restartNetwork = jest.fn();
  const registry = new ListenerRegistry({
    restartNetwork,
    listen(_query, sendSnapshot, sendError) {
      const attempt = { startedAt: Date.now(), isStopped: false, sendSnapshot, sendError };
      attempts.push(attempt);
      return () => (attempt.isStopped = true);
    },
  });
  const unsubscribe = registry.subscribe(QUERY, () => undefined);

  /** Fails the current attempt, and returns the seconds until the next. */
  function measureRetryDelay() {
    const failedAt = Date.now();
    attempts.at(-1).sendError(new Error('stream closed'));
    jest.advanceTimersToNextTimer();
    return (attempts.at(-1).startedAt - failedAt) / 1000;
  }

  return { registry, attempts, restartNetwork, unsubscribe, measureRetryDelay };
}

beforeEach(() => jest.useFakeTimers());

describe('ListenerRegistry', () => {
  it('retries a failing listener after 1, 2, 4, 8, 16, then every 30 seconds', () => {
    const { measureRetryDelay } = createRegistry();

    expect(Array.from({ length: 7 }, measureRetryDelay)).toEqual([1, 2, 4, 8, 16, 30, 30]);
  });

  it('restarts the backoff after a snapshot from the server', () => {
    const { attempts, measureRetryDelay } = createRegistry();
    measureRetryDelay();
    measureRetryDelay();

    attempts.at(-1).sendSnapshot({ documents: TABLES, isFromCache: false });

    expect(measureRetryDelay()).toBe(1);
  });

  it('shares one listener between equal queries', () => {
    const { registry, attempts } = createRegistry();

    registry.subscribe({ ...QUERY }, () => undefined);

    expect(attempts).toHaveLength(1);
  });

  it('stays loading on the empty cached snapshot of an offline start', () => {
    const { registry, attempts } = createRegistry();

    attempts[0].sendSnapshot({ documents: new Map(), isFromCache: true });

    expect(registry.getResult(QUERY).status).toBe('loading');
  });

  it('keeps the documents, marked stale, after an error', () => {
    const { registry, attempts } = createRegistry();
    attempts[0].sendSnapshot({ documents: TABLES, isFromCache: false });

    attempts[0].sendError(new Error('stream closed'));

    expect(registry.getResult(QUERY)).toEqual({ status: 'stale', documents: TABLES });
  });

  it('drops the documents when access is denied', () => {
    const { registry, attempts } = createRegistry();
    attempts[0].sendSnapshot({ documents: TABLES, isFromCache: false });

    attempts[0].sendError(new DomainError('noAccess', 'permission-denied'));

    expect(registry.getResult(QUERY)).toEqual({ status: 'denied', documents: new Map() });
  });

  it('stops a listener that has had no subscriber for the release delay', () => {
    const { attempts, unsubscribe } = createRegistry();

    unsubscribe();
    jest.advanceTimersByTime(RELEASE_DELAY_MS);

    expect(attempts[0].isStopped).toBe(true);
  });

  it('keeps a listener that is subscribed again within the release delay', () => {
    const { registry, attempts, unsubscribe } = createRegistry();

    unsubscribe();
    registry.subscribe(QUERY, () => undefined);
    jest.advanceTimersByTime(RELEASE_DELAY_MS);

    expect(attempts.map((attempt) => attempt.isStopped)).toEqual([false]);
  });

  it('cancels a pending retry when everything is closed', () => {
    const { registry, attempts } = createRegistry();
    attempts[0].sendError(new Error('stream closed'));

    registry.closeAll();
    jest.runAllTimers();

    expect(attempts).toHaveLength(1);
  });
});

describe('an expected snapshot', () => {
  it('reconnects when it does not come', () => {
    const { registry, restartNetwork } = createRegistry();

    registry.expectSnapshot();
    jest.advanceTimersByTime(SNAPSHOT_TIMEOUT_MS);

    expect(restartNetwork).toHaveBeenCalledTimes(1);
  });

  it('does not reconnect when it comes', () => {
    const { registry, attempts, restartNetwork } = createRegistry();
    registry.expectSnapshot();

    attempts[0].sendSnapshot({ documents: TABLES, isFromCache: false });
    jest.advanceTimersByTime(SNAPSHOT_TIMEOUT_MS);

    expect(restartNetwork).not.toHaveBeenCalled();
  });

  it('leaves no timer once the listeners have closed', () => {
    const { registry } = createRegistry();
    registry.expectSnapshot();

    registry.closeAll();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('follows the denial of a live listener', () => {
    const { attempts, restartNetwork } = createRegistry();
    attempts[0].sendSnapshot({ documents: TABLES, isFromCache: false });

    attempts[0].sendError(new DomainError('noAccess', 'permission-denied'));
    jest.advanceTimersByTime(SNAPSHOT_TIMEOUT_MS);

    expect(restartNetwork).toHaveBeenCalledTimes(1);
  });
});
