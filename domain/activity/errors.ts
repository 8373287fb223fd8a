import type { ErrorMessages } from '../errors/types';

export const activityErrorMessages = {} satisfies ErrorMessages;
