import type { IncomingMessage } from 'node:http';

import { API_PATHS } from '../openapi/document';
import { createNotFoundError, ProblemError } from '../problem-error';

const PAGE_PATHS = ['/', '/privacy', '/disclaimer', '/delete-account', '/icon.png'];
/** Next.js's assets and, in development, its tools. */
const NEXT_PATH_PATTERN = /^\/(_next\/|__nextjs)/;

const ROUTES = [
  ...Object.entries(API_PATHS).map(([template, operations]) =>
    createRoute(template, Object.keys(operations)),
  ),
  ...PAGE_PATHS.map((template) => createRoute(template, ['get'])),
];

/**
 * Returns the error for a request that no route serves. Next.js would respond with status 500 to an
 * invalid percent-escape, with HTML to an unknown path and with no body to an unknown method.
 */
export function findRoutingError(request: IncomingMessage): ProblemError | null {
  const { url = '', method = '', headers } = request;
  const [path = ''] = url.split('?');
  if (!isDecodable(path)) {
    return new ProblemError('malformed_request', 'The address is not a valid URL.');
  }
  if (NEXT_PATH_PATTERN.test(path)) return null;

  const segments = splitPath(path);
  const route = ROUTES.find(({ templateSegments }) => matchesTemplate(segments, templateSegments));
  // A browser gets the not-found page.
  if (!route) return headers.accept?.includes('text/html') ? null : createNotFoundError('address');

  const { allowedMethods } = route;
  if (allowedMethods.includes(method)) return null;
  return new ProblemError('method_not_allowed', `This address doesn't take ${method} requests.`, {
    allowedMethods,
  });
}

function createRoute(template: string, methodNames: string[]) {
  const methods = methodNames.map((name) => name.toUpperCase());
  return {
    templateSegments: splitPath(template),
    allowedMethods: methods.includes('GET') ? [...methods, 'HEAD'] : methods,
  };
}

function splitPath(path: string): string[] {
  return path.split('/').filter((segment) => segment !== '');
}

function matchesTemplate(segments: string[], templateSegments: string[]): boolean {
  return (
    segments.length === templateSegments.length &&
    templateSegments.every(
      (segment, index) => segment.startsWith('{') || segment === segments[index],
    )
  );
}

function isDecodable(path: string): boolean {
  try {
    decodeURIComponent(path);
    return true;
  } catch {
    return false;
  }
}
