import { DomainError } from '@floorcall/domain/errors/DomainError';
import type { Guest } from '@floorcall/domain/guests/types';

import type { VenueContext } from '../pipeline/context';

export async function loadGuest({ reader, refs }: VenueContext, guestId: string): Promise<Guest> {
  const guest = await reader.get(refs.guests.doc(guestId));
  if (!guest) throw new DomainError('guestNotFound', `guestId ${guestId} does not exist`);
  return guest;
}

/** Reads the guests in one round trip. */
export async function loadGuests(
  context: VenueContext,
  guestIds: readonly string[],
): Promise<Guest[]> {
  await context.reader.prefetch(guestIds.map((guestId) => context.refs.guests.doc(guestId)));
  return Promise.all(guestIds.map((guestId) => loadGuest(context, guestId)));
}
