import { getSearchWords, matchesWordPrefixes } from '../text/normalize';
import { getPrefixes, truncatePrefix } from '../text/prefixes';

import type { GuestFields } from './api';
import type { GuestIdentity, GuestIndexFields, GuestProfile } from './types';

/** Enough digits to identify a line, and few enough to ignore country and trunk prefixes. */
const PHONE_KEY_LENGTH = 9;

type SearchableGuest = Pick<GuestProfile, 'firstName' | 'lastName' | 'memberNo'>;

/** Equal for names that differ only in case, accents, spacing or punctuation. */
export function getNameKey(guest: Pick<GuestProfile, 'firstName' | 'lastName'>): string {
  return [guest.firstName, guest.lastName].map((name) => getSearchWords(name).join('')).join(' ');
}

export function getPhoneKey(phone: string | null): string | null {
  return phone ? phone.replace(/\D/g, '').slice(-PHONE_KEY_LENGTH) : null;
}

export function getGuestIdentity(fields: GuestFields): GuestIdentity {
  return {
    nameKey: getNameKey(fields),
    phoneKey: getPhoneKey(fields.phone ?? null),
    birthDate: fields.birthDate ?? null,
  };
}

export function isSameIdentity(first: GuestIdentity, second: GuestIdentity): boolean {
  return (
    first.nameKey === second.nameKey &&
    first.phoneKey === second.phoneKey &&
    first.birthDate === second.birthDate
  );
}

/** Sorts like the index on `nameKey`, then `phoneKey`. */
export function getIdentitySortKey({
  nameKey,
  phoneKey,
}: Pick<GuestIdentity, 'nameKey' | 'phoneKey'>): string {
  return `${nameKey}\0${phoneKey ?? ''}`;
}

function getSearchTerms(guest: SearchableGuest): string[] {
  const firstWords = getSearchWords(guest.firstName);
  const lastWords = getSearchWords(guest.lastName);
  return [
    ...firstWords,
    ...lastWords,
    [...firstWords, ...lastWords].join(''),
    [...lastWords, ...firstWords].join(''),
    getSearchWords(guest.memberNo).join(''),
  ];
}

export function getGuestIndexFields(profile: GuestProfile): GuestIndexFields {
  return {
    searchPrefixes: getPrefixes(getSearchTerms(profile)),
    nameKey: getNameKey(profile),
    phoneKey: getPhoneKey(profile.phone),
  };
}

/**
 * The `searchPrefixes` values to look up for `query`, the most selective first: the whole text,
 * then its longest word, which finds `mar lee`. Filter the results with `matchesGuestSearch`.
 */
export function getSearchKeys(query: string): string[] {
  const words = getSearchWords(query);
  const [longestWord] = [...words].sort((first, second) => second.length - first.length);
  if (longestWord === undefined) return [];
  return [...new Set([words.join(''), longestWord].map(truncatePrefix))];
}

export function matchesGuestSearch(guest: SearchableGuest, query: string): boolean {
  const terms = getSearchTerms(guest);
  const wholeQuery = getSearchWords(query).join('');
  return (
    terms.some((term) => term.startsWith(wholeQuery)) || matchesWordPrefixes(terms.join(' '), query)
  );
}
