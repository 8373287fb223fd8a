import { randomUUID } from 'node:crypto';

import { cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { phonePushGateway } from '../../../src/services/phone/phonePushGateway';
import { saveDeviceToken } from '../../../src/stores/pushRegistration';
import { useSessionStore } from '../../../src/stores/sessionStore';
import { signOutUser } from '../../../src/stores/signOut';
import { launchApp, pressControl, remoteAccounts, setNetworkConnected } from '../../support/phone';
import { createAccount, createRoom } from '../../support/room';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const system = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
type RemoteAccount = Awaited<ReturnType<typeof remoteAccounts.createAccount>>;

/** A phone that has never prompted, whose user gives `status` as the answer. Returns its token. */
function setUpPhone(status: 'granted' | 'denied') {
  const pushToken = `${randomUUID()}:APA91b`;
  const answer = { status, granted: status === 'granted', canAskAgain: true };
  system.getPermissionsAsync.mockResolvedValue({
    status: 'undetermined',
    granted: false,
    canAskAgain: true,
  });
  system.requestPermissionsAsync.mockReset().mockImplementation(async () => {
    system.getPermissionsAsync.mockResolvedValue(answer);
    return answer;
  });
  system.getDevicePushTokenAsync.mockResolvedValue({ data: pushToken });
  return pushToken;
}

function launchPhone(account: { email: string }) {
  return launchApp(account, { pushGateway: phonePushGateway });
}

function createRequestNotification(venueId: string) {
  return {
    request: {
      content: { title: 'Call floor', body: 'T4', data: { venueId, screen: 'Requests' } },
    },
  };
}

function fetchDevices({ database, userId }: RemoteAccount) {
  return database.fetch({ collection: 'devices', parentPath: `users/${userId}` });
}

async function waitForTokens(account: RemoteAccount, expectedTokens: string[]) {
  await waitFor(async () => {
    const devices = await fetchDevices(account);
    expect(devices.map((device) => device.pushToken)).toEqual(expectedTokens);
  });
}

describe('push on a phone', () => {
  it('saves the token at sign-in and removes it at sign-out', async () => {
    const pushToken = setUpPhone('granted');
    const supervisor = await (await createRoom(remoteAccounts)).addStaff('supervisor');
    const { services } = await launchPhone(supervisor);
    await waitForTokens(supervisor, [pushToken]);

    await signOutUser(services);

    await waitForTokens(supervisor, []);
  });

  it('saves the platform with the token', async () => {
    const pushToken = setUpPhone('granted');
    const account = await createAccount(remoteAccounts);

    await launchPhone(account);

    await waitForTokens(account, [pushToken]);
    expect(await fetchDevices(account)).toMatchObject([{ platform: Platform.OS }]);
  });

  it('moves the token to the next user after an offline sign-out', async () => {
    const pushToken = setUpPhone('granted');
    const room = await createRoom(remoteAccounts);
    const supervisor = await room.addStaff('supervisor');
    const { client, services } = await launchPhone(supervisor);
    await waitForTokens(supervisor, [pushToken]);
    setNetworkConnected(false);
    await signOutUser(services);
    await waitForTokens(supervisor, [pushToken]);

    await client.signIn(room.owner.email);

    await waitForTokens(room.owner, [pushToken]);
    await waitForTokens(supervisor, []);
  });

  it('invalidates the token when the network returns after an offline sign-out', async () => {
    const pushToken = setUpPhone('granted');
    const supervisor = await (await createRoom(remoteAccounts)).addStaff('supervisor');
    const { services } = await launchPhone(supervisor);
    await waitForTokens(supervisor, [pushToken]);
    setNetworkConnected(false);
    await signOutUser(services);
    await screen.findByLabelText('Email');
    system.unregisterForNotificationsAsync.mockClear();

    setNetworkConnected(true);

    expect(system.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  it('keeps the saved token when the phone fails to give one', async () => {
    const pushToken = setUpPhone('granted');
    const supervisor = await (await createRoom(remoteAccounts)).addStaff('supervisor');
    const { services } = await launchPhone(supervisor);
    await waitForTokens(supervisor, [pushToken]);
    system.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

    await saveDeviceToken(services, supervisor.userId);

    await waitForTokens(supervisor, [pushToken]);
  });

  it('does not prompt again after a refusal', async () => {
    setUpPhone('denied');
    const supervisor = await (await createRoom(remoteAccounts)).addStaff('supervisor');
    await launchPhone(supervisor);
    await screen.findByText('No games running');
    cleanup();

    await launchPhone(supervisor);

    await screen.findByText('No games running');
    expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('opens the venue and screen of the notification that launched the app', async () => {
    setUpPhone('granted');
    const room = await createRoom(remoteAccounts);
    const notification = createRequestNotification(await room.createVenue({ name: 'Riverside' }));
    system.getLastNotificationResponse.mockReturnValueOnce({ notification });

    await launchPhone(room.owner);

    expect(await screen.findByText('No open requests')).toBeOnTheScreen();
    expect(screen.getByLabelText('Riverside, switch venue')).toBeOnTheScreen();
  });

  it('offers a request from another venue in a toast that opens it', async () => {
    setUpPhone('granted');
    const room = await createRoom(remoteAccounts);
    const otherVenueId = await room.createVenue({ name: 'Riverside' });
    await launchPhone(
      await room.addStaff('supervisor', { venueIds: [room.venueId, otherVenueId] }),
    );
    await screen.findByText('No games running');

    const [handleNotification] = system.addNotificationReceivedListener.mock.lastCall;
    handleNotification(createRequestNotification(otherVenueId));
    await pressControl('View');

    expect(await screen.findByText('No open requests')).toBeOnTheScreen();
    expect(screen.getByLabelText('Riverside, switch venue')).toBeOnTheScreen();
  });

  it('asks before a notification from another venue closes a changed editor', async () => {
    setUpPhone('granted');
    const room = await createRoom(remoteAccounts);
    const notification = createRequestNotification(await room.createVenue({ name: 'Riverside' }));
    await launchPhone(room.owner);
    await pressControl(/^North Room/);
    await pressControl('Settings');
    await pressControl(/House settings/);
    await pressControl('Increase Minimum age');
    await screen.findByText('19');

    const [handleResponse] = system.addNotificationResponseReceivedListener.mock.lastCall;
    handleResponse({ notification });
    await pressControl('Discard');

    expect(await screen.findByText('No open requests')).toBeOnTheScreen();
    expect(screen.getByLabelText('Riverside, switch venue')).toBeOnTheScreen();
  });

  it('stops listening for notifications on the lobby board', async () => {
    setUpPhone('granted');
    await launchPhone(await (await createRoom(remoteAccounts)).addStaff('supervisor'));
    await screen.findByText('No games running');
    const subscription = system.addNotificationReceivedListener.mock.results.at(-1)?.value;

    useSessionStore.setState({ isDisplayMode: true });

    await waitFor(() => expect(subscription.remove).toHaveBeenCalled());
  });

  it('mutes one venue from the notification settings', async () => {
    setUpPhone('granted');
    const room = await createRoom(remoteAccounts);
    const supervisor = await room.addStaff('supervisor');
    await launchPhone(supervisor);
    await screen.findByText('No games running');
    await pressControl('Settings');
    await pressControl(/^Notifications/);

    fireEvent(await screen.findByLabelText('Alerts from North Room'), 'valueChange', false);

    await waitFor(async () =>
      expect(
        await supervisor.database.fetch({ collection: 'users', documentId: supervisor.userId }),
      ).toMatchObject([{ mutedVenueIds: [room.venueId] }]),
    );
  });
});
