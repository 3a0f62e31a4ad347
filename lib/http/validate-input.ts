import type { z } from 'zod';

import { createFieldProblem } from '../problem-error';

/** Throws `validation_failed` with the first message of each field, keyed by its innermost name. */
export function validateInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return result.data;

  const fieldErrors: Record<string, string> = {};
  for (const issue of result.error.issues) fieldErrors[getFieldName(issue.path)] ??= issue.message;
  throw createFieldProblem('validation_failed', fieldErrors);
}

/** Words the issues for which the schema has no message of its own. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  const fieldName = getFieldName(issue.path ?? []);
  return issue.input === undefined ? `"${fieldName}" is missing.` : `"${fieldName}" is not valid.`;
}

function getFieldName(path: PropertyKey[]): string {
  return path.findLast((key) => typeof key === 'string') ?? 'body';
}
