import type { ErrorMessages } from '../errors/types';

export const playerErrorMessages = {} satisfies ErrorMessages;
