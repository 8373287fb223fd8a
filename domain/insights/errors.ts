import type { ErrorMessages } from '../errors/types';

export const insightErrorMessages = {} satisfies ErrorMessages;
