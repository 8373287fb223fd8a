import type { Api } from '@floorcall/domain/api';
import { hasErrorCode } from '@floorcall/domain/errors/DomainError';
import { getSearchWords } from '@floorcall/domain/text/normalize';
import type { Firestore } from 'firebase/firestore';

import type { RemoteClient } from '../backend/RemoteClient';

/** A signed-in account with no Membership. */
export interface Player {
  userId: string;
  api: Api;
  firestore: Firestore;
}

/** Each name has one account, which is created on first use. */
export async function signInPlayer(client: RemoteClient, displayName: string): Promise<Player> {
  const email = `player.${encodeURIComponent(getSearchWords(displayName).join('.'))}@example.com`;
  try {
    await client.signIn(email);
  } catch (error) {
    if (!hasErrorCode(error, 'credentialsRejected')) throw error;
    await client.createAccount({ email, displayName });
  }
  const { auth, firestore } = client.handles;
  if (!auth.currentUser) throw new Error(`email ${email} is not signed in`);
  return { userId: auth.currentUser.uid, api: client.services.api, firestore };
}
