import { EMPTY_FLOOR, type Floor } from '@floorcall/domain/floor/types';

import type { ListenerRegistry } from '../../src/services/ListenerRegistry';
import { getFloorQueries } from '../../src/stores/sync/floorQueries';

export interface FloorObserver {
  getFloor(): Floor;
  /** Resolves to false if `isReached` is still false at the timeout. */
  waitUntil(isReached: (floor: Floor) => boolean, timeoutMs: number): Promise<boolean>;
  isLive(): boolean;
  stop(): void;
}

/** Listens as the app does: to the whole venue subscription, or only to `partNames`. */
export function observeFloor(
  listeners: ListenerRegistry,
  venueId: string,
  partNames = Object.keys(EMPTY_FLOOR) as (keyof Floor)[],
): FloorObserver {
  const queries = getFloorQueries(venueId);
  const waiters = new Set<() => void>();
  const stopFunctions = partNames.map((name) =>
    listeners.subscribe(queries[name], () => waiters.forEach((checkFloor) => checkFloor())),
  );

  function getFloor(): Floor {
    return {
      ...EMPTY_FLOOR,
      ...Object.fromEntries(
        partNames.map((name) => [name, listeners.getResult(queries[name]).documents]),
      ),
    };
  }

  return {
    getFloor,
    isLive: () => partNames.every((name) => listeners.getResult(queries[name]).status === 'live'),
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
