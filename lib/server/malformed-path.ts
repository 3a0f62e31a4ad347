import type { IncomingMessage } from 'node:http';

/** Next.js responds with status 500 to a path parameter that has an invalid percent-escape. */
export function hasMalformedPath(request: IncomingMessage): boolean {
  const [path = ''] = (request.url ?? '').split('?');
  try {
    decodeURIComponent(path);
    return false;
  } catch {
    return true;
  }
}
