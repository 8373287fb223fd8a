import { isValid, parseISO } from 'date-fns';

import { createStringSchema, createTextSchema } from '../validation/fields';

export const MAX_TITLE_LENGTH = 80;

/** The offset is required: without one, the instant would depend on the server's time zone. */
const ISO_TIME_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}(:\d{2}(\.\d+)?)?(Z|[+-]\d{2}:\d{2})$/;

function isIsoTime(value: unknown): value is string {
  return typeof value === 'string' && ISO_TIME_PATTERN.test(value) && isValid(parseISO(value));
}

const isoTimeSchema = createStringSchema()
  .required('Choose a date and time.')
  .test('isoTime', 'Send a time with its offset, like 2027-01-14T19:00:00-05:00.', isIsoTime);

/** The fields that events and campaigns share. */
export const publicationShape = {
  title: createTextSchema(MAX_TITLE_LENGTH).required('Enter a title.'),
  startsAt: isoTimeSchema,
  endsAt: isoTimeSchema.test('afterStart', 'Choose an end after the start.', (endsAt, context) => {
    const { startsAt } = context.parent as { startsAt: unknown };
    return !isIsoTime(startsAt) || !isIsoTime(endsAt) || parseISO(endsAt) > parseISO(startsAt);
  }),
};
