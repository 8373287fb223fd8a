import type { ErrorMessages } from '../errors/types';

export const guestImportErrorMessages = {} satisfies ErrorMessages;
