import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import type { PushMessage } from '@floorcall/domain/notifications/types';
import { SECOND_MS } from '@floorcall/domain/time/types';

/** Shorter than the timeout of a phone's HTTP client. */
const POLL_DURATION_MS = 25 * SECOND_MS;

/**
 * Stands in for the operator's relay and the platform's push service. The functions POST a message
 * to it, and a fake PushGateway long-polls `GET /<token>`. Returns the function that stops it.
 */
export async function startPushRelay(host: string, port: number): Promise<() => Promise<void>> {
  const queuesByToken = new Map<string, PushMessage[]>();
  const pollsByToken = new Map<string, ServerResponse>();

  function answerPoll(token: string): void {
    const response = pollsByToken.get(token);
    if (!response) return;
    response.end(JSON.stringify(queuesByToken.get(token) ?? []));
    pollsByToken.delete(token);
    queuesByToken.delete(token);
  }

  function holdPoll(token: string, response: ServerResponse): void {
    answerPoll(token);
    pollsByToken.set(token, response);
    const timer = setTimeout(() => answerPoll(token), POLL_DURATION_MS);
    response.on('close', () => {
      clearTimeout(timer);
      if (pollsByToken.get(token) === response) pollsByToken.delete(token);
    });
    if (queuesByToken.has(token)) answerPoll(token);
  }

  async function enqueueMessage(request: IncomingMessage): Promise<void> {
    const { token, ...message } = (await json(request)) as PushMessage & { token: string };
    queuesByToken.set(token, [...(queuesByToken.get(token) ?? []), message]);
    answerPoll(token);
  }

  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Cache-Control', 'no-store');
    if (request.method === 'GET') return holdPoll(String(request.url).slice(1), response);
    enqueueMessage(request).then(
      () => response.writeHead(204).end(),
      () => response.writeHead(400).end(),
    );
  });
  // Unreferenced, so that it never outlives emulators that failed to start.
  await once(server.listen(port, host).unref(), 'listening');

  return () =>
    new Promise((resolve) => {
      server.close(() => resolve());
      server.closeAllConnections();
    });
}
