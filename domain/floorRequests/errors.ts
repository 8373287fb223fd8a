import type { ErrorMessages } from '../errors/types';

export const floorRequestErrorMessages = {
  dealerWithoutTable: 'You’re not at a table. Requests work once you’re on duty and assigned.',
  requestSeatNotAllowed: 'Only a player change can name a seat. Send it without one.',
  floorRequestNotFound: 'That request no longer exists. Check the list for open ones.',
  floorRequestResolved: 'That request was already resolved or withdrawn. Nothing more to do.',
  requestSeatChanged: 'The player in that seat has changed. Check the table, then tap Resolve.',
} satisfies ErrorMessages;
