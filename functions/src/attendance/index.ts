import { checkInGuest } from './checkInGuest';
import { checkOutGuest } from './checkOutGuest';

export const attendanceCommands = { checkInGuest, checkOutGuest };

export const attendanceQueries = {};

export const attendanceJobs = {};
