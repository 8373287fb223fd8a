import { gameStakesSchema } from '../tables/api';
import {
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  venueInputSchema,
} from '../validation/fields';

const requestInputSchema = venueInputSchema.shape({ requestId: idSchema });

export const seatRequestCommandSchemas = {
  /** `playerName` defaults to the name on the player's account. */
  createSeatRequest: venueInputSchema
    .concat(gameStakesSchema)
    .shape({ playerName: createTextSchema(MAX_NAME_LENGTH) }),
  cancelSeatRequest: requestInputSchema,
  /** `guestId` links the player to that guest. A player who is already linked needs none. */
  acceptSeatRequest: requestInputSchema.shape({ guestId: idSchema.optional() }),
  declineSeatRequest: requestInputSchema,
  unlinkPlayer: venueInputSchema.shape({ guestId: idSchema }),
};

export interface SeatRequestCommandResults {
  createSeatRequest: { requestId: string };
  acceptSeatRequest: { entryId: string };
}
