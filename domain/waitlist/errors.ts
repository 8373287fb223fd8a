import type { ErrorMessages } from '../errors/types';

export const waitlistErrorMessages = {} satisfies ErrorMessages;
