import type { ErrorMessages } from '../errors/types';

export const campaignErrorMessages = {} satisfies ErrorMessages;
