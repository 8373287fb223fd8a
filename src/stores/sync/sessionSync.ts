import type { Identity } from '@floorcall/domain/users/types';
import type { QueryClient } from '@tanstack/react-query';

import type { Services } from '../../services/services';
import { useClockStore } from '../clockStore';
import { selectFloorVenueId, setAccess, useSessionStore } from '../sessionStore';

import { startAccessSync } from './accessSync';
import { startConnectionSync } from './connectionSync';
import { startFloorSync } from './floorSync';
import { loadLastVenueId, loadSessionSnapshot, startSavingSession } from './sessionSnapshot';
import { deleteSnapshots } from './userStorage';

/** Runs the venue subscription of whichever venue is open, for roles that may read the floor. */
function startCurrentFloorSync(services: Services, userId: string): () => void {
  let venueId: string | null = null;
  let stopFloorSync: (() => void) | null = null;

  function followCurrentVenue(): void {
    const nextVenueId = selectFloorVenueId(useSessionStore.getState());
    if (nextVenueId === venueId) return;
    venueId = nextVenueId;
    stopFloorSync?.();
    stopFloorSync = venueId ? startFloorSync(services.listeners, userId, venueId) : null;
  }

  followCurrentVenue();
  const stopWatchingSession = useSessionStore.subscribe(followCurrentVenue);
  return () => {
    stopWatchingSession();
    stopFloorSync?.();
  };
}

/** Restores the saved session, then follows the server. Returns the function that stops. */
function startUserSession(services: Services, identity: Identity): () => void {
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
        startCurrentFloorSync(services, userId),
      ];
    },
  );

  return () => {
    isStopped = true;
    for (const stopSync of stopFunctions) stopSync();
    services.listeners.closeAll();
  };
}

/** Drives every store from the sign-in state. Returns the function that stops. */
export function startSessionSync(services: Services, queryClient: QueryClient): () => void {
  let stopUserSession: (() => void) | null = null;

  function endUserSession(): void {
    // Cleared first, so that stopping the floor saves nothing for a user who has left.
    useSessionStore.setState({
      identity: null,
      access: null,
      currentVenueId: null,
      isDisplayMode: false,
    });
    stopUserSession?.();
    stopUserSession = null;
    queryClient.clear();
  }

  const stopWatchingIdentity = services.auth.onIdentityChanged((identity) => {
    endUserSession();
    if (identity) {
      stopUserSession = startUserSession(services, identity);
    } else {
      useSessionStore.setState({ isRestored: true });
      void deleteSnapshots();
    }
  });
  return () => {
    stopWatchingIdentity();
    endUserSession();
    useSessionStore.setState(useSessionStore.getInitialState());
  };
}
