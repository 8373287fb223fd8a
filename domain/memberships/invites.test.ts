import {
  createInviteMessage,
  findLinkedInviteCode,
  formatInviteCode,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  matchesInvitedEmail,
  parseInviteCode,
} from './invites';

const CODE = '10CDEFGHJKMNPQRS';

describe('invite codes', () => {
  it('hold at least 80 bits', () => {
    const bitCount = INVITE_CODE_LENGTH * Math.log2(new Set(INVITE_CODE_ALPHABET).size);

    expect(bitCount).toBeGreaterThanOrEqual(80);
  });

  it('are shown in groups of four', () => {
    expect(formatInviteCode(CODE)).toBe('10CD-EFGH-JKMN-PQRS');
  });

  it.each([
    ['in lowercase', '10cd-efgh-jkmn-pqrs'],
    ['with spaces and en dashes', ' 10CD EFGH–JKMN\u00a0PQRS\n'],
    ['with letters for the digits they resemble', 'lOCD-EFGH-JKMN-PQRS'],
    ['in full-width characters', '１０ＣＤ-EFGH-JKMN-PQRS'],
    ['as a link', 'floorcall://invite/10CD-EFGH-JKMN-PQRS'],
    ['as a link that ends a sentence', 'Open floorcall://invite/10CD-EFGH-JKMN-PQRS. Thanks'],
  ])('are read %s', (_description, text) => {
    expect(parseInviteCode(text)).toBe(CODE);
  });

  it('are read from the whole invite message', () => {
    const { body } = createInviteMessage({
      inviteCode: CODE,
      email: 'noor@example.com',
      role: 'dealer',
      organizationName: 'Harbor Card Rooms',
      inviterName: 'Alex Moreau',
    });

    expect(parseInviteCode(body)).toBe(CODE);
  });

  it('are not found in another link', () => {
    expect(findLinkedInviteCode('floorcall://settings')).toBeNull();
  });
});

describe('matchesInvitedEmail', () => {
  it.each([
    ['Noor@Example.com', true],
    ['x7k2@privaterelay.appleid.com', true],
    ['x7k2@private.icloud.com', true],
    ['other@icloud.com', false],
    ['other@example.com', false],
    ['', false],
  ])('answers %p with %p', (accountEmail, expected) => {
    expect(matchesInvitedEmail(accountEmail, 'noor@example.com')).toBe(expected);
  });
});
