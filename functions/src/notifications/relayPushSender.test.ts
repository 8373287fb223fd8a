import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { createRelayPushSender } from './relayPushSender';

const openServers: Server[] = [];

afterEach(() => {
  for (const server of openServers.splice(0)) server.close().closeAllConnections();
});

async function createSenderWithRelay(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  openServers.push(server);
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/push`;
  return createRelayPushSender({
    getUrl: () => url,
    getSecret: () => 'secret-1',
    logInfo: jest.fn(),
  });
}

describe('the relay PushSender', () => {
  it('posts the message as JSON with the bearer secret', async () => {
    const requests: object[] = [];
    const sender = await createSenderWithRelay(async (request, response) => {
      const { method, url, headers } = request;
      requests.push({
        method,
        url,
        authorization: headers.authorization,
        body: await json(request),
      });
      response.end('accepted');
    });
    const data = { venueId: 'venue-1', screen: 'Requests' } as const;

    await sender.send('token-1', 'Call floor', 'T4 · 王芳', data, 'ios');

    expect(requests).toEqual([
      {
        method: 'POST',
        url: '/push',
        authorization: 'Bearer secret-1',
        body: { token: 'token-1', platform: 'ios', title: 'Call floor', body: 'T4 · 王芳', data },
      },
    ]);
  });

  it.each([401, 429, 500])('rejects when the relay answers %i', async (status) => {
    const sender = await createSenderWithRelay((_request, response) =>
      response.writeHead(status).end(),
    );

    await expect(sender.send('token-1', 'Title', 'Body')).rejects.toThrow(`status ${status}`);
  });

  it('rejects when the relay drops the connection', async () => {
    const sender = await createSenderWithRelay((request) => request.socket.destroy());

    await expect(sender.send('token-1', 'Title', 'Body')).rejects.toMatchObject({
      message: 'fetch failed',
    });
  });

  it('times out when the relay never answers', async () => {
    const sender = await createSenderWithRelay(() => undefined);

    await expect(sender.send('token-1', 'Title', 'Body')).rejects.toMatchObject({
      name: 'TimeoutError',
    });
  });

  it('logs that push is off when no URL is configured', async () => {
    const logInfo = jest.fn();
    const sender = createRelayPushSender({ getUrl: () => '', getSecret: () => '', logInfo });

    await sender.send('token-1', 'Title', 'Body');

    expect(logInfo).toHaveBeenCalledWith(expect.stringContaining('push is off'));
  });
});
