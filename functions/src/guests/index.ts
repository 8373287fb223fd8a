import { createGuest } from './createGuest';
import { getGuestNote } from './getGuestNote';

export const guestCommands = { createGuest };

export const guestQueries = { getGuestNote };

export const guestJobs = {};
