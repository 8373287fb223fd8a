import type { ErrorMessages } from '../errors/types';

export const seatRequestErrorMessages = {} satisfies ErrorMessages;
