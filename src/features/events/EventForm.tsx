import {
  eventFieldsSchema,
  MAX_DESCRIPTION_LENGTH,
  type EventFields,
} from '@floorcall/domain/events/api';
import type { VenueEvent } from '@floorcall/domain/events/types';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useCommand } from '../../hooks/useCommand';
import { useVenue } from '../../stores/sessionStore';
import { PublicationEditor } from '../engage/PublicationEditor';
import { PublicationFields } from '../engage/PublicationFields';

import { useEventRemoval } from './useEventRemoval';

const DESCRIPTION_FIELD = {
  name: 'description',
  label: 'Description',
  placeholder: 'The game, the format and how to take part',
  lengthLimit: MAX_DESCRIPTION_LENGTH,
} as const;

interface EventFormProps {
  /** Undefined for a new event. */
  event: VenueEvent | undefined;
  defaultValues: EventFields;
  onDuplicate: () => void;
}

export function EventForm({ event, defaultValues, onDuplicate }: EventFormProps): ReactNode {
  const venueId = useVenue().id;
  const createEvent = useCommand('createEvent', { errorDisplay: 'inline' });
  const updateEvent = useCommand('updateEvent', { errorDisplay: 'inline' });
  const removal = useEventRemoval(event);
  const form = useForm<EventFields>({
    resolver: yupResolver(eventFieldsSchema),
    defaultValues,
    mode: 'onChange',
  });

  function saveEvent(fields: EventFields, shouldPublish: boolean): Promise<object | null> {
    const input = { venueId, ...fields, shouldPublish };
    return event
      ? updateEvent.execute({ ...input, eventId: event.id })
      : createEvent.execute(input);
  }

  return (
    <PublicationEditor
      noun="Event"
      publication={event}
      form={form}
      saving={event ? updateEvent : createEvent}
      onSave={saveEvent}
      removal={removal}
      onDuplicate={onDuplicate}
    >
      <PublicationFields titlePlaceholder="e.g. Friday deepstack" bodyField={DESCRIPTION_FIELD} />
    </PublicationEditor>
  );
}
