import { EMPTY_FLOOR, type Floor } from '@floorcall/domain/floor/types';
import type { EpochMs } from '@floorcall/domain/time/types';
import { create } from 'zustand';

export interface SubscriptionState {
  /** `saved` is the device's copy, shown until the server has answered. `idle` is no subscription. */
  status: 'idle' | 'loading' | 'saved' | 'live' | 'denied';
  /** Set while `status` is `saved`. */
  savedAt: EpochMs | null;
}

export interface FloorState extends Floor, SubscriptionState {}

export const IDLE_FLOOR_STATE: FloorState = { ...EMPTY_FLOOR, status: 'idle', savedAt: null };

/** The current venue's floor. Select as little as a component shows, so that one change renders one tile. */
export const useFloorStore = create<FloorState>(() => IDLE_FLOOR_STATE);
