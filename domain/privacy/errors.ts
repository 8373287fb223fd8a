import type { ErrorMessages } from '../errors/types';

export const privacyErrorMessages = {} satisfies ErrorMessages;
