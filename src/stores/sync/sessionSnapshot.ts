import { getFloorVenueIds, type Access } from '@floorcall/domain/memberships/access';
import * as yup from 'yup';

import { useClockStore } from '../clockStore';
import { useSessionStore, type SessionState } from '../sessionStore';

import { getFloorKeyPrefix } from './floorSnapshot';
import { deleteSnapshots, getSnapshotKey, readStoredJson, writeStoredJson } from './userStorage';

const SESSION_SNAPSHOT_VERSION = 1;

/** What an offline cold start needs in order to reach the saved floor. */
interface SessionSnapshot {
  version: number;
  access: Access;
  isDisplayMode: boolean;
  clockOffsetMs: number;
}

const documentSchema = yup.object({ id: yup.string().required() }).required();

const snapshotSchema = yup
  .object({
    version: yup.number().oneOf([SESSION_SNAPSHOT_VERSION]).required(),
    access: yup
      .object({
        profile: documentSchema,
        memberships: yup.array(documentSchema).required(),
        organizations: yup.array(documentSchema).required(),
        venues: yup.array(documentSchema).required(),
      })
      .required(),
    isDisplayMode: yup.boolean().required(),
    clockOffsetMs: yup.number().required(),
  })
  .required();

/** Not a snapshot key: the last venue is remembered across sign-outs. */
function getLastVenueKey(userId: string): string {
  return `floorcall/lastVenue/${userId}`;
}

export function loadLastVenueId(userId: string): Promise<string | null> {
  return readStoredJson<string>(getLastVenueKey(userId), yup.string().required());
}

export function loadSessionSnapshot(userId: string): Promise<SessionSnapshot | null> {
  return readStoredJson<SessionSnapshot>(getSnapshotKey(userId, 'session'), snapshotSchema);
}

/** Saves the session as it changes, and deletes the floors of venues that it no longer covers. */
export function startSavingSession(userId: string): () => void {
  const sessionKey = getSnapshotKey(userId, 'session');

  function saveSession({ access, isDisplayMode, lastVenueId }: SessionState): void {
    if (!access) return;
    const clockOffsetMs = useClockStore.getState().offsetMs;
    const snapshot: SessionSnapshot = {
      version: SESSION_SNAPSHOT_VERSION,
      access,
      isDisplayMode,
      clockOffsetMs,
    };
    void writeStoredJson([
      [sessionKey, snapshot],
      [getLastVenueKey(userId), lastVenueId],
    ]);
    const floorKeyPrefixes = getFloorVenueIds(access).map((venueId) =>
      getFloorKeyPrefix(userId, venueId),
    );
    void deleteSnapshots(
      (key) => key === sessionKey || floorKeyPrefixes.some((prefix) => key.startsWith(prefix)),
    );
  }

  const stopWatchingSession = useSessionStore.subscribe(saveSession);
  const stopWatchingClock = useClockStore.subscribe(() => saveSession(useSessionStore.getState()));
  return () => {
    stopWatchingSession();
    stopWatchingClock();
  };
}
