import type { ErrorMessages } from '../errors/types';

export const playerErrorMessages = {
  playerVenueUnavailable: 'That room isn’t available. Check its id, or search for another.',
} satisfies ErrorMessages;
