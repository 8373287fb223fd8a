import { runScript } from '../../scripts/processes';
import { getLocalAddress } from '../emulatorConfig';

import { startEmulators } from './emulators';

runScript(async () => {
  await startEmulators();
  const { auth, firestore, functions } = getLocalAddress().ports;
  console.log(
    `Emulators ready: Auth ${auth}, Firestore ${firestore}, Functions ${functions}. Ctrl-C stops them.`,
  );
});
