import type { Services } from '../services/services';

import { removeDeviceToken } from './pushRegistration';
import { useSessionStore, type SignOutReason } from './sessionStore';

/** The only way the app signs out. The session sync then clears the stores and the saved floors. */
export async function signOutUser(
  services: Services,
  signOutReason: SignOutReason | null = null,
): Promise<void> {
  const { identity, signOutReason: earlierReason } = useSessionStore.getState();
  // Deleting an account also revokes its memberships, and is the better explanation of the two.
  if (earlierReason !== 'accountDeleted') useSessionStore.setState({ signOutReason });
  if (identity) await removeDeviceToken(services, identity.userId);
  await services.auth.signOut();
}
