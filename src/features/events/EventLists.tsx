import { getPublicationPhase } from '@floorcall/domain/engage/rules';
import { formatShortSchedule } from '@floorcall/domain/engage/schedule';
import type { VenueEvent } from '@floorcall/domain/events/types';
import { preventBreaksInParts } from '@floorcall/domain/text/lineBreaks';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import type { ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useCommand } from '../../hooks/useCommand';
import { usePagedDocuments } from '../../hooks/useFetch';
import { useNow } from '../../hooks/useNow';
import { createVenueQuery } from '../../services/database';
import { getServerTime } from '../../stores/clockStore';
import { useVenue } from '../../stores/sessionStore';
import { EARLIEST_END_FIRST, LATEST_END_FIRST, PublicationLists } from '../engage/PublicationLists';
import { PublicationRow } from '../engage/PublicationRow';

import { DateTile } from './DateTile';

const NON_DRAFT_FILTER = ['status', 'in', ['published', 'cancelled']] as const;

function EventRow({ event }: { event: VenueEvent }): ReactNode {
  const navigation = useNavigation();
  const venue = useVenue();
  const publishEvent = useCommand('publishEvent');
  const phase = useNow((now) => getPublicationPhase(event, now));
  return (
    <PublicationRow
      publication={event}
      subtitle={preventBreaksInParts(formatShortSchedule(event, venue.timeZone))}
      leading={
        <DateTile
          time={event.startsAt}
          tone={phase === 'scheduled' || phase === 'running' ? 'accent' : 'textSecondary'}
        />
      }
      publishing={{
        consequence: `Players see it under ${venue.name} in the player app right away.`,
        execute: () => publishEvent.execute({ venueId: venue.id, eventId: event.id }),
        buttonProps: publishEvent.buttonProps,
      }}
      onPress={() => navigation.navigate('EventEditor', { event })}
    />
  );
}

export function EventLists({ createAction }: { createAction: ButtonProps }): ReactNode {
  const eventsQuery = createVenueQuery(useVenue().id, 'events');
  // Fixed while the lists show, since a changing time would start their pages over.
  const [openedAt] = useState(getServerTime);
  const upcomingEvents = usePagedDocuments({
    ...eventsQuery,
    ...EARLIEST_END_FIRST,
    filters: [NON_DRAFT_FILTER, ['endsAt', '>', openedAt]],
  });
  const draftEvents = usePagedDocuments({
    ...eventsQuery,
    ...EARLIEST_END_FIRST,
    filters: [['status', '==', 'draft']],
  });
  const pastEvents = usePagedDocuments({
    ...eventsQuery,
    ...LATEST_END_FIRST,
    filters: [NON_DRAFT_FILTER, ['endsAt', '<=', openedAt]],
  });

  return (
    <PublicationLists
      sections={[
        { label: 'Upcoming', result: upcomingEvents },
        { label: 'Drafts', result: draftEvents },
        { label: 'Past', result: pastEvents },
      ]}
      renderRow={(event) => <EventRow event={event} />}
      emptyState={
        <EmptyState
          picture="calendar-outline"
          title="No events yet"
          message="Announce a tournament or a special night. Players see it in the player app."
          action={{ ...createAction, label: 'Create an event' }}
        />
      }
    />
  );
}
