import { SECOND_MS } from '@floorcall/domain/time/types';
import NetInfo from '@react-native-community/netinfo';
import * as yup from 'yup';
import { create } from 'zustand';

import type { PushGateway, PushPermission } from '../services/pushGateway';
import type { Services } from '../services/services';
import { applyTimeout } from '../services/timeout';

import { getServerTime } from './clockStore';
import { useConnectionStore } from './connectionStore';
import { useSessionStore } from './sessionStore';
import { readStoredJson, writeStoredJson } from './sync/userStorage';

// Neither is a snapshot key: both describe the phone, and outlive a sign-out.
const HAS_PROMPTED_KEY = 'floorcall/push/hasPrompted';
const REGISTRATION_KEY = 'floorcall/push/registration';

const REMOVAL_TIMEOUT_MS = 2 * SECOND_MS;

const registrationSchema = yup
  .object({ userId: yup.string().required(), pushToken: yup.string().required() })
  .required();

/** The token that this phone last saved, and the user it was saved for. */
type Registration = yup.InferType<typeof registrationSchema>;

/** The system's notification permission, or null until it has been read. */
export const usePushPermissionStore = create<{ permission: PushPermission | null }>(() => ({
  permission: null,
}));

function loadRegistration(): Promise<Registration | null> {
  return readStoredJson<Registration>(REGISTRATION_KEY, registrationSchema);
}

function getDeviceId(pushToken: string): string {
  return encodeURIComponent(pushToken);
}

export async function refreshPushPermission(pushGateway: PushGateway): Promise<void> {
  usePushPermissionStore.setState({ permission: await pushGateway.getPermission() });
}

export async function requestPushPermission(pushGateway: PushGateway): Promise<void> {
  await pushGateway.register();
  await refreshPushPermission(pushGateway);
}

/** Prompts once per installation, since Android would otherwise prompt again after a refusal. */
export async function requestPushPermissionOnce(pushGateway: PushGateway): Promise<void> {
  if (await readStoredJson<boolean>(HAS_PROMPTED_KEY, yup.boolean().required())) return;
  await writeStoredJson([[HAS_PROMPTED_KEY, true]]);
  await requestPushPermission(pushGateway);
}

/** Makes `userId` the only account that this phone receives notifications for. */
export async function saveDeviceToken(services: Services, userId: string): Promise<void> {
  // Without the permission `register` would prompt, and the store's value may be outdated.
  if ((await services.pushGateway.getPermission()) !== 'granted') return;
  const pushToken = await services.pushGateway.register();
  const previous = await loadRegistration();
  // A null token may be a passing failure, which must not cost this user the token that works.
  const isTokenReplaced = pushToken !== null && pushToken !== previous?.pushToken;
  if (previous && (previous.userId !== userId || isTokenReplaced)) {
    await services.api.executeCommand('releasePushToken', { pushToken: previous.pushToken });
  }
  if (!pushToken || useSessionStore.getState().identity?.userId !== userId) return;
  await writeStoredJson([[REGISTRATION_KEY, { userId, pushToken }]]);
  await services.userDocuments.saveDevice(userId, {
    id: getDeviceId(pushToken),
    pushToken,
    platform: services.pushGateway.platform,
    updatedAt: getServerTime(),
  });
}

/**
 * Run this while nobody is signed in. Android needs a network to invalidate its token, so after an
 * offline sign-out it tries again at launch and at each change of network. Returns the function that stops.
 */
export function startUnregisteringDevice(pushGateway: PushGateway): () => void {
  return NetInfo.addEventListener(() => void pushGateway.unregister());
}

/** Never rejects. A token that it could not delete is released by the next `saveDeviceToken`. */
export async function removeDeviceToken(services: Services, userId: string): Promise<void> {
  void services.pushGateway.unregister();
  const registration = await loadRegistration();
  if (registration?.userId !== userId || useConnectionStore.getState().status !== 'online') return;
  const removal = services.userDocuments.deleteDevice(userId, getDeviceId(registration.pushToken));
  await applyTimeout(removal, 'timeout', REMOVAL_TIMEOUT_MS).catch(() => undefined);
}
