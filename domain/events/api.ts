import type { InferType } from 'yup';

import { publicationShape } from '../engage/schemas';
import {
  booleanSchema,
  createMultilineTextSchema,
  createObjectSchema,
  idSchema,
  venueInputSchema,
} from '../validation/fields';

import type { PlayerEvent } from './types';

export const MAX_DESCRIPTION_LENGTH = 2000;

export const eventFieldsSchema = createObjectSchema({
  ...publicationShape,
  description: createMultilineTextSchema(MAX_DESCRIPTION_LENGTH).defined(
    'Enter a description, or leave it empty.',
  ),
});

export type EventFields = InferType<typeof eventFieldsSchema>;

const eventInputSchema = venueInputSchema.shape({ eventId: idSchema });
const saveInputSchema = eventFieldsSchema.shape({ shouldPublish: booleanSchema });

export const eventCommandSchemas = {
  createEvent: venueInputSchema.concat(saveInputSchema),
  updateEvent: eventInputSchema.concat(saveInputSchema),
  publishEvent: eventInputSchema,
  cancelEvent: eventInputSchema,
  deleteEvent: eventInputSchema,
};

export interface EventCommandResults {
  createEvent: { eventId: string };
}

export const eventQuerySchemas = { getPlayerEvents: venueInputSchema };

export interface EventQueryResults {
  getPlayerEvents: { events: PlayerEvent[] };
}
