import { MAX_REQUEST_NOTE_LENGTH } from './rules';
import { FLOOR_REQUEST_TYPES } from './types';
import { seatNoSchema } from '../seating/api';
import {
  booleanSchema,
  createEnumSchema,
  createTextSchema,
  idSchema,
  venueInputSchema,
} from '../validation/fields';

export const requestNoteSchema = createTextSchema(MAX_REQUEST_NOTE_LENGTH);

const requestInputSchema = venueInputSchema.shape({ requestId: idSchema });

export const floorRequestCommandSchemas = {
  createFloorRequest: venueInputSchema.shape({
    type: createEnumSchema(FLOOR_REQUEST_TYPES, 'Choose what you need.'),
    note: requestNoteSchema,
    seatNo: seatNoSchema.optional(),
  }),
  acknowledgeFloorRequest: requestInputSchema,
  resolveFloorRequest: requestInputSchema.shape({ shouldFreeSeat: booleanSchema }),
  withdrawFloorRequest: requestInputSchema,
};

export interface FloorRequestCommandResults {
  createFloorRequest: { requestId: string };
}

export const floorRequestQuerySchemas = {};

export type FloorRequestQueryResults = Record<never, never>;
