import { DomainError } from '../errors/DomainError';
import { getSearchWords } from '../text/normalize';
import { getPrefixes } from '../text/prefixes';

import type { Venue, VenueCounters, VenueSettings } from './types';

export const MAX_VENUES_PER_ORGANIZATION = 100;

export const DEFAULT_VENUE_SETTINGS: VenueSettings = {
  breakWarningMinutes: 30,
  arrivalTimeoutMinutes: 60,
  assignmentDurationMinutes: 30,
  minEntriesToStartGame: 6,
  minimumAge: 18,
  isListed: false,
};

export const VENUE_SETTING_RANGES = {
  breakWarningMinutes: { min: 5, max: 240 },
  arrivalTimeoutMinutes: { min: 5, max: 480 },
  assignmentDurationMinutes: { min: 5, max: 120 },
  minEntriesToStartGame: { min: 2, max: 10 },
  minimumAge: { min: DEFAULT_VENUE_SETTINGS.minimumAge, max: 99 },
};

export const ZERO_VENUE_COUNTERS: VenueCounters = {
  tableCount: 0,
  openTableCount: 0,
  seatCapacity: 0,
  seatedCount: 0,
  waitingCount: 0,
  dealerCount: 0,
  openRequestCount: 0,
};

export function getVenueSearchPrefixes(venue: Pick<Venue, 'name' | 'addressText'>): string[] {
  const words = getSearchWords(`${venue.name} ${venue.addressText}`);
  return getPrefixes([...words, getSearchWords(venue.name).join('')]);
}

export function checkVenueActive(venue: Venue): DomainError | null {
  return venue.active ? null : new DomainError('venueInactive', `venueId ${venue.id} is inactive`);
}

export function checkVenueDeactivation(counters: VenueCounters): DomainError | null {
  const { openTableCount, dealerCount } = counters;
  if (openTableCount > 0) {
    return new DomainError('venueHasOpenTables', `openTableCount is ${openTableCount}`, {
      openTableCount,
    });
  }
  if (dealerCount > 0) {
    return new DomainError('venueHasOpenShifts', `dealerCount is ${dealerCount}`, { dealerCount });
  }
  return null;
}
