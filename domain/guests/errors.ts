import type { ErrorMessages } from '../errors/types';

export const guestErrorMessages = {
  guestNotFound: 'That guest’s record no longer exists. Search again.',
  guestUnderage: ({ minimumAge }) => `Guests must be ${minimumAge} or older. Check the birth date.`,
  birthDateOutOfRange: 'That birth date can’t be right. Check the year.',
  guestRestricted: ({ firstName, restriction }) =>
    `${firstName} is ${restriction} and can’t be admitted. Ask a manager.`,
  matchesRestrictedGuest: ({ restriction }) =>
    `These details match a ${restriction} guest. Only a manager can enter them, on the guest form.`,
  restrictedGuestLocked:
    'Only a manager can change a restricted guest’s name, phone, birth date or player app link. Ask a manager.',
  restrictionEndDateInPast: 'That date has passed. Choose today or later.',
  restrictionShortened: 'Only a manager can shorten a restriction. Keep or extend its end date.',
  memberNoInUse: ({ memberNo }) =>
    `Member number ${memberNo} belongs to another guest. Enter another, or leave it empty.`,
} satisfies ErrorMessages;
