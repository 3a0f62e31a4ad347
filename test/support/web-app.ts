import { existsSync } from 'node:fs';
import path from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { startHttpServer } from '@/dev/http-server';

import { PROJECT_DIRECTORY } from './server-process';

export const WEB_APP_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/mobile/dist');

// The export inlines these hosts; Chromium maps them to each run's loopback ports.
export const API_HOST = 'api.treadlight.test';
export const STORE_HOST = 'store.treadlight.test';

/** Serves the web export of the dev entry as a single-page app. */
export function startWebAppServer() {
  if (!existsSync(WEB_APP_DIRECTORY)) {
    throw new Error(`${WEB_APP_DIRECTORY} does not exist. Run "npm run build:web-test" first.`);
  }
  const app = new Hono();
  app.use(serveStatic({ root: WEB_APP_DIRECTORY }));
  app.use(serveStatic({ root: WEB_APP_DIRECTORY, path: 'index.html' }));
  return startHttpServer(app);
}
