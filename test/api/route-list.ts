import { readdir } from 'node:fs/promises';
import { METHODS } from 'node:http';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../support/server-process';

const APP_DIRECTORY = path.join(PROJECT_DIRECTORY, 'app');

export interface Route {
  method: string;
  /** For example `/vehicles/[id]`. */
  pattern: string;
}

/** Lists every HTTP method that a route file under app/ exports. */
export async function listRoutes(): Promise<Route[]> {
  const filePaths = await readdir(APP_DIRECTORY, { recursive: true });
  const routeFilePaths = filePaths
    .filter((filePath) => path.parse(filePath).name === 'route')
    .sort();
  const routes: Route[] = [];
  for (const filePath of routeFilePaths) {
    const routeModule = await import(path.join(APP_DIRECTORY, filePath));
    const segments = path
      .dirname(filePath)
      .split(path.sep)
      .filter((segment) => !segment.startsWith('('));
    const methods = METHODS.filter((method) => method in routeModule);
    routes.push(...methods.map((method) => ({ method, pattern: `/${segments.join('/')}` })));
  }
  return routes;
}
