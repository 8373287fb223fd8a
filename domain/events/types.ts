import type { EpochMs } from '../time/types';

/** The specification's Event; the plain name is taken by the DOM. */
export interface VenueEvent {
  id: string;
  venueId: string;
  title: string;
  description: string;
  startsAt: EpochMs;
  endsAt: EpochMs;
  status: 'draft' | 'published' | 'cancelled';
}
