import { formatVenueScope, getAccessChangeWarning, getTeamSections } from './team';
import type { Role, TeamMember } from './types';

const VENUES = [
  { id: 'north', name: 'North Room' },
  { id: 'river', name: 'Riverside' },
  { id: 'annex', name: 'The Annex' },
];

function createMember(displayName: string, role: Role, venueIds = ['north']): TeamMember {
  return {
    membershipId: displayName,
    userId: displayName,
    displayName,
    email: 'staff@example.com',
    role,
    venueIds,
    hasOtherVenues: false,
    shiftVenueId: null,
    createdAt: 0,
  };
}

const TEAM = {
  invites: [],
  members: [
    createMember('Tomás Vega', 'dealer'),
    createMember('Ben Carter', 'dealer', ['river']),
    createMember('Maya Singh', 'supervisor'),
    createMember('Zoe Moreau', 'owner', []),
  ],
};

function getListedNames(searchText: string, venueId: string | null) {
  const { floorStaff, dealers } = getTeamSections(TEAM, { searchText, venueId });
  return [...floorStaff, ...dealers].map((member) => member.displayName);
}

describe('getTeamSections', () => {
  it('orders members by role, then by name', () => {
    expect(getListedNames('', null)).toEqual([
      'Zoe Moreau',
      'Maya Singh',
      'Ben Carter',
      'Tomás Vega',
    ]);
  });

  it('keeps the members of one venue, and the owners', () => {
    expect(getListedNames('', 'river')).toEqual(['Zoe Moreau', 'Ben Carter']);
  });

  it('finds a name without its accents, in any word order', () => {
    expect(getListedNames('veg TOMAS', null)).toEqual(['Tomás Vega']);
  });

  it('finds a role', () => {
    expect(getListedNames('super', null)).toEqual(['Maya Singh']);
  });
});

describe('formatVenueScope', () => {
  it.each<[Role, string[], string]>([
    ['owner', [], 'all venues'],
    ['manager', ['river', 'north'], 'North Room, Riverside'],
    ['manager', ['river', 'north', 'annex'], '3 venues'],
  ])('describes role %s in %j as %p', (role, venueIds, expected) => {
    expect(formatVenueScope({ role, venueIds }, VENUES)).toBe(expected);
  });
});

describe('getAccessChangeWarning', () => {
  const dealerOnDuty = { role: 'dealer', shiftVenueId: 'north' } as const;

  it('warns that losing the venue ends the shift', () => {
    expect(
      getAccessChangeWarning(dealerOnDuty, { role: 'dealer', venueIds: ['river'] }, false),
    ).toMatch(/ends their shift/);
  });

  it('gives no warning when a dealer gains a venue', () => {
    expect(
      getAccessChangeWarning(dealerOnDuty, { role: 'dealer', venueIds: ['north', 'river'] }, false),
    ).toBeNull();
  });

  it('warns of what a new owner can do', () => {
    expect(getAccessChangeWarning(dealerOnDuty, { role: 'owner', venueIds: [] }, false)).toMatch(
      /close the organization/,
    );
  });
});
