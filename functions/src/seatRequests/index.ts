import { acceptSeatRequest } from './acceptSeatRequest';
import { cancelSeatRequest } from './cancelSeatRequest';
import { createSeatRequest } from './createSeatRequest';
import { declineSeatRequest } from './declineSeatRequest';

export const seatRequestCommands = {
  createSeatRequest,
  cancelSeatRequest,
  acceptSeatRequest,
  declineSeatRequest,
};
