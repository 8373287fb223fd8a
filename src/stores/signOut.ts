import { useSessionStore, type SignOutReason } from './sessionStore';
import type { Services } from '../services/services';

/** The only way the app signs out. The session sync then clears the stores and the saved floors. */
export async function signOutUser(
  services: Services,
  signOutReason: SignOutReason | null = null,
): Promise<void> {
  useSessionStore.setState({ signOutReason });
  await services.auth.signOut();
}
