import {connect, createServer, type Socket} from 'node:net';
import {pipeline} from 'node:stream';
import {listenOnFreePort} from './servers';

/** One device's connection to the API. Unlike the browser's offline mode, it lets the page reload. */
export class NetworkProxy {
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({noDelay: true}, socket =>
    this.forwardSocket(socket),
  );
  private isOnline = true;

  constructor(private readonly apiUrl: string) {}

  /** Returns the proxy's URL. */
  start(): Promise<string> {
    return listenOnFreePort(this.server);
  }

  stop(): void {
    this.setOnline(false);
    this.server.close();
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (!isOnline) {
      this.sockets.forEach(socket => socket.destroy());
    }
  }

  private forwardSocket(socket: Socket): void {
    if (!this.isOnline) {
      socket.destroy();
      return;
    }
    const {hostname, port} = new URL(this.apiUrl);
    const upstream = connect({
      host: hostname,
      port: Number(port),
      noDelay: true,
    });
    this.sockets.add(socket);
    pipeline(socket, upstream, socket, () => this.sockets.delete(socket));
  }
}
