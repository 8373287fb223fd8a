import type { Identity } from '@floorcall/domain/users/types';
import type { QueryClient } from '@tanstack/react-query';

import type { Services } from '../../services/services';
import { useClockStore } from '../clockStore';
import { startUnregisteringDevice } from '../pushRegistration';
import {
  selectDealerVenueId,
  selectFloorVenueId,
  setAccess,
  useSessionStore,
  type SessionState,
} from '../sessionStore';

import { startAccessSync } from './accessSync';
import { startConnectionSync } from './connectionSync';
import { startDealerSync } from './dealerSync';
import { startFloorSync } from './floorSync';
import {
  loadLastVenueId,
  loadSavedIdentity,
  loadSessionSnapshot,
  startSavingSession,
} from './sessionSnapshot';
import { deleteSnapshots } from './userStorage';

/** Runs `startSync` for whichever venue `selectVenueId` gives. Returns the function that stops. */
function followVenue(
  selectVenueId: (state: SessionState) => string | null,
  startSync: (venueId: string) => () => void,
): () => void {
  let venueId: string | null = null;
  let stopSync: (() => void) | null = null;

  function handleSession(state: SessionState): void {
    const nextVenueId = selectVenueId(state);
    if (nextVenueId === venueId) return;
    venueId = nextVenueId;
    stopSync?.();
    stopSync = venueId ? startSync(venueId) : null;
  }

  handleSession(useSessionStore.getState());
  const stopWatchingSession = useSessionStore.subscribe(handleSession);
  return () => {
    stopWatchingSession();
    stopSync?.();
  };
}

/** Restores the saved session, then follows the server. Returns the function that stops. */
function startUserSession(services: Services, identity: Identity): () => void {
  const { listeners } = services;
  const { userId } = identity;
  let isStopped = false;
  let stopFunctions: (() => void)[] = [];

  void Promise.all([loadSessionSnapshot(userId), loadLastVenueId(userId)]).then(
    ([snapshot, lastVenueId]) => {
      if (isStopped) return;
      const isDisplayMode = snapshot?.isDisplayMode ?? false;
      useSessionStore.setState({
        ...useSessionStore.getInitialState(),
        isRestored: true,
        identity,
        lastVenueId,
        isDisplayMode,
        currentVenueId: isDisplayMode ? lastVenueId : null,
      });
      if (snapshot) {
        useClockStore.setState({ offsetMs: snapshot.clockOffsetMs });
        setAccess(snapshot.access);
      }
      stopFunctions = [
        startSavingSession(userId),
        startConnectionSync(services, userId),
        startAccessSync(services, identity),
        followVenue(selectFloorVenueId, (venueId) => startFloorSync(listeners, userId, venueId)),
        followVenue(selectDealerVenueId, (venueId) => startDealerSync(listeners, userId, venueId)),
      ];
    },
  );

  return () => {
    isStopped = true;
    for (const stopSync of stopFunctions) stopSync();
    listeners.closeAll();
  };
}

/** Removes what the last user left on the device. Returns the function that stops. */
function startSignedOutSession({ pushGateway }: Services): () => void {
  useSessionStore.setState({ isRestored: true });
  void deleteSnapshots();
  return startUnregisteringDevice(pushGateway);
}

/** Drives every store from the sign-in state. Returns the function that stops. */
export function startSessionSync(services: Services, queryClient: QueryClient): () => void {
  let session: { identity: Identity | null; stop: () => void } | null = null;
  let isStopped = false;

  function endSession(): void {
    // Cleared first, so that stopping the floor saves nothing for a user who has left.
    useSessionStore.setState({
      identity: null,
      access: null,
      currentVenueId: null,
      isDisplayMode: false,
    });
    session?.stop();
    queryClient.clear();
  }

  function startSession(identity: Identity | null): void {
    endSession();
    const stop = identity ? startUserSession(services, identity) : startSignedOutSession(services);
    session = { identity, stop };
  }

  // Firebase Auth reports a persisted login only after a request, which a bad network holds up
  // for a minute. The saved session starts meanwhile, and goes on if Auth names the same user.
  void loadSavedIdentity().then((identity) => {
    if (identity && !session && !isStopped) startSession(identity);
  });
  const stopWatchingIdentity = services.auth.onIdentityChanged((identity) => {
    if (!identity || identity.userId !== session?.identity?.userId) startSession(identity);
    else if (useSessionStore.getState().identity) useSessionStore.setState({ identity });
  });
  return () => {
    isStopped = true;
    stopWatchingIdentity();
    endSession();
    useSessionStore.setState(useSessionStore.getInitialState());
  };
}
