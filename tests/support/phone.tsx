import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import type { AccountFields } from '../../dev/backend/account';
import { RemoteClient } from '../../dev/backend/RemoteClient';
import { getLocalAddress } from '../../dev/emulatorConfig';
import { createFakePushGateway } from '../../dev/fakes/fakePushGateway';
import { fakeSocialSignIn } from '../../dev/fakes/fakeSocialSignIn';
import { releaseListeners } from '../../dev/releaseListeners';
import { App } from '../../src/App';
import { hideToast } from '../../src/components/toast';
import { PhoneDateTimePicker } from '../../src/services/phone/PhoneDateTimePicker';
import type { Services } from '../../src/services/services';

const openClients: RemoteClient[] = [];

afterEach(async () => {
  if (openClients.length > 0 && screen.isDetached !== true) hideToast();
  cleanup();
  const clients = openClients.splice(0);
  await Promise.all(clients.map((client) => releaseListeners(client.services)));
  await Promise.all(clients.map((client) => client.close()));
  await AsyncStorage.clear();
});

/** A connection that is closed after the test. */
export function createClient(...args: ConstructorParameters<typeof RemoteClient>) {
  const client = new RemoteClient(...args);
  openClients.push(client);
  return client;
}

/** The account factory for `createRoom` in screen tests. Each account is another device. */
export const remoteAccounts = {
  async createAccount(fields: AccountFields) {
    const client = createClient();
    return { ...(await client.createAccount(fields)), database: client.services.database };
  },
};

export function createServices(client: RemoteClient, overrides: Partial<Services> = {}): Services {
  return {
    ...client.services,
    pushGateway: createFakePushGateway(getLocalAddress()),
    socialSignIn: fakeSocialSignIn,
    files: {
      pickFile: jest.fn(),
      shareFile: jest.fn(),
      shareText: jest.fn(),
      composeMail: jest.fn(),
    },
    DateTimePicker: PhoneDateTimePicker,
    ...overrides,
  };
}

/** Renders the whole app, signed in as `account`, or on Sign-in for null. */
export async function launchApp(
  account: { email: string } | null,
  overrides: Partial<Services> = {},
) {
  const client = createClient();
  if (account) await client.signIn(account.email);
  const services = createServices(client, overrides);
  render(<App services={services} />);
  return { client, services };
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** Waits until the control exists and is enabled, then taps it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await waitFor(() => expect(screen.getByRole(role, { name })).toBeEnabled());
  fireEvent.press(screen.getByRole(role, { name }));
}

export async function openTab(name: string) {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}(, \\d+ new)?$`)));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Tells the app that the phone has lost or regained its network. */
export function setNetworkConnected(isConnected: boolean) {
  const [notifyApp] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  notifyApp({ isConnected });
}
