import { endGuestBreak, startGuestBreak } from './guestBreaks';
import { moveGuest } from './moveGuest';
import { restoreSeat } from './restoreSeat';
import { seatGuest } from './seatGuest';
import { unseatGuest } from './unseatGuest';

export const seatingCommands = {
  seatGuest,
  moveGuest,
  unseatGuest,
  restoreSeat,
  startGuestBreak,
  endGuestBreak,
};

export const seatingQueries = {};

export const seatingJobs = {};
