import type { ErrorMessages } from '../errors/types';

export const notificationErrorMessages = {} satisfies ErrorMessages;
