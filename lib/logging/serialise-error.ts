// PostgreSQL quotes the offending value in errors of SQLSTATE class 22 (data exception).
const DATA_EXCEPTION_CODE_PATTERN = /^22...$/;
const EMAIL_ADDRESS_PATTERN = /[^\s<>]{1,64}@[^\s<>/]+\.[^\s<>/]+/g;

export function getRootCause(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(String(error));
  if (error instanceof AggregateError) return getRootCause(error.errors[0]);
  return error.cause === undefined ? error : getRootCause(error.cause);
}

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}

export function redactEmailAddresses(text: string): string {
  return text.replace(EMAIL_ADDRESS_PATTERN, '[address]');
}

/**
 * Describes only the root cause, because Drizzle's wrapper holds the query's parameters. E-mail
 * addresses are removed because SMTP replies repeat the recipient.
 */
export function serialiseError(error: unknown) {
  const cause = getRootCause(error);
  const code = getErrorCode(cause);
  const message = DATA_EXCEPTION_CODE_PATTERN.test(code ?? '')
    ? 'data exception'
    : redactEmailAddresses(cause.message);
  const stackFrames = cause.stack?.match(/(?<=^ {4}at ).+/gm) ?? [];
  return { type: cause.name, code, message, stackFrames };
}
