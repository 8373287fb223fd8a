import { normalizeText } from '../text/normalize';

import type { GuestProfile } from './types';

export type GuestName = Pick<GuestProfile, 'firstName' | 'lastName'>;

const SURNAME_PARTICLE = /^(al|bin|da|das|de|del|della|den|der|di|dos|du|el|la|le|st\.?|van|von)$/i;
const NAME_SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;

function findLastNameIndex(words: string[]): number {
  const lastIndex = words.length - (NAME_SUFFIX.test(words.at(-1) ?? '') ? 2 : 1);
  const particleIndex = words.findIndex(
    (word, index) => index > 0 && index < lastIndex && SURNAME_PARTICLE.test(word),
  );
  return particleIndex === -1 ? Math.max(1, lastIndex) : particleIndex;
}

/** Splits `Ana María de la Cruz` or `de la Cruz, Ana María`. One word gives an empty `lastName`. */
export function splitFullName(fullName: string): GuestName {
  const parts = fullName.split(',').map(normalizeText).filter(Boolean);
  const suffixes = parts.filter((part) => NAME_SUFFIX.test(part));
  const [firstPart = '', ...otherParts] = parts.filter((part) => !NAME_SUFFIX.test(part));
  if (otherParts.length > 0) {
    return { firstName: otherParts.join(' '), lastName: [firstPart, ...suffixes].join(' ') };
  }
  const words = [...firstPart.split(' '), ...suffixes];
  const lastNameIndex = findLastNameIndex(words);
  return {
    firstName: words.slice(0, lastNameIndex).join(' '),
    lastName: words.slice(lastNameIndex).join(' '),
  };
}

/** Reads search text as the start of a registration: a member number if it has a digit, else a name. */
export function parseGuestQuery(query: string): GuestName & Pick<GuestProfile, 'memberNo'> {
  if (/\d/.test(query)) return { firstName: '', lastName: '', memberNo: normalizeText(query) };
  // The search field does not capitalize.
  const capitalizedQuery = query.replace(/(^|[\s-])\p{Ll}/gu, (start) => start.toUpperCase());
  return { ...splitFullName(capitalizedQuery), memberNo: '' };
}
