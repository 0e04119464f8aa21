import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { Client } from 'pg';

/** `reset` closes every connection; `stall` keeps connections open and discards their data. */
type ProxyMode = 'forward' | 'reset' | 'stall';

export interface DatabaseProxy {
  readonly url: string;
  setMode(mode: ProxyMode): void;
  stop(): Promise<void>;
}

/** Starts a loopback TCP proxy to the PostgreSQL server at `databaseUrl`, to simulate outages. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let currentMode: ProxyMode = 'forward';

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on('data', (chunk) => {
      if (currentMode === 'forward') destination.write(chunk);
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
  }

  const server = createServer((clientSocket) => {
    if (currentMode === 'reset') {
      clientSocket.destroy();
      return;
    }
    const databaseSocket = connect(target);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setMode(mode: ProxyMode): void {
    currentMode = mode;
    if (mode === 'reset') sockets.forEach((socket) => socket.destroy());
  }

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  // These parameters would take precedence over the host above.
  url.searchParams.delete('host');
  url.searchParams.delete('port');
  return {
    url: url.href,
    setMode,
    async stop() {
      setMode('reset');
      await once(server.close(), 'close');
    },
  };
}
