import { EMPTY_FLOOR, type Floor } from '@floorcall/domain/floor/types';

import type { DatabaseQuery } from '../../src/services/database';
import type { ListenerRegistry } from '../../src/services/ListenerRegistry';

export type FloorQueries = Partial<Record<keyof Floor, DatabaseQuery>>;

export interface FloorObserver {
  getFloor(): Floor;
  /** Resolves to false if `isReached` is still false at the timeout. */
  waitUntil(isReached: (floor: Floor) => boolean, timeoutMs: number): Promise<boolean>;
  isLive(): boolean;
  stop(): void;
}

/** Listens as the app does. A part of the floor without a query stays empty. */
export function observeFloor(listeners: ListenerRegistry, queries: FloorQueries): FloorObserver {
  const waiters = new Set<() => void>();
  const stopFunctions = Object.values(queries).map((query) =>
    listeners.subscribe(query, () => waiters.forEach((checkFloor) => checkFloor())),
  );

  function getFloor(): Floor {
    return {
      ...EMPTY_FLOOR,
      ...Object.fromEntries(
        Object.entries(queries).map(([name, query]) => [
          name,
          listeners.getResult(query).documents,
        ]),
      ),
    };
  }

  return {
    getFloor,
    isLive: () =>
      Object.values(queries).every((query) => listeners.getResult(query).status === 'live'),
    stop: () => stopFunctions.forEach((stopListener) => stopListener()),
    waitUntil: (isReached, timeoutMs) =>
      new Promise((resolve) => {
        const timer = setTimeout(() => finishWaiting(false), timeoutMs);
        function finishWaiting(hasReached: boolean): void {
          clearTimeout(timer);
          waiters.delete(checkFloor);
          resolve(hasReached);
        }
        function checkFloor(): void {
          if (isReached(getFloor())) finishWaiting(true);
        }
        waiters.add(checkFloor);
        checkFloor();
      }),
  };
}
