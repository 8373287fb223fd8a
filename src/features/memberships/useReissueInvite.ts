import type { ActionOptions } from '../../hooks/useAction';
import { useCommand, type Command } from '../../hooks/useCommand';
import { useVenue } from '../../stores/sessionStore';

type InviteReissue = Omit<Command<'reissueInvite'>, 'execute'> & {
  /** Resolves to the invite's new code, or to null after a failure. */
  requestCode: (membershipId: string) => Promise<string | null>;
};

export function useReissueInvite(options?: ActionOptions): InviteReissue {
  const { organizationId } = useVenue();
  const { execute, ...command } = useCommand('reissueInvite', options);

  async function requestCode(membershipId: string): Promise<string | null> {
    const result = await execute({ organizationId, membershipId });
    if (!result) return null;
    // The reply to a retry after a timeout holds no code, so another is issued.
    return result.inviteCode ?? requestCode(membershipId);
  }

  return { ...command, requestCode };
}
