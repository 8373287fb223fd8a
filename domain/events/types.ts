import type { Publication } from '../engage/types';

/** The specification's Event; the plain name is taken by the DOM. */
export interface VenueEvent extends Publication {
  description: string;
  status: 'draft' | 'published' | 'cancelled';
  /** The event is cancelled, and some followers have not been notified yet. */
  hasPendingNotices: boolean;
  /** The next batch of notices starts after this follower. Null while none is pending. */
  lastNotifiedUserId: string | null;
}

/** What a player sees of a published event. */
export type PlayerEvent = Pick<VenueEvent, 'title' | 'description' | 'startsAt' | 'endsAt'> & {
  eventId: string;
};
