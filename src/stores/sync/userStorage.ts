import AsyncStorage from '@react-native-async-storage/async-storage';
import * as yup from 'yup';

export const SNAPSHOT_KEY_PREFIX = 'floorcall/snapshots/';

/** Stored documents are checked this far and no further; a snapshot's version covers their fields. */
export const documentSchema = yup.object({ id: yup.string().required() }).required();

/** Everything under this key is a copy of server data, and is deleted at sign-out. */
export function getSnapshotKey(userId: string, name: string): string {
  return `${SNAPSHOT_KEY_PREFIX}${userId}/${name}`;
}

/** Deletes the snapshots of every user, except for keys that `isRetained` accepts. */
export async function deleteSnapshots(
  isRetained: (key: string) => boolean = () => false,
): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(SNAPSHOT_KEY_PREFIX) && !isRetained(key)),
  );
}

/** Resolves to null for a value that is missing, unreadable or not of the schema's shape. */
export async function readStoredJson<Value>(
  key: string,
  schema: { isValidSync(value: unknown, options: object): boolean },
): Promise<Value | null> {
  try {
    const value: unknown = JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
    return schema.isValidSync(value, { strict: true }) ? (value as Value) : null;
  } catch {
    return null;
  }
}

/** A failed write costs only the offline copy, so it is logged and the app goes on. */
export async function writeStoredJson(entries: [key: string, value: unknown][]): Promise<void> {
  await AsyncStorage.multiSet(entries.map(([key, value]) => [key, JSON.stringify(value)])).catch(
    (error: unknown) => console.warn('AsyncStorage.multiSet failed', error),
  );
}
