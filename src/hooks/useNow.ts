import { SECOND_MS, type EpochMs } from '@floorcall/domain/time/types';
import { useSyncExternalStore } from 'react';

import { getServerTime } from '../stores/clockStore';

const subscribers = new Set<() => void>();
let tickTimer: ReturnType<typeof setInterval> | undefined;

function subscribeToTicks(onTick: () => void): () => void {
  subscribers.add(onTick);
  tickTimer ??= setInterval(
    () => subscribers.forEach((notifySubscriber) => notifySubscriber()),
    SECOND_MS,
  );
  return () => {
    subscribers.delete(onTick);
    if (subscribers.size > 0) return;
    clearInterval(tickTimer);
    tickTimer = undefined;
  };
}

/**
 * Derives a value from the server's time, to the second, and renders again only when that value
 * changes. Return text or a flag, so that a tick costs nothing while the result stays the same.
 */
export function useNow<Value extends string | number | boolean | null>(
  getValue: (now: EpochMs) => Value,
): Value {
  return useSyncExternalStore(subscribeToTicks, () =>
    getValue(Math.ceil(getServerTime() / SECOND_MS) * SECOND_MS),
  );
}
