import type { NumberSchema } from 'yup';

import { isTimeZone } from '../time/calendar';
import {
  booleanSchema,
  createIntegerSchema,
  createObjectSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  organizationInputSchema,
  venueInputSchema,
} from '../validation/fields';

import { VENUE_SETTING_RANGES } from './rules';

export const venueFieldsSchema = createObjectSchema({
  name: createTextSchema(MAX_NAME_LENGTH).required('Enter the venue’s name.'),
  timeZone: createTextSchema(64)
    .required('Choose a time zone.')
    .test('timeZone', 'Choose a time zone from the list.', (value) => !value || isTimeZone(value)),
  addressText: createTextSchema(200).defined('Enter an address, or leave it empty.'),
});

function createSettingSchema(name: keyof typeof VENUE_SETTING_RANGES): NumberSchema {
  const { min, max } = VENUE_SETTING_RANGES[name];
  return createIntegerSchema(min, max).optional();
}

/** A setting that is left out keeps its value. */
const venueSettingsSchema = createObjectSchema({
  breakWarningMinutes: createSettingSchema('breakWarningMinutes'),
  arrivalTimeoutMinutes: createSettingSchema('arrivalTimeoutMinutes'),
  assignmentDurationMinutes: createSettingSchema('assignmentDurationMinutes'),
  minEntriesToStartGame: createSettingSchema('minEntriesToStartGame'),
  minimumAge: createSettingSchema('minimumAge'),
  isListed: booleanSchema,
});

export const organizationFieldsSchema = createObjectSchema({
  name: createTextSchema(MAX_NAME_LENGTH).required('Enter the organization’s name.'),
});

export const venueCommandSchemas = {
  createOrganization: organizationFieldsSchema,
  renameOrganization: organizationInputSchema.concat(organizationFieldsSchema),
  createVenue: organizationInputSchema.concat(venueFieldsSchema),
  updateVenue: venueInputSchema.concat(venueFieldsSchema),
  updateVenueSettings: venueInputSchema.shape({ settings: venueSettingsSchema.required() }),
  deactivateVenue: venueInputSchema,
  reactivateVenue: venueInputSchema,
};

export interface VenueCommandResults {
  createOrganization: { organizationId: string };
  createVenue: { venueId: string };
}
