import { STATUS_CODES } from 'node:http';

import { PROBLEM_STATUSES, type Problem } from '@treadlight/domain/problem';

import { isConnectionError } from '../db/connection-errors';
import type { Logger } from '../logging/logger';
import { ProblemError } from '../problem-error';

/** Converts any thrown value to RFC 9457 problem details, and logs it if the server is at fault. */
export function createProblemResponse(error: unknown, logger: Logger): Response {
  const { code, message, options } = convertToProblemError(error);
  const status = PROBLEM_STATUSES[code];
  if (status >= 500) logger.error({ error }, 'request failed');

  const headers = new Headers({ 'Content-Type': 'application/problem+json' });
  if (status === 401) headers.set('WWW-Authenticate', 'Bearer');
  if (options.retryAfterSeconds) headers.set('Retry-After', String(options.retryAfterSeconds));

  const problem: Problem = {
    title: STATUS_CODES[status] ?? code,
    status,
    code,
    detail: message,
    fieldErrors: options.fieldErrors,
    resetsOn: options.resetsOn,
  };
  return Response.json(problem, { status, headers });
}

function convertToProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  if (isConnectionError(error)) {
    return new ProblemError(
      'service_unavailable',
      "Treadlight can't reach its database just now. Try again shortly.",
    );
  }
  return new ProblemError('internal_error', 'Something went wrong on our side. Try again shortly.');
}
