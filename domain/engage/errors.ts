import type { ErrorMessages } from '../errors/types';

export const publicationErrorMessages = {
  publicationEndPassed: 'The end has already passed. Choose a later end before publishing.',
  publicationFinished: ({ phase }) =>
    `This one ${phase === 'cancelled' ? 'was cancelled' : 'has ended'}, so it can’t be changed. Duplicate it to run it again.`,
  publicationNotDraft: 'This one has been published, so it can’t be deleted. Cancel or end it.',
  publicationNotPublished: 'This is still a draft, and no player has seen it. Delete it instead.',
} satisfies ErrorMessages;
