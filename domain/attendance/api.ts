import { guestInputSchema } from '../guests/api';
import {
  createEnumSchema,
  createListSchema,
  idSchema,
  venueInputSchema,
} from '../validation/fields';

/** A longer review list is sent as several commands, each well inside the request timeout. */
export const MAX_GUESTS_PER_REVIEW = 100;

const CUTOFF_RESOLUTIONS = ['present', 'absent'] as const;

export type CutoffResolution = (typeof CUTOFF_RESOLUTIONS)[number];

export const attendanceCommandSchemas = {
  checkInGuest: guestInputSchema,
  checkOutGuest: guestInputSchema,
  resolveCutoffReview: venueInputSchema.shape({
    guestIds: createListSchema(idSchema, MAX_GUESTS_PER_REVIEW).min(1, 'Choose a guest.'),
    resolution: createEnumSchema(CUTOFF_RESOLUTIONS, 'Choose “Still here” or “Gone”.'),
  }),
};

export interface AttendanceCommandResults {
  /** `refusedCount` is the guests who may not be admitted again, and so stay under review. */
  resolveCutoffReview: { resolvedCount: number; refusedCount: number };
}
