import { createFunctions } from '../../functions/src/createFunctions';
import { createRelayPushSender } from '../../functions/src/notifications/relayPushSender';
import { getLocalAddress } from '../emulatorConfig';

import { createDevDependencies } from './devDependencies';

const { host, ports } = getLocalAddress();

// The emulator never fires a schedule, so `npm run dev` runs the jobs itself.
export const { executeCommand, executeQuery } = createFunctions({
  ...createDevDependencies(),
  pushSender: createRelayPushSender({
    getUrl: () => `http://${host}:${ports.pushRelay}`,
    getSecret: () => 'floorcall-dev',
    logInfo: console.info,
  }),
});
