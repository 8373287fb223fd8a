import { showToast } from '../../components/toast';
import { useAction, type Action } from '../../hooks/useAction';
import { useServices } from '../../services/services';
import type { SocialProvider } from '../../services/socialSignIn';
import { signOutUser } from '../../stores/signOut';

export type IdentityProof = { password: string } | { provider: SocialProvider };

/** Proves the user's identity again, deletes the account and signs out. */
export function useDeleteAccount(): Action<IdentityProof, void> {
  const services = useServices();
  const { api, auth, socialSignIn } = services;

  async function deleteAccount(): Promise<void> {
    await api.executeCommand('deleteAccount', {});
    await signOutUser(services, 'accountDeleted');
  }

  async function deleteWithPassword(password: string): Promise<void> {
    await auth.reauthenticateWithPassword(password);
    await deleteAccount();
  }

  async function deleteWithProvider(provider: SocialProvider): Promise<void> {
    const credential = await socialSignIn.requestCredential(provider);
    if (!credential) return;
    await auth.reauthenticateWithSocialCredential(credential);
    // Revocation needs the account, so it comes first. Its refusal must not prevent the deletion.
    const isStillAuthorized =
      credential.appleAuthorization &&
      !(await auth.revokeAppleAuthorization(credential.appleAuthorization));
    await deleteAccount();
    if (isStillAuthorized) {
      showToast({
        message: 'Also remove Floorcall from Sign in with Apple in your phone’s settings',
      });
    }
  }

  return useAction(
    (proof: IdentityProof) =>
      'password' in proof ? deleteWithPassword(proof.password) : deleteWithProvider(proof.provider),
    { errorDisplay: 'inline' },
  );
}
