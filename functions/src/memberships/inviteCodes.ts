import { createHash, randomInt } from 'node:crypto';

import {
  formatInviteCode,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  normalizeInviteCode,
} from '@floorcall/domain/memberships/invites';

export function generateInviteCode(): string {
  const characters = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  );
  return formatInviteCode(characters.join(''));
}

export function hashInviteCode(inviteCode: string): string {
  return createHash('sha256').update(normalizeInviteCode(inviteCode)).digest('hex');
}

/** One id per organization and address, so that an address has one invite without a locking query. */
export function getInviteMembershipId(organizationId: string, email: string): string {
  return `invite-${createHash('sha256').update(`${organizationId}/${email}`).digest('hex')}`;
}
