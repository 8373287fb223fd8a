import type { ErrorMessages } from '../errors/types';

export const privacyErrorMessages = {
  soleOwnerNotDeletable: ({ organizationName }) =>
    `You’re the only owner of ${organizationName}. Make someone else an owner, or close it first.`,
  organizationNameMismatch: ({ organizationName }) => `Type “${organizationName}” to confirm.`,
  privacyRecipientUnknown: 'That organization has no record of you. Choose another.',
  privacyRequestLimitReached: ({ limit }) =>
    `You already have ${limit} open requests with this organization. Wait for an answer first.`,
  privacyRequestNotFound: 'That request was withdrawn, so there’s nothing left to do.',
  privacyRequestAlreadyCompleted:
    'Another owner has already completed this request. Go back to read the answer.',
  restrictedGuestNotErasable: ({ restriction }) =>
    `A ${restriction} guest can’t be erased until the restriction ends. Try again after that.`,
} satisfies ErrorMessages;
