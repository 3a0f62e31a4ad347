import { PROBLEM_STATUSES, problemSchema, type ProblemCode } from '@treadlight/domain/problem';
import { z } from 'zod';
import type { ZodOpenApiOperationObject, ZodOpenApiResponsesObject } from 'zod-openapi';

interface OperationDefinition extends ZodOpenApiOperationObject {
  operationId: string;
  summary: string;
  isPublic?: boolean;
  /** Excludes the codes that the access token, path, query and body imply. */
  problemCodes?: ProblemCode[];
}

export const idPathSchema = z.object({ id: z.uuid() });

export const NO_CONTENT_RESPONSES = { 204: { description: 'No content.' } };

export function defineOperation(definition: OperationDefinition): ZodOpenApiOperationObject {
  const { isPublic, problemCodes = [], ...operation } = definition;
  const allProblemCodes = new Set([...listImpliedProblemCodes(definition), ...problemCodes]);
  return {
    ...operation,
    ...(isPublic && { security: [] }),
    responses: { ...operation.responses, ...buildProblemResponses([...allProblemCodes]) },
  };
}

export function buildJsonBody(schema: z.ZodType) {
  return { required: true, content: { 'application/json': { schema } } };
}

export function buildJsonResponse(description: string, schema: z.ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

export function buildFileResponse(description: string, mediaType: string) {
  return { description, content: { [mediaType]: { schema: z.file().mime(mediaType) } } };
}

/** The responses of a POST that a client-generated `id` makes idempotent. */
export function buildCreationResponses(schema: z.ZodType): ZodOpenApiResponsesObject {
  return {
    200: buildJsonResponse('`id` was accepted earlier; this is its current state.', schema),
    201: buildJsonResponse('Created.', schema),
  };
}

function listImpliedProblemCodes(definition: OperationDefinition): ProblemCode[] {
  const codes: ProblemCode[] = ['internal_error', 'service_unavailable'];
  if (!definition.isPublic) codes.push('unauthenticated');
  if (definition.requestParams?.path) codes.push('not_found');
  if (definition.requestParams?.query) codes.push('validation_failed');
  if (definition.requestBody) {
    codes.push('malformed_request', 'upload_timeout', 'payload_too_large', 'validation_failed');
  }
  return codes;
}

function buildProblemResponses(codes: ProblemCode[]): ZodOpenApiResponsesObject {
  const statuses = new Set(codes.map((code) => PROBLEM_STATUSES[code]));
  const entries = [...statuses].map((status) => {
    const statusCodes = codes.filter((code) => PROBLEM_STATUSES[code] === status);
    const description = statusCodes.map((code) => `\`${code}\``).join(', ');
    const content = { 'application/problem+json': { schema: problemSchema } };
    return [status, { description, content }];
  });
  return Object.fromEntries(entries);
}
