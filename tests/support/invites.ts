import type { Role } from '@floorcall/domain/memberships/types';

import type { Room } from './room';

/** Invites `email` to the room's venue as its owner, and returns the code. */
export async function createRoomInvite(
  { owner, organizationId, venueId }: Room,
  email: string,
  role: Role,
) {
  const { inviteCode } = await owner.executeCommand('createInvite', {
    organizationId,
    email,
    role,
    venueIds: [venueId],
  });
  return String(inviteCode);
}
