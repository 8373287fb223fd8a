import { publicationErrorMessages } from '../engage/errors';
import type { ErrorMessages } from '../errors/types';

export const eventErrorMessages = {
  ...publicationErrorMessages,
  eventNotFound: 'That event was deleted. Go back to see the current list.',
} satisfies ErrorMessages;
