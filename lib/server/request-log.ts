import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';

import { REQUEST_ID_HEADER } from '../http/header-names';
import type { Logger } from '../logging/logger';

const STATIC_SEGMENT_PATTERN = /^[a-z_-]{0,24}$/;

/** Assigns a request id and logs one line when the response ends. */
export function logRequest(
  request: IncomingMessage,
  response: ServerResponse,
  logger: Logger,
): void {
  const startTimeMs = performance.now();
  const requestId = randomUUID();
  const route = getRoutePattern(request.url ?? '');
  request.headers[REQUEST_ID_HEADER] = requestId;
  response.setHeader(REQUEST_ID_HEADER, requestId);

  response.once('close', () => {
    const durationMs = Math.round(performance.now() - startTimeMs);
    const status = response.headersSent ? response.statusCode : null;
    const message = response.writableEnded ? 'request completed' : 'request aborted';
    logger.info({ requestId, method: request.method, route, status, durationMs }, message);
  });
}

/** Drops the query and masks every segment that is not a plain word, so that no value is logged. */
function getRoutePattern(url: string): string {
  return url
    .replace(/\?.*/, '')
    .split('/')
    .map((segment) => (STATIC_SEGMENT_PATTERN.test(segment) ? segment : ':id'))
    .join('/');
}
