import type { Identity } from '@floorcall/domain/users/types';

import type { ProfileChanges, UserDocumentService } from '../services/userDocuments';

import { useSessionStore } from './sessionStore';

/** Shows the changes without waiting for the profile's listener, which can miss a new document. */
export async function saveProfile(
  userDocuments: UserDocumentService,
  identity: Identity,
  changes: ProfileChanges,
): Promise<void> {
  await userDocuments.saveProfile(identity, changes);
  const { access } = useSessionStore.getState();
  if (access?.profile.id !== identity.userId) return;
  useSessionStore.setState({ access: { ...access, profile: { ...access.profile, ...changes } } });
}
