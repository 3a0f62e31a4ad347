import type { IncomingMessage, ServerResponse } from 'node:http';

const LINGER_TIMEOUT_MS = 10_000;

/**
 * Discards the rest of a body that was rejected early. Android's HTTP client reads the response only
 * after it has sent the whole request, so closing at once would turn a 4xx into a network error.
 */
export function discardUnreadBody(request: IncomingMessage, response: ServerResponse): void {
  response.once('finish', () => {
    if (request.complete) return;
    // Detaches the route handler's reader, which would otherwise keep the stream paused.
    request.removeAllListeners('readable');
    request.resume();
    request.socket.setTimeout(LINGER_TIMEOUT_MS);
  });
}
