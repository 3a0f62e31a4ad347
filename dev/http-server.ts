import { once } from 'node:events';
import { createServer } from 'node:http';

import { getRequestListener } from '@hono/node-server';
import getPort from 'get-port';
import type { Hono } from 'hono';

export const LOOPBACK_HOST = '127.0.0.1';

export interface ListenOptions {
  /** Defaults to `LOOPBACK_HOST`. */
  host?: string;
  /** Defaults to a free port. */
  port?: number;
}

export interface HttpServer {
  url: string;
  stop(): Promise<void>;
}

export async function startHttpServer(app: Hono, options: ListenOptions = {}): Promise<HttpServer> {
  const host = options.host ?? LOOPBACK_HOST;
  const port = options.port ?? (await getPort({ host }));
  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  await once(server.listen(port, host), 'listening');
  return {
    url: `http://${host}:${port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
