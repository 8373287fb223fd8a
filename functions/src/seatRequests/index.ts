import { acceptSeatRequest } from './acceptSeatRequest';
import { cancelSeatRequest } from './cancelSeatRequest';
import { createSeatRequest } from './createSeatRequest';
import { declineSeatRequest } from './declineSeatRequest';
import { unlinkPlayer } from './unlinkPlayer';

export const seatRequestCommands = {
  createSeatRequest,
  cancelSeatRequest,
  acceptSeatRequest,
  declineSeatRequest,
  unlinkPlayer,
};
