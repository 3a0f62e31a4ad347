import { text } from 'node:stream/consumers';

import { z } from 'zod';

import { createFieldProblem, createNotFoundError, ProblemError } from '../problem-error';
import { readBodyChunks } from './request-body';
import type { RequestContext } from './route';

const JSON_BODY_LIMIT = { maxBytes: 64 * 1024, message: 'The request is larger than 64 KB.' };

export async function readJsonBody<Value>(
  context: RequestContext,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const bodyText = await text(readBodyChunks(context, JSON_BODY_LIMIT));
  return validateInput(schema, parseJson(bodyText));
}

/** Treats a parameter with an empty value as absent. */
export function readQuery<Value>({ request }: RequestContext, schema: z.ZodType<Value>): Value {
  const parameters = [...new URL(request.url).searchParams].filter(([, value]) => value !== '');
  return validateInput(schema, Object.fromEntries(parameters));
}

/** Throws `not_found` if the path parameter is not a UUID. */
export function readPathId({ pathParameters }: RequestContext, parameterName = 'id'): string {
  const result = z.guid().safeParse(pathParameters[parameterName]);
  if (!result.success) throw createNotFoundError('item');
  return result.data.toLowerCase();
}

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

function parseJson(bodyText: string): unknown {
  try {
    return JSON.parse(bodyText);
  } catch {
    throw new ProblemError('malformed_request', 'The request body is not valid JSON.');
  }
}
