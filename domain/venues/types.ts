import type { EpochMs } from '../time/types';

export interface VenueSettings {
  breakWarningMinutes: number;
  arrivalTimeoutMinutes: number;
  assignmentDurationMinutes: number;
  minEntriesToStartGame: number;
  minimumAge: number;
  isListed: boolean;
}

export interface Venue {
  id: string;
  organizationId: string;
  name: string;
  timeZone: string;
  addressText: string;
  active: boolean;
  settings: VenueSettings;
  /** Prefixes of the name and address, by which players find a listed venue. */
  searchPrefixes: string[];
  createdAt: EpochMs;
  /** When the cutoff job is next due. */
  nextCutoffAt: EpochMs;
  /** The end of the earliest business day that has no `dailyStats` document yet. */
  nextDailyStatsAt: EpochMs;
}

export interface VenueCounters {
  tableCount: number;
  openTableCount: number;
  /** The sum of `maxSeats` over tables that are not closed. */
  seatCapacity: number;
  seatedCount: number;
  waitingCount: number;
  dealerCount: number;
  openRequestCount: number;
}

/** Its id is the venue's id. */
export interface VenueSummary extends VenueCounters {
  id: string;
  venueId: string;
  /** Active waitlist entries by `getSummaryKey`. A list that has emptied stays at zero. */
  entryCounts: Record<string, number>;
}
