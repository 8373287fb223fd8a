import type { ErrorMessages } from '../errors/types';

export const eventErrorMessages = {} satisfies ErrorMessages;
