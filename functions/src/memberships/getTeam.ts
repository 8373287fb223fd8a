import { getInviteStatus, isInvited } from '@floorcall/domain/memberships/invites';
import { isVisibleTo, partitionVenueIds } from '@floorcall/domain/memberships/rules';
import type { Membership, TeamEntry, TeamMember } from '@floorcall/domain/memberships/types';

import type { Context, MemberScope } from '../pipeline/context';
import type { OrganizationQuery } from '../pipeline/definitions';

function createTeamEntry(actor: Membership, subject: Membership): TeamEntry {
  const { sharedVenueIds, otherVenueIds } = partitionVenueIds(actor, subject.venueIds);
  return {
    membershipId: subject.id,
    email: subject.invitedEmail,
    role: subject.role,
    venueIds: sharedVenueIds,
    hasOtherVenues: otherVenueIds.length > 0,
    createdAt: subject.createdAt,
  };
}

async function loadMembers(
  { membership: actor, reader, rootRefs }: Context & MemberScope,
  memberships: Membership[],
): Promise<TeamMember[]> {
  const members = memberships.flatMap(({ userId, ...fields }) =>
    userId ? [{ ...fields, userId }] : [],
  );
  const dealers = members.filter((member) => member.role === 'dealer');
  const [users, openShifts] = await Promise.all([
    reader.getAll(members.map(({ userId }) => rootRefs.users.doc(userId))),
    reader.getAll(dealers.map(({ userId }) => rootRefs.openShifts.doc(userId))),
  ]);
  const namesByUserId = new Map(users.map((user) => [user.id, user.displayName]));
  const shiftVenueIdsByUserId = new Map(openShifts.map((shift) => [shift.id, shift.venueId]));
  return members.map((member) => {
    const entry = createTeamEntry(actor, member);
    const shiftVenueId = shiftVenueIdsByUserId.get(member.userId);
    return {
      ...entry,
      userId: member.userId,
      displayName: namesByUserId.get(member.userId) ?? entry.email,
      shiftVenueId: entry.venueIds.find((venueId) => venueId === shiftVenueId) ?? null,
    };
  });
}

export const getTeam: OrganizationQuery<'getTeam'> = {
  permission: 'manageTeam',
  async execute(context, { organizationId }) {
    const { membership: actor, now, reader, rootRefs } = context;
    const memberships = await reader.query(
      rootRefs.memberships
        .where('organizationId', '==', organizationId)
        .where('status', 'in', ['active', 'invited']),
    );
    const visibleMemberships = memberships.filter((subject) => isVisibleTo(actor, subject));
    const invites = visibleMemberships.filter(isInvited).map((invitation) => {
      const { invitedByUserId, expiresAt } = invitation.invite;
      const inviter = memberships.find(({ userId }) => userId === invitedByUserId);
      const status = getInviteStatus(invitation, inviter, now);
      return { ...createTeamEntry(actor, invitation), status, expiresAt };
    });
    return { members: await loadMembers(context, visibleMemberships), invites };
  },
};
