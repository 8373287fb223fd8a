import { DAY_MS, type EpochMs } from '../time/types';

import { checkAccessGrant } from './rules';
import {
  ROLE_LABELS,
  type InvitedMembership,
  type InviteStatus,
  type Membership,
  type Role,
} from './types';

export const INVITE_LIFETIME_DAYS = 7;
export const INVITE_LIFETIME_MS = INVITE_LIFETIME_DAYS * DAY_MS;

/** Crockford's Base32. Sixteen of its characters hold 80 bits. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 16;

/** Ignores case and separators, and reads the letters I, L and O as the digits they resemble. */
export function normalizeInviteCode(inviteCode: string): string {
  return inviteCode
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/[IL]/g, '1')
    .replace(/O/g, '0');
}

/** `ABCD-EFGH-JKMN-PQRS` */
export function formatInviteCode(inviteCode: string): string {
  return normalizeInviteCode(inviteCode).replace(/(.{4})(?=.)/g, '$1-');
}

export function getInviteLink(inviteCode: string): string {
  return `floorcall://invite/${formatInviteCode(inviteCode)}`;
}

/** The code of the first invite link in `text`, or null if it has none. */
export function findLinkedInviteCode(text: string): string | null {
  return /\/invite\/([0-9a-z-]+)/i.exec(text)?.[1] ?? null;
}

/** Accepts a typed code, a pasted link or the whole pasted message. */
export function parseInviteCode(text: string): string {
  return normalizeInviteCode(findLinkedInviteCode(text) ?? text);
}

/** Sign in with Apple issues relay addresses on both domains. */
const APPLE_RELAY_PATTERN = /@(privaterelay\.appleid|private\.icloud)\.com$/;

/** Apple's private relay hides the address that the invite was sent to. */
export function matchesInvitedEmail(accountEmail: string, invitedEmail: string): boolean {
  const email = accountEmail.toLowerCase();
  return email === invitedEmail || APPLE_RELAY_PATTERN.test(email);
}

export function isInvited(membership: Membership | undefined): membership is InvitedMembership {
  return membership?.status === 'invited' && membership.invite !== null;
}

/** An invite that its inviter made before being revoked stays void, even after they rejoin. */
export function getInviteStatus(
  invitation: InvitedMembership,
  inviter: Membership | undefined,
  now: EpochMs,
): InviteStatus {
  if (invitation.invite.expiresAt <= now) return 'expired';
  const isAuthorized =
    inviter?.status === 'active' &&
    (inviter.revokedAt ?? 0) <= invitation.createdAt &&
    checkAccessGrant(inviter, invitation) === null;
  return isAuthorized ? 'pending' : 'unauthorized';
}

interface InviteMessageFields {
  inviteCode: string;
  email: string;
  role: Role;
  organizationName: string;
  inviterName: string;
}

export function createInviteMessage(fields: InviteMessageFields): {
  subject: string;
  body: string;
} {
  const { inviteCode, email, role, organizationName, inviterName } = fields;
  return {
    subject: `Join ${organizationName} on Floorcall`,
    body: [
      `${inviterName} invited you to join ${organizationName} on Floorcall as ${formatRoleWithArticle(role)}.`,
      `Install Floorcall, then open this link on your phone:\n${getInviteLink(inviteCode)}`,
      `Or choose “Enter an invite code” in the app and type:\n${formatInviteCode(inviteCode)}`,
      `Sign in or create your account with ${email}. The invite works once, for ${INVITE_LIFETIME_DAYS} days.`,
    ].join('\n\n'),
  };
}

/** `an owner`, `a dealer` */
export function formatRoleWithArticle(role: Role): string {
  return `${role === 'owner' ? 'an' : 'a'} ${ROLE_LABELS[role].toLowerCase()}`;
}
