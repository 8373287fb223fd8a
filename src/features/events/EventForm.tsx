import { MAX_TITLE_LENGTH } from '@floorcall/domain/engage/schemas';
import {
  eventFieldsSchema,
  MAX_DESCRIPTION_LENGTH,
  type EventFields,
} from '@floorcall/domain/events/api';
import type { VenueEvent } from '@floorcall/domain/events/types';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormTextField } from '../../components/FormTextField';
import { useCommand } from '../../hooks/useCommand';
import { useVenue } from '../../stores/sessionStore';
import { PublicationEditor, type SaveRequest } from '../engage/PublicationEditor';
import { PublicationPreview } from '../engage/PublicationPreview';
import { ScheduleFields } from '../engage/ScheduleFields';
import { useScheduleField } from '../engage/useScheduleField';

import { useEventRemoval } from './useEventRemoval';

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
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(eventFieldsSchema),
    defaultValues,
    mode: 'onChange',
  });
  const [title, description] = useWatch({ control, name: ['title', 'description'] });
  const scheduleField = useScheduleField(control);

  function saveEvent({ shouldPublish, onSaved }: SaveRequest): Promise<void> {
    return handleSubmit(async (fields) => {
      const input = { venueId, ...fields, shouldPublish };
      const result = await (event
        ? updateEvent.execute({ ...input, eventId: event.id })
        : createEvent.execute(input));
      if (result) onSaved();
    })();
  }

  return (
    <PublicationEditor
      noun="Event"
      publication={event}
      hasChanges={formState.isDirty}
      saving={event ? updateEvent : createEvent}
      onSave={saveEvent}
      removal={removal}
      onDuplicate={onDuplicate}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="e.g. Friday deepstack"
        lengthLimit={MAX_TITLE_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('description')}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="The game, the format and how to take part"
        lengthLimit={MAX_DESCRIPTION_LENGTH}
        multiline
      />
      <ScheduleFields {...scheduleField} />
      <PublicationPreview title={title} body={description} schedule={scheduleField.schedule} />
    </PublicationEditor>
  );
}
