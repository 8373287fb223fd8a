import type { ErrorMessages } from '../errors/types';

export const waitlistErrorMessages = {
  entryNotActive: 'That guest is no longer on this list. Check the list and try again.',
  entryNotRestorable: 'That can’t be undone any more. Add the guest to the list again.',
  guestAlreadyListed: ({ firstName, list }) =>
    `${firstName} is already on the ${list} list. Find them there.`,
  guestEntryLimitReached: ({ firstName, limit }) =>
    `A guest can wait on up to ${limit} lists. Remove ${firstName} from one first.`,
  waitlistFull: ({ list, limit }) =>
    `The ${list} list is full at ${limit} names. Seat or remove someone first.`,
  waitlistChanged: 'The list just changed. Check it and try again.',
  tooManyPlayers: ({ maxSeats }) =>
    `The table has ${maxSeats} seats. Choose fewer players or add seats.`,
} satisfies ErrorMessages;
