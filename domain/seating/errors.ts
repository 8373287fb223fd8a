import type { ErrorMessages } from '../errors/types';

export const seatingErrorMessages = {
  seatOccupied: 'Seat just taken. Pick another seat.',
  seatOutOfRange: ({ label, maxSeats }) => `${label} has ${maxSeats} seats. Pick one of those.`,
  tableBreaking: ({ label }) =>
    `${label} is breaking and takes no new players. Pick another table.`,
  guestAlreadySeated: ({ firstName, seat }) =>
    `${firstName} is already at ${seat}. Move them instead.`,
  guestNotSeated: 'This guest is no longer seated. Seat them from the table.',
  swapWithSelf: 'Pick another player to swap with.',
  transferToOwnTable: ({ label }) => `This player is already at ${label}. Pick another table.`,
  drawOutdated: ({ label }) => `The players at ${label} have changed. Draw again.`,
  seatNotRestorable: 'That can’t be undone any more. Seat the guest from the table.',
} satisfies ErrorMessages;
