import { getFloorVenueIds, type Access } from '@floorcall/domain/memberships/access';
import { getDealerVenueIds } from '@floorcall/domain/memberships/dealerVenues';
import type { Identity } from '@floorcall/domain/users/types';
import * as yup from 'yup';

import { useClockStore } from '../clockStore';
import { useSessionStore, type SessionState } from '../sessionStore';

import { getDealerKey } from './dealerSnapshot';
import { getFloorKeyPrefix } from './floorSnapshot';
import {
  deleteSnapshots,
  documentSchema,
  getSnapshotKey,
  readStoredJson,
  SNAPSHOT_KEY_PREFIX,
  writeStoredJson,
} from './userStorage';

const SESSION_SNAPSHOT_VERSION = 1;
const IDENTITY_KEY = `${SNAPSHOT_KEY_PREFIX}identity`;

/** What an offline cold start needs in order to reach the saved floor. */
interface SessionSnapshot {
  version: number;
  access: Access;
  isDisplayMode: boolean;
  clockOffsetMs: number;
}

const identitySchema = yup
  .object({
    userId: yup.string().required(),
    email: yup.string().defined(),
    displayName: yup.string().defined(),
    authenticatedAt: yup.number().required(),
  })
  .required();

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

/** Who was signed in when the app last ran. */
export function loadSavedIdentity(): Promise<Identity | null> {
  return readStoredJson<Identity>(IDENTITY_KEY, identitySchema);
}

export function loadSessionSnapshot(userId: string): Promise<SessionSnapshot | null> {
  return readStoredJson<SessionSnapshot>(getSnapshotKey(userId, 'session'), snapshotSchema);
}

/** Saves the session as it changes, and deletes the snapshots that the user may no longer read. */
export function startSavingSession(userId: string): () => void {
  const sessionKey = getSnapshotKey(userId, 'session');

  function saveSession({ identity, access, isDisplayMode, lastVenueId }: SessionState): void {
    if (!access) return;
    const clockOffsetMs = useClockStore.getState().offsetMs;
    const snapshot: SessionSnapshot = {
      version: SESSION_SNAPSHOT_VERSION,
      access,
      isDisplayMode,
      clockOffsetMs,
    };
    void writeStoredJson([
      [IDENTITY_KEY, identity],
      [sessionKey, snapshot],
      [getLastVenueKey(userId), lastVenueId],
    ]);
    const retainedKeyPrefixes = [
      IDENTITY_KEY,
      sessionKey,
      ...getFloorVenueIds(access).map((venueId) => getFloorKeyPrefix(userId, venueId)),
      ...getDealerVenueIds(access).map((venueId) => getDealerKey(userId, venueId)),
    ];
    void deleteSnapshots((key) => retainedKeyPrefixes.some((prefix) => key.startsWith(prefix)));
  }

  const stopWatchingSession = useSessionStore.subscribe(saveSession);
  const stopWatchingClock = useClockStore.subscribe(() => saveSession(useSessionStore.getState()));
  return () => {
    stopWatchingSession();
    stopWatchingClock();
  };
}
