import { createHash, randomInt } from 'node:crypto';

import {
  formatInviteCode,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  normalizeInviteCode,
} from '@floorcall/domain/memberships/rules';

export function generateInviteCode(): string {
  const characters = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  );
  return formatInviteCode(characters.join(''));
}

export function hashInviteCode(inviteCode: string): string {
  return createHash('sha256').update(normalizeInviteCode(inviteCode)).digest('hex');
}
