import { guestInputSchema } from '../guests/api';
import {
  createEnumSchema,
  createListSchema,
  idSchema,
  venueInputSchema,
} from '../validation/fields';

/** A longer list is sent as several commands, each well inside the request timeout. */
export const MAX_GUESTS_PER_COMMAND = 100;

const CUTOFF_RESOLUTIONS = ['present', 'absent'] as const;

export type CutoffResolution = (typeof CUTOFF_RESOLUTIONS)[number];

const guestsInputSchema = venueInputSchema.shape({
  guestIds: createListSchema(idSchema, MAX_GUESTS_PER_COMMAND).min(1, 'Choose a guest.'),
});

export const attendanceCommandSchemas = {
  checkInGuest: guestInputSchema,
  checkOutGuest: guestInputSchema,
  checkOutGuests: guestsInputSchema,
  resolveCutoffReview: guestsInputSchema.shape({
    resolution: createEnumSchema(CUTOFF_RESOLUTIONS, 'Choose “Still here” or “Gone”.'),
  }),
};

export interface AttendanceCommandResults {
  checkOutGuests: { checkedOutCount: number };
  /** `refusedCount` is the guests who may not be admitted again, and so stay under review. */
  resolveCutoffReview: { resolvedCount: number; refusedCount: number };
}
