import { guestInputSchema } from '../guests/api';
import { MAX_SEATS } from '../tables/rules';
import { createIntegerSchema, createListSchema, idSchema } from '../validation/fields';
import { MAX_ENTRIES_PER_GUEST } from '../waitlist/types';

export const seatNoSchema = createIntegerSchema(1, MAX_SEATS);

const guestSeatInputSchema = guestInputSchema.shape({ tableId: idSchema, seatNo: seatNoSchema });

export const seatingCommandSchemas = {
  seatGuest: guestSeatInputSchema.shape({
    retainedEntryIds: createListSchema(idSchema, MAX_ENTRIES_PER_GUEST).optional(),
  }),
  moveGuest: guestSeatInputSchema,
  unseatGuest: guestInputSchema,
  restoreSeat: guestInputSchema,
  startGuestBreak: guestInputSchema,
  endGuestBreak: guestInputSchema,
};

export type SeatingCommandResults = Record<never, never>;

export const seatingQuerySchemas = {};

export type SeatingQueryResults = Record<never, never>;
