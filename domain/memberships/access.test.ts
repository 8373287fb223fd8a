import { getStartVenueId, type Access } from './access';
import type { Role } from './types';

function createAccess(role: Role, venueIds: string[], inactiveVenueIds: string[] = []) {
  const organizationId = 'harbor';
  return {
    memberships: [
      { organizationId, role, venueIds: role === 'owner' ? [] : venueIds, status: 'active' },
    ],
    venues: venueIds.map((id) => ({ id, organizationId, active: !inactiveVenueIds.includes(id) })),
  } as Access;
}

describe('getStartVenueId', () => {
  it('starts an owner of one venue on Venue Summaries', () => {
    expect(getStartVenueId(createAccess('owner', ['north']), 'north')).toBeNull();
  });

  it('starts a manager of several venues on Venue Summaries', () => {
    expect(getStartVenueId(createAccess('manager', ['north', 'river']), 'north')).toBeNull();
  });

  it('starts a manager of one venue in that venue', () => {
    expect(getStartVenueId(createAccess('manager', ['north']), null)).toBe('north');
  });

  it.each(['supervisor', 'dealer'] as const)('starts a %s in the last venue used', (role) => {
    expect(getStartVenueId(createAccess(role, ['north', 'river']), 'river')).toBe('river');
  });

  it('skips a last venue that has been deactivated', () => {
    const access = createAccess('supervisor', ['north', 'river'], ['north']);

    expect(getStartVenueId(access, 'north')).toBe('river');
  });
});
