import { createGuest } from './createGuest';
import { getGuestNote } from './getGuestNote';
import { liftGuestRestriction } from './liftGuestRestriction';
import { restrictGuest } from './restrictGuest';
import { updateGuest } from './updateGuest';

export const guestCommands = { createGuest, updateGuest, restrictGuest, liftGuestRestriction };

export const guestQueries = { getGuestNote };
