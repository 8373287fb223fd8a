import { guestInputSchema } from '../guests/api';
import { tableInputSchema } from '../tables/api';
import { MAX_SEATS } from '../tables/rules';
import {
  createIntegerSchema,
  createListSchema,
  createObjectSchema,
  idSchema,
} from '../validation/fields';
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
  swapGuests: guestInputSchema.shape({ otherGuestId: idSchema }),
  createTransferRequest: guestInputSchema.shape({ toTableId: idSchema.nullable().optional() }),
  cancelTransferRequest: guestInputSchema,
  redistributeGuests: tableInputSchema.shape({
    assignments: createListSchema(
      createObjectSchema({ guestId: idSchema, tableId: idSchema, seatNo: seatNoSchema }).required(),
      MAX_SEATS,
    ),
    waitlistedGuestIds: createListSchema(idSchema, MAX_SEATS),
  }),
};
