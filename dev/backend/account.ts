import type { Api } from '@floorcall/domain/api';
import type { Role } from '@floorcall/domain/memberships/types';

/** A signed-in user, and the API as that user. */
export interface Account extends Api {
  userId: string;
  email: string;
  displayName: string;
}

export interface AccountFields {
  email: string;
  displayName: string;
}

export async function addMember(
  inviter: Account,
  invitee: Account,
  access: { organizationId: string; role: Role; venueIds: string[] },
): Promise<string> {
  const { inviteCode } = await inviter.executeCommand('createInvite', {
    ...access,
    email: invitee.email,
  });
  const { membershipId } = await invitee.executeCommand('acceptInvite', {
    inviteCode: String(inviteCode),
  });
  return membershipId;
}
