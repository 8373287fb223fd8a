import { tableInputSchema } from '../tables/api';
import {
  booleanSchema,
  createEnumSchema,
  createIntegerSchema,
  createListSchema,
  createObjectSchema,
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  venueInputSchema,
} from '../validation/fields';

import { MAX_ROTATION_STEPS, MIN_ROTATION_STEPS } from './rotations';
import { ROTATION_STEP_TYPES } from './types';

const dealerInputSchema = venueInputSchema.shape({ dealerUserId: idSchema });
const rotationInputSchema = venueInputSchema.shape({ rotationId: idSchema });

const rotationStepSchema = createObjectSchema({
  type: createEnumSchema(ROTATION_STEP_TYPES, 'Choose a table or a break.'),
  id: idSchema,
}).required();

export const rotationFieldsSchema = createObjectSchema({
  name: createTextSchema(MAX_NAME_LENGTH).required('Enter a name, like Rotation A.'),
  steps: createListSchema(rotationStepSchema, MAX_ROTATION_STEPS).min(
    MIN_ROTATION_STEPS,
    'Add at least two tables, or a table and a break.',
  ),
});

export const dealerCommandSchemas = {
  startShift: venueInputSchema,
  endShift: venueInputSchema,
  resumeShift: venueInputSchema,
  endDealerShift: dealerInputSchema,
  assignDealer: tableInputSchema.shape({
    dealerUserId: idSchema,
    isReassignmentConfirmed: booleanSchema,
  }),
  unassignDealer: dealerInputSchema,
  restoreDealerAssignment: tableInputSchema.shape({ dealerUserId: idSchema }),
  startDealerBreak: dealerInputSchema.shape({
    breakStep: createObjectSchema({ rotationId: idSchema, stepId: idSchema })
      .optional()
      .default(undefined),
  }),
  endDealerBreak: dealerInputSchema,
  saveRotation: venueInputSchema
    .concat(rotationFieldsSchema)
    .shape({ rotationId: idSchema.optional() }),
  deleteRotation: rotationInputSchema,
  advanceRotation: rotationInputSchema.shape({
    advanceCount: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
  }),
};

export interface DealerCommandResults {
  saveRotation: { rotationId: string };
}
