import type { ErrorMessages } from '../errors/types';

export const dealerErrorMessages = {} satisfies ErrorMessages;
