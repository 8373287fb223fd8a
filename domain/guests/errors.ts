import type { ErrorMessages } from '../errors/types';

export const guestErrorMessages = {
  guestNotFound: 'That guest’s record no longer exists. Search again.',
  guestUnderage: ({ minimumAge }) => `Guests must be ${minimumAge} or older. Check the birth date.`,
  birthDateOutOfRange: 'That birth date can’t be right. Check the year.',
  guestRestricted: ({ firstName, restriction }) =>
    `${firstName} is ${restriction} and can’t be admitted. Ask a manager.`,
  memberNoInUse: ({ memberNo }) =>
    `Member number ${memberNo} belongs to another guest. Enter another, or leave it empty.`,
} satisfies ErrorMessages;
