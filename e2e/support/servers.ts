import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo, Server} from 'node:net';
import {createInterface} from 'node:readline';
import sirv from 'sirv';

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

export async function listenOnFreePort(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Starts the development API on a temporary database. */
export async function startApiServer(): Promise<RunningServer> {
  const child = spawn(
    'poetry',
    ['-C', 'server', 'run', 'python', '-m', 'dev.temporary_server'],
    {stdio: ['pipe', 'pipe', 'inherit']},
  );
  const exit = once(child, 'exit');
  const [url] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    exit,
  ]);
  if (child.exitCode !== null) {
    throw new Error(
      `dev.temporary_server ended with exitCode=${child.exitCode}`,
    );
  }
  return {
    url,
    async stop() {
      child.stdin.end();
      await exit;
    },
  };
}

/** Serves the output of `npm run build:preview`. */
export async function startPreviewServer(): Promise<RunningServer> {
  const server = createServer(sirv('build/preview', {etag: true}));
  return {
    url: await listenOnFreePort(server),
    async stop() {
      server.close().closeAllConnections();
    },
  };
}
