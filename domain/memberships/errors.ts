import type { ErrorMessages } from '../errors/types';

export const membershipErrorMessages = {
  roleNotAssignable: 'Only an owner can manage owners and managers. Ask one to make this change.',
  venueNotAssignable: 'You can only change access to your own venues. Ask an owner.',
  inviteNotFound: 'That code doesn’t match an invite. Check it and try again.',
  inviteExpired: 'This invite has expired. Ask your manager to resend it.',
  inviteUsed: 'This invite was already used. Ask your manager for a new one.',
  inviteCancelled: 'This invite was cancelled or replaced. Ask your manager for the latest code.',
  inviteEmailMismatch:
    'This invite is for a different email address. Sign in with that address, or ask for a new invite.',
  inviteUnauthorized:
    'The person who invited you can no longer give this access. Ask your manager for a new invite.',
  inviteNotPending: 'This invite was already accepted or cancelled. Go back to see the team.',
  inviteeAlreadyMember:
    'This person is already on the team. Change their role or venues from their page, or ask an owner.',
  inviteeAlreadyInvited: 'This address already has an invite that you can’t replace. Ask an owner.',
  memberNotFound: 'This person is no longer on your team. Go back to see who is.',
  memberHasOtherVenues:
    'This person also works at a venue you don’t manage. Ask an owner to change their role.',
  lastOwner: 'You’re the only owner. Make someone else an owner first.',
  ownershipTransferToSelf: 'You’re already an owner. Choose someone else to hand over to.',
  alreadyMember: 'You’re already on this team. Ask your manager to change your role or venues.',
} satisfies ErrorMessages;
