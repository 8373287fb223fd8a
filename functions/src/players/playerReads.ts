import { DomainError } from '@floorcall/domain/errors/DomainError';
import type { Guest } from '@floorcall/domain/guests/types';

import {
  scopeToVenue,
  type Context,
  type VenueContext,
  type VenueScope,
} from '../pipeline/context';

/** A player reaches any active venue by its id, listed or not. */
export async function scopeToPlayerVenue<Base extends Context>(
  context: Base,
  venueId: string,
): Promise<Base & VenueScope> {
  const venue = await context.reader.get(context.rootRefs.venues.doc(venueId));
  if (!venue?.active) {
    throw new DomainError('playerVenueUnavailable', `venueId ${venueId} is missing or inactive`);
  }
  return scopeToVenue(context, venue);
}

export async function findLinkedGuest(
  { reader, refs }: VenueContext,
  playerAppUserId: string,
): Promise<Guest | undefined> {
  const [guest] = await reader.query(
    refs.guests.where('playerAppUserId', '==', playerAppUserId).limit(1),
  );
  return guest;
}
