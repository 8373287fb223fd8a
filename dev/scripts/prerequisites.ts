import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

export function assertProgramsInstalled(): void {
  // macOS has a `java` that only says that Java is missing, so finding it on PATH is not enough.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is not installed. The Firestore emulator needs it: see the README.');
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error(
      'The Firebase CLI is not installed. Run: npm install --global firebase-tools@14',
    );
  }
}

export async function assertPortsFree(portsByName: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    const server = createServer().listen(port, '127.0.0.1');
    await once(server, 'listening').catch(() => {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop what uses it, or set PORT_OFFSET=10000.`,
      );
    });
    await once(server.close(), 'close');
  }
}
