import { getInstant, serializeSchedule } from '../engage/schedule';
import type { Schedule } from '../engage/types';
import type { PushMessage } from '../notifications/types';
import { addCalendarDays, formatZonedTime, getCalendarDate } from '../time/calendar';
import type { EpochMs } from '../time/types';
import type { Venue } from '../venues/types';

import type { EventFields } from './api';
import type { VenueEvent } from './types';

/** Tomorrow evening. */
export function getDefaultEventSchedule(timeZone: string, now: EpochMs): Schedule {
  const date = addCalendarDays(getCalendarDate(now, timeZone), 1);
  return {
    startsAt: getInstant({ date, time: '19:00' }, timeZone),
    endsAt: getInstant({ date, time: '23:00' }, timeZone),
  };
}

export function getEventFields(event: VenueEvent): EventFields {
  return { title: event.title, description: event.description, ...serializeSchedule(event) };
}

export function createCancellationNotice(event: VenueEvent, venue: Venue): PushMessage {
  const startText = formatZonedTime(event.startsAt, venue.timeZone, "EEE, MMM d 'at' h:mm a");
  return {
    title: `Cancelled: ${event.title}`,
    body: `${venue.name} has cancelled this event on ${startText}.`,
    data: { venueId: venue.id, screen: 'PlayerEvents' },
  };
}
