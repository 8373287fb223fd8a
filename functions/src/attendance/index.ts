import { checkInGuest } from './checkInGuest';
import { checkOutGuest } from './checkOutGuest';
import { resolveCutoffReview } from './resolveCutoffReview';
import { runCutoffs } from './runCutoffs';

export const attendanceCommands = { checkInGuest, checkOutGuest, resolveCutoffReview };

export const attendanceJobs = { runCutoffs };
