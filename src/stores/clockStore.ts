import type { Api } from '@floorcall/domain/api';
import { SECOND_MS, type EpochMs } from '@floorcall/domain/time/types';
import { create } from 'zustand';

/** A slower reply, such as a cold start's, says too little about when the server read its clock. */
const MAX_ROUND_TRIP_MS = 2 * SECOND_MS;

/** `offsetMs` is the server's clock minus the phone's. */
export const useClockStore = create<{ offsetMs: number }>(() => ({ offsetMs: 0 }));

/** The current time by the server's clock. Use it instead of `Date.now`. */
export function getServerTime(): EpochMs {
  return Date.now() + useClockStore.getState().offsetMs;
}

async function measureClockOffset(api: Api): Promise<{ offsetMs: number; roundTripMs: number }> {
  const sentAt = Date.now();
  const { serverTime } = await api.executeQuery('getServerTime', {});
  const roundTripMs = Date.now() - sentAt;
  return { offsetMs: Math.round(serverTime - sentAt - roundTripMs / 2), roundTripMs };
}

export async function synchronizeClock(api: Api): Promise<void> {
  const firstSample = await measureClockOffset(api);
  const { offsetMs } =
    firstSample.roundTripMs > MAX_ROUND_TRIP_MS ? await measureClockOffset(api) : firstSample;
  useClockStore.setState({ offsetMs });
}
