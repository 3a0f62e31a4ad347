import { once } from 'node:events';
import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';

import getPort from 'get-port';

import { LOOPBACK_HOST } from '@/dev/http-server';

interface Connection {
  downstream: Socket;
  upstream: Socket;
  isBlackholed: boolean;
}

/** Starts a loopback TCP proxy to `target`. Its faults affect only the connections made through it. */
export async function startFaultProxy(target: NetConnectOpts) {
  const connections = new Set<Connection>();
  let isOnline = true;

  function closeConnection(connection: Connection) {
    connection.downstream.destroy();
    connection.upstream.destroy();
    connections.delete(connection);
  }

  function closeConnections() {
    connections.forEach(closeConnection);
  }

  const server = createServer({ noDelay: true }, (downstream) => {
    if (!isOnline) return downstream.destroy();
    const upstream = connect({ ...target, noDelay: true });
    const connection = { downstream, upstream, isBlackholed: false };
    connections.add(connection);
    for (const eventName of ['close', 'error']) {
      downstream.on(eventName, () => closeConnection(connection));
      upstream.on(eventName, () => {
        if (!connection.isBlackholed) closeConnection(connection);
      });
    }
    downstream.pipe(upstream).pipe(downstream);
  });
  const port = await getPort({ host: LOOPBACK_HOST });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  return {
    port,
    closeConnections,
    /** Discards the traffic of every open connection without notifying its client, as a failover does. */
    blackholeConnections() {
      for (const connection of connections) {
        connection.isBlackholed = true;
        connection.downstream.unpipe().resume();
        connection.upstream.unpipe().destroy();
      }
    },
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      if (!isOnline) closeConnections();
    },
    async stop() {
      closeConnections();
      await once(server.close(), 'close');
    },
  };
}
