import { createUser } from '@floorcall/domain/users/rules';
import type { User } from '@floorcall/domain/users/types';

import type { AccountCommandContext } from '../pipeline/definitions';

/** Returns the caller's profile, and creates it for an account that the app has never opened. */
export async function ensureUser({
  caller,
  reader,
  rootRefs,
  writes,
}: AccountCommandContext): Promise<User> {
  const userRef = rootRefs.users.doc(caller.userId);
  const existingUser = await reader.get(userRef);
  if (existingUser) return existingUser;
  const user = createUser(caller);
  writes.set(userRef, user);
  return user;
}
