import type { ErrorMessages } from '../errors/types';

export const seatRequestErrorMessages = {
  seatRequestNotFound: 'That seat request no longer exists. Check the list of requests.',
  seatRequestNotPending: ({ status }) =>
    `That request was already ${status}. There’s nothing more to do.`,
  seatRequestDuplicate: ({ list }) =>
    `You’ve already asked for a ${list} seat. The room will answer shortly.`,
  seatRequestLimitReached: ({ limit }) =>
    `You can send up to ${limit} seat requests an hour. Try again later.`,
  playerAlreadyListed: ({ list }) => `You’re already on the ${list} list. Check your position.`,
  playerNotLinked:
    'This player isn’t linked to a guest yet. Choose or register their guest record.',
  playerLinkedToOtherGuest: ({ firstName }) =>
    `This player is already linked to ${firstName}. Accept the request for that guest.`,
  guestLinkedToOtherPlayer: ({ firstName }) =>
    `${firstName} is linked to another player account. Choose another guest or register a new one.`,
} satisfies ErrorMessages;
