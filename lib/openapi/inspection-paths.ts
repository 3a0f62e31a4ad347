import {
  inspectionPageSchema,
  inspectionPatchSchema,
  inspectionQuerySchema,
  inspectionSchema,
  inspectionSubmissionSchema,
} from '@treadlight/domain/inspection';
import type { ProblemCode } from '@treadlight/domain/problem';
import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';

import {
  buildCreationResponses,
  buildJsonBody,
  buildJsonResponse,
  defineOperation,
  idPathSchema,
  NO_CONTENT_RESPONSES,
} from './operation';

const jpegSchema = z.file().mime('image/jpeg');
const photoPartsSchema = z.object({ tread: jpegSchema, sidewall: jpegSchema, wheel: jpegSchema });

const ATTEMPT_PROBLEM_CODES: ProblemCode[] = [
  'disclaimer_required',
  'vehicle_read_only',
  'position_locked',
  'allowance_exhausted',
  'photo_invalid',
  'rate_limited',
];

const INSPECTION_RESPONSES = { 200: buildJsonResponse('The inspection.', inspectionSchema) };

export const INSPECTION_PAGE_RESPONSES = {
  200: buildJsonResponse(
    'One page, newest first. Pass `nextCursor` as `cursor`.',
    inspectionPageSchema,
  ),
};

export const INSPECTION_PATHS: ZodOpenApiPathsObject = {
  '/inspections': {
    get: defineOperation({
      operationId: 'listInspections',
      summary: 'List inspections',
      requestParams: { query: inspectionQuerySchema },
      responses: INSPECTION_PAGE_RESPONSES,
      problemCodes: ['not_found'],
    }),
    post: defineOperation({
      operationId: 'submitInspection',
      summary: 'Upload three photos for analysis',
      description: 'Poll the inspection until `status` is `done` or `failed`.',
      requestBody: {
        required: true,
        content: {
          'multipart/form-data': {
            schema: inspectionSubmissionSchema.extend(photoPartsSchema.shape),
          },
        },
      },
      responses: buildCreationResponses(inspectionSchema),
      problemCodes: [...ATTEMPT_PROBLEM_CODES, 'not_found', 'deleted'],
    }),
  },
  '/inspections/{id}': {
    get: defineOperation({
      operationId: 'getInspection',
      summary: 'Get an inspection',
      requestParams: { path: idPathSchema },
      responses: INSPECTION_RESPONSES,
    }),
    patch: defineOperation({
      operationId: 'updateInspection',
      summary: 'Edit notes or typed markings',
      description: 'An omitted field is unchanged. A null marking removes the typed value.',
      requestParams: { path: idPathSchema },
      requestBody: buildJsonBody(inspectionPatchSchema),
      responses: INSPECTION_RESPONSES,
      problemCodes: ['vehicle_read_only', 'position_locked'],
    }),
    delete: defineOperation({
      operationId: 'deleteInspection',
      summary: 'Delete an inspection with its photos',
      description: 'The scan is not refunded.',
      requestParams: { path: idPathSchema },
      responses: NO_CONTENT_RESPONSES,
    }),
  },
  '/inspections/{id}/retry': {
    post: defineOperation({
      operationId: 'retryInspection',
      summary: 'Analyse an inspection again',
      description:
        'Accepts a failed inspection, or an inconclusive one on the UTC day it completed. Each part replaces the stored photo.',
      requestParams: { path: idPathSchema },
      requestBody: { content: { 'multipart/form-data': { schema: photoPartsSchema.partial() } } },
      responses: INSPECTION_RESPONSES,
      problemCodes: [...ATTEMPT_PROBLEM_CODES, 'retry_not_allowed'],
    }),
  },
};
