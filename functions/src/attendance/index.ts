import { checkInGuest } from './checkInGuest';
import { checkOutGuest } from './checkOutGuest';
import { checkOutGuests } from './checkOutGuests';
import { resolveCutoffReview } from './resolveCutoffReview';
import { runCutoffs } from './runCutoffs';

export const attendanceCommands = {
  checkInGuest,
  checkOutGuest,
  checkOutGuests,
  resolveCutoffReview,
};

export const attendanceJobs = { runCutoffs };
