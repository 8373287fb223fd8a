import { endGuestBreak, startGuestBreak } from './guestBreaks';
import { moveGuest } from './moveGuest';
import { redistributeGuests } from './redistributeGuests';
import { restoreSeat } from './restoreSeat';
import { seatGuest } from './seatGuest';
import { swapGuests } from './swapGuests';
import { cancelTransferRequest, createTransferRequest } from './transferRequests';
import { unseatGuest } from './unseatGuest';

export const seatingCommands = {
  seatGuest,
  moveGuest,
  unseatGuest,
  restoreSeat,
  startGuestBreak,
  endGuestBreak,
  swapGuests,
  createTransferRequest,
  cancelTransferRequest,
  redistributeGuests,
};
