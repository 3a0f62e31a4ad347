import { getErrorCode, getRootCause } from '../logging/serialise-error';

// Socket errors, and the SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown).
const CONNECTION_CODE_PATTERN =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|08...|53...|57P..)$/;
// pg sets no code, or no specific code, on these errors.
const CONNECTION_MESSAGE_PATTERN =
  /^connect ENOENT|Connection terminated|timeout exceeded when trying to connect|Query read timeout|not queryable|not currently accepting connections/;

export function isConnectionError(error: unknown): boolean {
  const cause = getRootCause(error);
  return (
    CONNECTION_CODE_PATTERN.test(getErrorCode(cause) ?? '') ||
    CONNECTION_MESSAGE_PATTERN.test(cause.message)
  );
}
