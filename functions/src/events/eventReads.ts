import { DomainError } from '@floorcall/domain/errors/DomainError';
import type { VenueEvent } from '@floorcall/domain/events/types';

import type { VenueContext } from '../pipeline/context';

export async function loadEvent(
  { reader, refs }: VenueContext,
  eventId: string,
): Promise<VenueEvent> {
  const event = await reader.get(refs.events.doc(eventId));
  if (!event) throw new DomainError('eventNotFound', `eventId ${eventId} does not exist`);
  return event;
}
