import type { ErrorMessages } from '../errors/types';

export const campaignErrorMessages = {
  campaignNotFound: 'That campaign was deleted. Go back to see the current list.',
  campaignWordingRefused: ({ phrase }) =>
    `Remove “${phrase}”. A campaign can’t offer money or wagering credit.`,
} satisfies ErrorMessages;
