import type { PushGateway } from '../../src/services/pushGateway';
import type { EmulatorAddress } from '../emulatorConfig';

export function createFakePushGateway(_address: EmulatorAddress): PushGateway {
  return {
    register: () => Promise.resolve(null),
    getPermission: () => Promise.resolve('undetermined'),
    onMessage: () => () => undefined,
  };
}
