import { render } from '@testing-library/react-native';

import { App } from '../../../src/App';
import { FaultProxy } from '../../support/FaultProxy';
import { createClient, createServices } from '../../support/phone';

const openProxies: FaultProxy[] = [];

afterEach(() => Promise.all(openProxies.splice(0).map((proxy) => proxy.close())));

/** Launches the app behind a proxy that is closed after the test, and returns the proxy. */
export async function launchThroughProxy(account: { email: string }, { isReachable = true } = {}) {
  const proxy = await FaultProxy.start();
  openProxies.push(proxy);
  const client = createClient(proxy.address);
  await client.signIn(account.email);
  proxy.setReachable(isReachable);
  render(<App services={createServices(client)} />);
  return proxy;
}
