import { seatNoSchema } from '../seating/api';
import {
  booleanSchema,
  createEnumSchema,
  createObjectSchema,
  createTextSchema,
  idSchema,
  venueInputSchema,
} from '../validation/fields';

import { MAX_REQUEST_NOTE_LENGTH } from './rules';
import { FLOOR_REQUEST_TYPES } from './types';

export const requestFieldsSchema = createObjectSchema({
  note: createTextSchema(MAX_REQUEST_NOTE_LENGTH),
});

const requestInputSchema = venueInputSchema.shape({ requestId: idSchema });

export const floorRequestCommandSchemas = {
  createFloorRequest: venueInputSchema.concat(requestFieldsSchema).shape({
    type: createEnumSchema(FLOOR_REQUEST_TYPES, 'Choose what you need.'),
    seatNo: seatNoSchema.optional(),
  }),
  acknowledgeFloorRequest: requestInputSchema,
  resolveFloorRequest: requestInputSchema.shape({ shouldFreeSeat: booleanSchema }),
  withdrawFloorRequest: requestInputSchema,
};

export interface FloorRequestCommandResults {
  createFloorRequest: { requestId: string };
}
