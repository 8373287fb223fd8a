import { compareNaturally } from '../text/format';
import { matchesWordPrefixes } from '../text/normalize';
import type { Venue } from '../venues/types';

import { ROLES, type AccessGrant, type Team, type TeamInvite, type TeamMember } from './types';

const MAX_LISTED_VENUE_COUNT = 2;

export interface TeamFilter {
  searchText: string;
  /** Null keeps every venue. */
  venueId: string | null;
}

export interface TeamSections {
  invites: TeamInvite[];
  floorStaff: TeamMember[];
  dealers: TeamMember[];
}

export function includesVenue(grant: AccessGrant, venueId: string): boolean {
  return grant.role === 'owner' || grant.venueIds.includes(venueId);
}

function compareMembers(first: TeamMember, second: TeamMember): number {
  return (
    ROLES.indexOf(first.role) - ROLES.indexOf(second.role) ||
    compareNaturally(first.displayName, second.displayName)
  );
}

/** Invites newest first, and members by role and name. The search covers name, email and role. */
export function getTeamSections(team: Team, { searchText, venueId }: TeamFilter): TeamSections {
  const matchesFilter = (entry: TeamInvite | TeamMember, name: string): boolean =>
    (venueId === null || includesVenue(entry, venueId)) &&
    matchesWordPrefixes(`${name} ${entry.email} ${entry.role}`, searchText);
  const members = team.members
    .filter((member) => matchesFilter(member, member.displayName))
    .sort(compareMembers);
  return {
    invites: team.invites
      .filter((invite) => matchesFilter(invite, ''))
      .sort((first, second) => second.createdAt - first.createdAt),
    floorStaff: members.filter((member) => member.role !== 'dealer'),
    dealers: members.filter((member) => member.role === 'dealer'),
  };
}

export function getVenueNames(grant: AccessGrant, venues: Pick<Venue, 'id' | 'name'>[]): string[] {
  return venues.filter((venue) => includesVenue(grant, venue.id)).map((venue) => venue.name);
}

/** `all venues`, `North Room, Riverside` or `5 venues`. */
export function formatVenueScope(grant: AccessGrant, venues: Pick<Venue, 'id' | 'name'>[]): string {
  if (grant.role === 'owner') return 'all venues';
  const names = getVenueNames(grant, venues);
  if (names.length === 0) return 'no venues';
  return names.length > MAX_LISTED_VENUE_COUNT ? `${names.length} venues` : names.join(', ');
}

/** What the user should know before giving `member` the new `grant`, or null if nothing. */
export function getAccessChangeWarning(
  member: Pick<TeamMember, 'role' | 'shiftVenueId'>,
  grant: AccessGrant,
  isSelf: boolean,
): string | null {
  if (grant.role === 'owner' && member.role !== 'owner') {
    return 'An owner can change anyone’s access, including yours, and close the organization.';
  }
  if (isSelf && grant.role !== member.role)
    return 'Only another owner can make you an owner again.';
  if (member.shiftVenueId === null) return null;
  const keepsShift = grant.role === 'dealer' && includesVenue(grant, member.shiftVenueId);
  return keepsShift ? null : 'They’re on duty. This ends their shift and frees their table.';
}
