import { connect, createServer, type Socket } from 'node:net';
import { listenOnLoopback } from '../../dev/loopback';
import { TEST_DATABASE_URL } from './test-database';

/** A loopback TCP proxy that simulates an outage without stopping MySQL. */
export class MysqlProxy {
  private state: 'forwarding' | 'refusing' | 'stalled' = 'forwarding';
  private readonly sockets: Socket[] = [];

  private readonly server = createServer((clientSocket) => {
    this.trackSocket(clientSocket);
    if (this.state === 'refusing') clientSocket.destroy();
    if (this.state !== 'forwarding') return;

    const { hostname, port } = new URL(TEST_DATABASE_URL);
    const mysqlSocket = connect(Number(port || 3306), hostname);
    this.trackSocket(mysqlSocket);
    clientSocket.pipe(mysqlSocket).pipe(clientSocket);
  });

  /** Returns the DATABASE_URL that connects through the proxy. */
  async start() {
    const url = new URL(TEST_DATABASE_URL);
    url.host = `127.0.0.1:${await listenOnLoopback(this.server)}`;
    return url.href;
  }

  /** Closes every connection, as a stopped MySQL does. */
  refuseConnections() {
    this.state = 'refusing';
    this.sockets.forEach((socket) => socket.destroy());
  }

  /** Leaves connections open but permanently silent, as a network partition does. */
  stallConnections() {
    this.state = 'stalled';
    this.sockets.forEach((socket) => socket.unpipe());
  }

  forwardConnections() {
    this.state = 'forwarding';
  }

  stop() {
    this.refuseConnections();
    this.server.close();
  }

  private trackSocket(socket: Socket) {
    this.sockets.push(socket.on('error', () => socket.destroy()));
  }
}
