import type { Api } from '@floorcall/domain/api';
import type { Identity } from '@floorcall/domain/users/types';

import type { Usage } from '../../../functions/src/database/DocumentReader';
import type { LocalAccount, LocalBackend } from '../../backend/LocalBackend';
import { createUniqueAccount, type LargeRoom } from '../largeRoom';

export interface OperationRecord extends Usage {
  kind: 'command' | 'query';
  name: string;
  input: object;
  caller: Identity;
  durationMs: number;
}

/** What the steps share. Calls through its accounts are recorded. */
export interface Scenario {
  backend: LocalBackend;
  room: LargeRoom;
  venueId: string;
  organizationId: string;
  owner: LocalAccount;
  recordAccount(account: LocalAccount): LocalAccount;
  createAccount(): Promise<LocalAccount>;
  createGuest(): Promise<string>;
}

/** A game that no table of a LargeRoom runs. */
export const SCENARIO_GAME = { game: 'stud', stakesLabel: '4/8' } as const;

/** Keeps the first successful call of each operation in `recordsByName`. */
export function createScenario(
  backend: LocalBackend,
  room: LargeRoom,
  recordsByName: Map<string, OperationRecord>,
): Scenario {
  function recordAccount(account: LocalAccount): LocalAccount {
    async function recordCall<Result>(
      kind: OperationRecord['kind'],
      name: string,
      input: object,
      sendRequest: () => Promise<Result>,
    ): Promise<Result> {
      const startedAt = performance.now();
      const result = await sendRequest();
      const durationMs = performance.now() - startedAt;
      if (!recordsByName.has(name))
        recordsByName.set(name, {
          kind,
          name,
          input,
          caller: account.identity,
          durationMs,
          ...backend.lastUsage,
        });
      return result;
    }

    const api: Api = {
      executeCommand: (name, input) =>
        recordCall('command', name, input, () => account.executeCommand(name, input)),
      executeQuery: (name, input) =>
        recordCall('query', name, input, () => account.executeQuery(name, input)),
    };
    return { ...account, ...api };
  }

  const { venueId, organizationId } = room;
  const owner = recordAccount(room.owner);
  return {
    backend,
    room,
    venueId,
    organizationId,
    owner,
    recordAccount,
    createAccount: async () => recordAccount(await createUniqueAccount(backend, 'Robin Vale')),
    async createGuest() {
      return (
        await owner.executeCommand('createGuest', { venueId, firstName: 'Ana', lastName: 'Ruiz' })
      ).guestId;
    },
  };
}
