import type { Guest, GuestEntry } from '@floorcall/domain/guests/types';
import { create } from 'zustand';

export interface RetainedEntriesQuestion {
  guest: Guest;
  /** The guest's entries for games other than the one they are being seated in. */
  entries: GuestEntry[];
  /** Takes the ids of the entries to keep, or null to cancel the seating. */
  resolve: (retainedEntryIds: string[] | null) => void;
}

/** The open question. It is here because route parameters cannot hold a function. */
export const useRetainedEntriesStore = create<{ question: RetainedEntriesQuestion | null }>(() => ({
  question: null,
}));
