import { DEFAULT_VENUE_SETTINGS } from './rules';
import { isTimeZone } from '../time/calendar';
import {
  booleanSchema,
  createIntegerSchema,
  createObjectSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  organizationInputSchema,
} from '../validation/fields';

export const venueFieldsSchema = createObjectSchema({
  name: createTextSchema(MAX_NAME_LENGTH).required('Enter the venue’s name.'),
  timeZone: createTextSchema(64)
    .required('Choose a time zone.')
    .test('timeZone', 'Choose a time zone from the list.', (value) => !value || isTimeZone(value)),
  addressText: createTextSchema(200).defined('Enter an address, or leave it empty.'),
});

export const venueSettingsSchema = createObjectSchema({
  breakWarningMinutes: createIntegerSchema(5, 240),
  arrivalTimeoutMinutes: createIntegerSchema(5, 480),
  assignmentDurationMinutes: createIntegerSchema(5, 120),
  minEntriesToStartGame: createIntegerSchema(2, 10),
  minimumAge: createIntegerSchema(DEFAULT_VENUE_SETTINGS.minimumAge, 99),
  isListed: booleanSchema.required(),
});

export const venueCommandSchemas = {
  createOrganization: createObjectSchema({
    name: createTextSchema(MAX_NAME_LENGTH).required('Enter the organization’s name.'),
  }),
  createVenue: organizationInputSchema.concat(venueFieldsSchema),
};

export interface VenueCommandResults {
  createOrganization: { organizationId: string };
  createVenue: { venueId: string };
}

export const venueQuerySchemas = {};

export type VenueQueryResults = Record<never, never>;
