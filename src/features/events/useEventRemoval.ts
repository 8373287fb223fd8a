import type { VenueEvent } from '@floorcall/domain/events/types';

import { useCommand } from '../../hooks/useCommand';
import { DRAFT_DELETION_TEXTS, type PublicationRemoval } from '../engage/PublicationActions';

/** Deleting for a draft, cancelling for a published event, and nothing for an unsaved one. */
export function useEventRemoval(event: VenueEvent | undefined): PublicationRemoval | undefined {
  const deleteEvent = useCommand('deleteEvent', { errorDisplay: 'inline' });
  const cancelEvent = useCommand('cancelEvent', { errorDisplay: 'inline' });
  if (!event) return undefined;

  const input = { venueId: event.venueId, eventId: event.id };
  if (event.status === 'draft')
    return {
      ...DRAFT_DELETION_TEXTS,
      command: deleteEvent,
      execute: () => deleteEvent.execute(input),
    };
  return {
    label: 'Cancel event',
    icon: 'close-circle-outline',
    question: `Cancel “${event.title}”?`,
    consequence:
      'It leaves the player app, and everyone who follows this venue gets a notification. This can’t be undone.',
    successMessage: 'Event cancelled',
    command: cancelEvent,
    execute: () => cancelEvent.execute(input),
  };
}
