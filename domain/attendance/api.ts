import { guestInputSchema } from '../guests/api';

export const attendanceCommandSchemas = {
  checkInGuest: guestInputSchema,
  checkOutGuest: guestInputSchema,
};

export type AttendanceCommandResults = Record<never, never>;

export const attendanceQuerySchemas = {};

export type AttendanceQueryResults = Record<never, never>;
