import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';

import { getLocalAddress, type EmulatorAddress } from '../../dev/emulatorConfig';

const BAD_GATEWAY_RESPONSE = 'HTTP/1.1 502 Bad Gateway\r\nContent-Length: 0\r\n\r\n';

/** Stands between one client and the Firestore and Functions emulators, on loopback, and fails on request. */
export class FaultProxy {
  readonly address: EmulatorAddress = getLocalAddress();

  private readonly servers: Server[] = [];
  private readonly sockets = new Set<Socket>();
  private isReachable = true;
  private isBadGateway = false;
  private isDroppingFunctionReply = false;

  static async start() {
    const proxy = new FaultProxy();
    await proxy.forwardPort('firestore');
    await proxy.forwardPort('functions');
    return proxy;
  }

  /** While unreachable, open connections are cut and new ones are refused. */
  setReachable(isReachable: boolean) {
    this.isReachable = isReachable;
    if (!isReachable) this.sockets.forEach((socket) => socket.destroy());
  }

  /** Cuts open connections and answers new ones with an HTTP error, as a gateway without its backend does. */
  failWithBadGateway() {
    this.isBadGateway = true;
    this.sockets.forEach((socket) => socket.destroy());
  }

  /** The next call reaches the function, and its connection is cut when the reply starts. */
  dropNextFunctionReply() {
    this.isDroppingFunctionReply = true;
  }

  async close() {
    this.setReachable(false);
    await Promise.all(this.servers.map((server) => once(server.close(), 'close')));
  }

  private async forwardPort(name: 'firestore' | 'functions') {
    const { host, ports } = getLocalAddress();
    const server = createServer((client) => {
      if (!this.isReachable) return client.destroy();
      if (this.isBadGateway) return client.resume().end(BAD_GATEWAY_RESPONSE);
      const upstream = connect(ports[name], host);
      for (const [socket, peer] of [
        [client, upstream],
        [upstream, client],
      ]) {
        this.sockets.add(socket);
        socket.on('error', () => peer.destroy());
        socket.on('close', () => peer.end());
      }
      client.pipe(upstream);
      upstream.on('data', (chunk) => {
        if (name !== 'functions' || !this.isDroppingFunctionReply) return client.write(chunk);
        this.isDroppingFunctionReply = false;
        client.destroy();
      });
    });
    this.servers.push(server);
    await once(server.listen(0, host), 'listening');
    this.address.ports[name] = (server.address() as AddressInfo).port;
  }
}
