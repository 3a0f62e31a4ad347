import { text } from 'node:stream/consumers';

import { z } from 'zod';

import { createNotFoundError, ProblemError } from '../problem-error';
import { readBodyChunks } from './request-body';
import type { RequestContext } from './route';
import { validateInput } from './validate-input';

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

function parseJson(bodyText: string): unknown {
  try {
    return JSON.parse(bodyText);
  } catch {
    throw new ProblemError('malformed_request', 'The request body is not valid JSON.');
  }
}
