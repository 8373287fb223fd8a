import {
  booleanSchema,
  createEnumSchema,
  createIntegerSchema,
  createListSchema,
  createObjectSchema,
  createTextSchema,
  idSchema,
  venueInputSchema,
} from '../validation/fields';

import { normalizeStakesLabel } from './games';
import { MAX_SEATS, MIN_SEATS } from './rules';
import { GAMES } from './types';

export const gameStakesSchema = createObjectSchema({
  game: createEnumSchema(GAMES, 'Choose a game.'),
  stakesLabel: createTextSchema(24, normalizeStakesLabel).required('Enter the stakes, like 1/2.'),
});

export const tableFieldsSchema = gameStakesSchema.shape({
  label: createTextSchema(12).required('Enter a label, like T1.'),
  maxSeats: createIntegerSchema(MIN_SEATS, MAX_SEATS),
});

export const tableInputSchema = venueInputSchema.shape({ tableId: idSchema });

export const tableCommandSchemas = {
  openTable: venueInputSchema.concat(tableFieldsSchema),
  updateTable: tableInputSchema.concat(tableFieldsSchema.partial()),
  closeTable: tableInputSchema,
  endGame: tableInputSchema.shape({
    guestIds: createListSchema(idSchema, MAX_SEATS),
    shouldCheckOut: booleanSchema,
  }),
  removeTable: tableInputSchema,
  markTableBreaking: tableInputSchema,
  resumeTable: tableInputSchema,
  setMainTable: tableInputSchema.shape({ mainTableId: idSchema.nullable() }),
};

export interface TableCommandResults {
  openTable: { tableId: string };
}
