import type { ErrorMessages } from '../errors/types';

export const attendanceErrorMessages = {} satisfies ErrorMessages;
