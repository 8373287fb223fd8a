import { getPublicationPhase, isFinishedPhase } from '@floorcall/domain/engage/rules';
import { getRepeatedSchedule, serializeSchedule } from '@floorcall/domain/engage/schedule';
import { getDefaultEventSchedule, getEventFields } from '@floorcall/domain/events/rules';
import { useState, type ReactNode } from 'react';

import type { RouteProps } from '../../navigation/routes';
import { getServerTime } from '../../stores/clockStore';
import { useVenue } from '../../stores/sessionStore';
import { FinishedPublication } from '../engage/FinishedPublication';

import { EventForm } from './EventForm';

export function EventEditorScreen({ navigation, route }: RouteProps<'EventEditor'>): ReactNode {
  const { event, initialFields } = route.params ?? {};
  const { timeZone } = useVenue();
  // Fixed, so that an event that ends during an edit does not take the typed text with it.
  const [openedAt] = useState(getServerTime);

  function openDuplicate(): void {
    if (!event) return;
    const schedule = getRepeatedSchedule(event, timeZone, openedAt);
    navigation.replace('EventEditor', { initialFields: getEventFields({ ...event, ...schedule }) });
  }

  if (event && isFinishedPhase(getPublicationPhase(event, openedAt))) {
    return (
      <FinishedPublication
        noun="Event"
        publication={event}
        body={event.description}
        onDuplicate={openDuplicate}
      />
    );
  }
  const newFields = initialFields ?? {
    title: '',
    description: '',
    ...serializeSchedule(getDefaultEventSchedule(timeZone, openedAt)),
  };
  return (
    <EventForm
      event={event}
      defaultValues={event ? getEventFields(event) : newFields}
      onDuplicate={openDuplicate}
    />
  );
}
