import { SECOND_MS } from '@floorcall/domain/time/types';

const MAX_DELAY_MS = 30 * SECOND_MS;

/** 1, 2, 4, 8, 16, then 30 seconds. `attemptIndex` starts at zero. */
export function getBackoffDelay(attemptIndex: number): number {
  return Math.min(SECOND_MS * 2 ** attemptIndex, MAX_DELAY_MS);
}
