import type { ErrorMessages } from '../errors/types';

export const membershipErrorMessages = {
  roleNotAssignable: 'Only an owner can manage owners and managers.',
  venueNotAssignable: 'You can only change access to your own venues. Ask an owner.',
  inviteNotFound: 'That code doesn’t match an invite. Check it and try again.',
  inviteExpired: 'This invite has expired. Ask your manager to resend it.',
  inviteUsed: 'This invite was already used. Ask your manager for a new one.',
  inviteCancelled: 'This invite was cancelled or replaced. Ask your manager for the latest code.',
  inviteEmailMismatch:
    'This invite is for a different email address. Sign in with that address, or ask for a new invite.',
  alreadyMember: 'You’re already on this team. Ask your manager to change your role or venues.',
} satisfies ErrorMessages;
