import type { ErrorMessages } from '../errors/types';

export const floorRequestErrorMessages = {} satisfies ErrorMessages;
