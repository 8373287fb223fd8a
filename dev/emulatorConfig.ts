export const PROJECT_ID = 'demo-floorcall';

/** Lists the emulator projects that function tests created, for the index check. */
export const TEST_PROJECTS_PATH = 'test-projects.log';

const DEFAULT_PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  pushRelay: 9600,
};

export type Ports = typeof DEFAULT_PORTS;

export interface EmulatorAddress {
  host: string;
  ports: Ports;
}

export function getPorts(portOffset: number): Ports {
  return Object.fromEntries(
    Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + portOffset]),
  ) as Ports;
}

/** For the app: the emulators are on the host that serves it, with the same port offset. */
export function getAddressFromAppHost(appHost: string): EmulatorAddress {
  const { hostname, port } = new URL(`http://${appHost}`);
  return {
    host: hostname === 'localhost' ? '127.0.0.1' : hostname,
    ports: getPorts(Number(port) - DEFAULT_PORTS.app),
  };
}

/** For Node. `PORT_OFFSET` moves every port, so that a second set of emulators can run. */
export function getLocalAddress(): EmulatorAddress {
  return { host: '127.0.0.1', ports: getPorts(Number(process.env.PORT_OFFSET ?? 0)) };
}
