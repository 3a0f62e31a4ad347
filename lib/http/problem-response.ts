import { isConnectionError } from '../db/connection-errors';
import type { Logger } from '../logging/logger';
import { ProblemError, serialiseProblem } from '../problem-error';

/** Converts any thrown value to RFC 9457 problem details, and logs it if the server is at fault. */
export function createProblemResponse(error: unknown, logger: Logger): Response {
  const problemError = convertToProblemError(error);
  const problem = serialiseProblem(problemError);
  if (problem.status >= 500) logger.error({ error }, 'request failed');

  const { retryAfterSeconds, allowedMethods } = problemError.options;
  const headers = new Headers({ 'Content-Type': 'application/problem+json' });
  if (problem.status === 401) headers.set('WWW-Authenticate', 'Bearer');
  if (retryAfterSeconds) headers.set('Retry-After', String(retryAfterSeconds));
  if (allowedMethods) headers.set('Allow', allowedMethods.join(', '));
  return Response.json(problem, { status: problem.status, headers });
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
