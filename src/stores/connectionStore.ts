import type { EpochMs } from '@floorcall/domain/time/types';
import { create } from 'zustand';

interface ConnectionState {
  /** `connecting` is a short grace period in which writes are disabled and no banner shows. */
  status: 'connecting' | 'online' | 'offline';
  /** When the connection was lost. Null while online and before the first connection. */
  disconnectedAt: EpochMs | null;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  status: 'connecting',
  disconnectedAt: null,
}));

export function useIsOffline(): boolean {
  return useConnectionStore((state) => state.status === 'offline');
}
