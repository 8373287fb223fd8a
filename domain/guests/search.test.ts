import { buildGuest } from './rules';
import { getPhoneKey, getSearchKeys, matchesGuestSearch } from './search';
import { mergeSearchResults } from './searchResults';
import type { Guest } from './types';

function createGuest(firstName: string, lastName: string, memberNo = '0042'): Guest {
  const profile = { firstName, lastName, memberNo, phone: null, birthDate: null };
  return buildGuest(`guest-${memberNo}`, 'venue', profile, 0);
}

/** Both halves of a search: the index lookup, then the filter. */
function isFound(guest: Guest, query: string) {
  const isFetched = getSearchKeys(query).some((key) => guest.searchPrefixes.includes(key));
  return isFetched && matchesGuestSearch(guest, query);
}

describe('guest search', () => {
  it.each([
    ['the start of the first name', 'Marcus', 'Lee', 'mar'],
    ['the start of the last name', 'Marcus', 'Lee', 'le'],
    ['both names in reverse order', 'Marcus', 'Lee', 'lee marc'],
    ['the start of both names', 'Marcus', 'Lee', 'mar l'],
    ['another case', 'Marcus', 'Lee', ' MARCUS '],
    ['a name without its accents', 'Zoë', 'Nyström', 'zoe nystrom'],
    ['a name without its apostrophe', 'Sam', 'O’Neill', 'oneill'],
    ['a name without its hyphen', 'Jean-Luc', 'Roy', 'jeanluc'],
    ['a Cyrillic name', 'Иван', 'Петров', 'петр'],
    ['a Chinese name without a space', '明', '王', '王明'],
    ['an Arabic name', 'محمد', 'حداد', 'حدا'],
    ['the start of the member number', 'Marcus', 'Lee', '#004'],
  ])('matches %s', (_title, firstName, lastName, query) => {
    expect(isFound(createGuest(firstName, lastName), query)).toBe(true);
  });

  it.each([
    ['the middle of a name', 'arcus'],
    ['a member number without its leading zeros', '42'],
    ['one right and one wrong name', 'marcus kim'],
    ['punctuation alone', '--'],
  ])('does not match %s', (_title, query) => {
    expect(isFound(createGuest('Marcus', 'Lee'), query)).toBe(false);
  });
});

describe('getPhoneKey', () => {
  it('ignores formatting and the country code', () => {
    expect(getPhoneKey('+1 (415) 555-0100')).toBe(getPhoneKey('415.555.0100'));
  });
});

describe('mergeSearchResults', () => {
  const guest = createGuest('Marcus', 'Lee');
  const checkedInGuest = { ...guest, isOnFloor: true, openAttendance: { id: 'a', checkInAt: 0 } };

  it('prefers the live floor to the fetched document', () => {
    const floorGuests = new Map([[guest.id, checkedInGuest]]);

    expect(mergeSearchResults([guest], floorGuests, 'lee')).toEqual([checkedInGuest]);
  });

  it('shows a guest who left after the fetch as checked out', () => {
    expect(mergeSearchResults([checkedInGuest], new Map(), 'lee')).toEqual([guest]);
  });

  it('finds a guest on the floor without a fetch', () => {
    expect(mergeSearchResults([], new Map([[guest.id, checkedInGuest]]), 'lee')).toHaveLength(1);
  });

  it('finds a guest of a saved floor, which has no prefixes', () => {
    const floorGuests = new Map([[guest.id, { ...checkedInGuest, searchPrefixes: [] }]]);

    expect(mergeSearchResults([], floorGuests, 'mar lee')).toHaveLength(1);
  });

  it('puts the exact member number first', () => {
    const guests = [createGuest('Ana', 'Ruiz', '101'), createGuest('Zoe', 'Kim', '10')];

    const results = mergeSearchResults(guests, new Map(), '10');

    expect(results.map(({ memberNo }) => memberNo)).toEqual(['10', '101']);
  });
});
