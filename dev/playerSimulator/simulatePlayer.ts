import { parseArgs } from 'node:util';

import { DomainError, hasErrorCode } from '@floorcall/domain/errors/DomainError';
import { getErrorMessage } from '@floorcall/domain/errors/errorMessages';

import { RemoteClient } from '../backend/RemoteClient';

import { PLAYER_COMMANDS } from './playerCommands';
import { signInPlayer } from './signInPlayer';

const DEFAULT_PLAYER_NAME = 'Robin Vale';

function formatUsage(): string {
  return [
    'Usage: npm run simulate:player -- <command> [--name "Player Name"]',
    '',
    ...Object.entries(PLAYER_COMMANDS).map(
      ([name, { parameters, description }]) =>
        `  ${[name, ...parameters].join(' ').padEnd(34)}${description}`,
    ),
    '',
    '<venue> is a venue id, or the name of a listed venue. Start `npm run dev` first.',
  ].join('\n');
}

async function runSimulator(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { name: { type: 'string', default: DEFAULT_PLAYER_NAME } },
  });
  const [commandName, ...commandArguments] = positionals;
  const command = Object.entries(PLAYER_COMMANDS).find(([name]) => name === commandName)?.[1];
  if (command?.parameters.length !== commandArguments.length) {
    console.log(formatUsage());
    process.exitCode = commandName === undefined ? 0 : 1;
    return;
  }

  const client = new RemoteClient();
  try {
    const lines = await command.run(await signInPlayer(client, values.name), ...commandArguments);
    console.log(lines.length > 0 ? lines.join('\n') : 'Nothing to show.');
  } finally {
    await client.close();
  }
}

runSimulator().catch((error: unknown) => {
  if (hasErrorCode(error, 'signInUnreachable')) {
    console.error('The emulators are not running. Start `npm run dev` first.');
  } else {
    console.error(error instanceof DomainError ? getErrorMessage(error) : String(error));
  }
  process.exitCode = 1;
});
