import { cancelEvent } from './cancelEvent';
import { sendPendingEventNotices } from './cancellationNotices';
import { createEvent, deleteEvent, publishEvent, updateEvent } from './eventEditing';
import { getPlayerEvents } from './getPlayerEvents';

export const eventCommands = { createEvent, updateEvent, publishEvent, cancelEvent, deleteEvent };

export const eventQueries = { getPlayerEvents };

export const eventJobs = { sendPendingEventNotices };
