import { checkPublicationDeletion, checkPublicationEdit } from '@floorcall/domain/engage/rules';
import { parseSchedule } from '@floorcall/domain/engage/schedule';
import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import type { VenueEvent } from '@floorcall/domain/events/types';

import type { Activity } from '../activity/activityWrites';
import { createPublicationActivity, savePublication } from '../engage/publications';
import type { VenueWriteContext } from '../pipeline/context';
import type { VenueCommand } from '../pipeline/definitions';

import { loadEvent } from './eventReads';

function saveEvent(context: VenueWriteContext, event: VenueEvent): Activity {
  savePublication(context, context.refs.events, event);
  return createPublicationActivity(
    event.status === 'published' ? 'eventPublished' : 'eventSaved',
    event,
  );
}

export const createEvent: VenueCommand<'createEvent'> = {
  permission: 'manageVenue',
  execute(context, { shouldPublish, ...fields }) {
    const eventId = context.refs.events.doc().id;
    const activity = saveEvent(context, {
      id: eventId,
      ...fields,
      ...parseSchedule(fields),
      status: shouldPublish ? 'published' : 'draft',
      publishedAt: null,
      hasPendingNotices: false,
      lastNotifiedUserId: null,
    });
    return { result: { eventId }, activity };
  },
};

export const updateEvent: VenueCommand<'updateEvent'> = {
  permission: 'manageVenue',
  async execute(context, { eventId, shouldPublish, ...fields }) {
    const event = await loadEvent(context, eventId);
    throwIfRefused(checkPublicationEdit(event, context.now));
    const status = shouldPublish ? 'published' : event.status;
    return {
      activity: saveEvent(context, { ...event, ...fields, ...parseSchedule(fields), status }),
    };
  },
};

export const publishEvent: VenueCommand<'publishEvent'> = {
  permission: 'manageVenue',
  async execute(context, { eventId }) {
    const event = await loadEvent(context, eventId);
    throwIfRefused(checkPublicationEdit(event, context.now));
    return { activity: saveEvent(context, { ...event, status: 'published' }) };
  },
};

export const deleteEvent: VenueCommand<'deleteEvent'> = {
  permission: 'manageVenue',
  async execute(context, { eventId }) {
    const event = await loadEvent(context, eventId);
    throwIfRefused(checkPublicationDeletion(event));
    context.writes.delete(context.refs.events.doc(eventId));
    return { activity: createPublicationActivity('eventDeleted', event) };
  },
};
