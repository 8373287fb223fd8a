import { SECOND_MS } from '@floorcall/domain/time/types';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { getBackoffDelay } from '../../services/backoff';
import type { BackendServices } from '../../services/services';
import { getServerTime, synchronizeClock } from '../clockStore';
import { useConnectionStore } from '../connectionStore';

import { getMembershipsQuery } from './accessQueries';

// On iOS, NetInfo would otherwise poll a Google URL for a result that the app does not use.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** How long a connection attempt may last before the app calls itself offline. */
const GRACE_PERIOD_MS = 6 * SECOND_MS;

/**
 * The app is online while the phone has a network and the user's memberships come from the
 * server. Otherwise it reconnects with backoff. Returns the function that stops.
 */
export function startConnectionSync(
  { api, database, listeners }: BackendServices,
  userId: string,
): () => void {
  const membershipsQuery = getMembershipsQuery(userId);
  let hasNetwork = true;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let graceTimer: ReturnType<typeof setTimeout> | undefined;

  function clearTimers(): void {
    clearTimeout(graceTimer);
    clearTimeout(reconnectTimer);
    reconnectTimer = undefined;
  }

  function scheduleReconnect(attemptIndex: number): void {
    reconnectTimer = setTimeout(() => {
      if (hasNetwork) void database.restartNetwork();
      scheduleReconnect(attemptIndex + 1);
    }, getBackoffDelay(attemptIndex));
  }

  function enterDisconnected(status: 'connecting' | 'offline'): void {
    const previous = useConnectionStore.getState();
    const wasOnline = previous.status === 'online';
    useConnectionStore.setState({
      status,
      disconnectedAt: wasOnline ? getServerTime() : previous.disconnectedAt,
    });
    if (status === 'connecting')
      graceTimer = setTimeout(() => enterDisconnected('offline'), GRACE_PERIOD_MS);
    // The first connection gets the whole grace period before it is interrupted.
    if (reconnectTimer === undefined && (wasOnline || status === 'offline')) scheduleReconnect(0);
  }

  function enterOnline(): void {
    clearTimers();
    useConnectionStore.setState({ status: 'online', disconnectedAt: null });
    // After a failure the last offset stands until the next connection.
    synchronizeClock(api).catch(() => undefined);
  }

  function handleMemberships(): void {
    const { status } = useConnectionStore.getState();
    const isLive = listeners.getResult(membershipsQuery).status === 'live';
    if (isLive && hasNetwork && status !== 'online') enterOnline();
    if (!isLive && status === 'online') enterDisconnected('connecting');
  }

  enterDisconnected('connecting');
  const stopMemberships = listeners.subscribe(membershipsQuery, handleMemberships);
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (hasNetwork === (isConnected !== false)) return;
    hasNetwork = !hasNetwork;
    clearTimers();
    enterDisconnected('offline');
    // A new connection makes the listeners prove that they are current before writes resume.
    if (hasNetwork) void database.restartNetwork();
  });
  let isInBackground = false;
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    // Listeners can stall while the app is suspended.
    if (state === 'active' && isInBackground) void database.restartNetwork();
    if (state !== 'inactive') isInBackground = state === 'background';
  });

  return () => {
    clearTimers();
    stopMemberships();
    stopNetInfo();
    appStateSubscription.remove();
    useConnectionStore.setState(useConnectionStore.getInitialState());
  };
}
