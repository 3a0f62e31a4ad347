import { inspectionQuerySchema } from '@treadlight/domain/inspection';
import { checklistInputSchema, checklistSchema } from '@treadlight/domain/tyres/checklist';
import { confirmationKindSchema } from '@treadlight/domain/tyres/confirmation';
import {
  depthReadingInputSchema,
  depthReadingSchema,
} from '@treadlight/domain/tyres/depth-reading';
import { vehicleTyresSchema } from '@treadlight/domain/tyres/tyre';
import { tyreChangeInputSchema, tyreChangeSchema } from '@treadlight/domain/tyres/tyre-change';
import { tyreIdSchema } from '@treadlight/domain/tyres/tyre-id';
import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { INSPECTION_PAGE_RESPONSES } from './inspection-paths';
import {
  buildCreationResponses,
  buildJsonBody,
  buildJsonResponse,
  defineOperation,
  idPathSchema,
  NO_CONTENT_RESPONSES,
} from './operation';

const confirmationPathSchema = idPathSchema.extend({ kind: confirmationKindSchema });

export const TYRE_PATHS: ZodOpenApiPathsObject = {
  '/vehicles/{id}/tyres': {
    get: defineOperation({
      operationId: 'getVehicleTyres',
      summary: 'Get every tyre that a vehicle has had',
      requestParams: { path: idPathSchema },
      responses: { 200: buildJsonResponse('The tyres and their changes.', vehicleTyresSchema) },
    }),
  },
  '/vehicles/{id}/tyres/{tyreId}/inspections': {
    get: defineOperation({
      operationId: 'listTyreInspections',
      summary: "List one tyre's inspections at every position that it has had",
      requestParams: {
        path: idPathSchema.extend({ tyreId: tyreIdSchema }),
        query: inspectionQuerySchema.pick({ cursor: true }),
      },
      responses: INSPECTION_PAGE_RESPONSES,
    }),
  },
  '/vehicles/{id}/tyre-changes': {
    post: defineOperation({
      operationId: 'createTyreChange',
      summary: 'Record a rotation, replacement or refit',
      requestParams: { path: idPathSchema },
      requestBody: buildJsonBody(tyreChangeInputSchema),
      responses: buildCreationResponses(tyreChangeSchema),
      problemCodes: ['vehicle_read_only', 'conflict', 'deleted'],
    }),
  },
  '/vehicles/{id}/tyre-changes/{changeId}': {
    delete: defineOperation({
      operationId: 'deleteTyreChange',
      summary: 'Undo a tyre change',
      requestParams: { path: idPathSchema.extend({ changeId: z.uuid() }) },
      responses: NO_CONTENT_RESPONSES,
      problemCodes: ['vehicle_read_only', 'conflict'],
    }),
  },
  '/vehicles/{id}/depth-readings': {
    post: defineOperation({
      operationId: 'createDepthReading',
      summary: 'Record a tread depth',
      requestParams: { path: idPathSchema },
      requestBody: buildJsonBody(depthReadingInputSchema),
      responses: buildCreationResponses(depthReadingSchema),
      problemCodes: ['vehicle_read_only', 'position_locked', 'conflict', 'deleted'],
    }),
  },
  '/vehicles/{id}/depth-readings/{readingId}': {
    delete: defineOperation({
      operationId: 'deleteDepthReading',
      summary: 'Delete a tread depth',
      requestParams: { path: idPathSchema.extend({ readingId: z.uuid() }) },
      responses: NO_CONTENT_RESPONSES,
    }),
  },
  '/vehicles/{id}/checklists': {
    post: defineOperation({
      operationId: 'createChecklist',
      summary: 'Record checklist answers',
      requestParams: { path: idPathSchema },
      requestBody: buildJsonBody(checklistInputSchema),
      responses: buildCreationResponses(checklistSchema),
      problemCodes: ['vehicle_read_only', 'conflict'],
    }),
  },
  '/inspections/{id}/confirmations/{kind}': {
    put: defineOperation({
      operationId: 'saveConfirmation',
      summary: 'Resolve a standing warning or an identity question',
      requestParams: { path: confirmationPathSchema },
      responses: NO_CONTENT_RESPONSES,
      problemCodes: ['vehicle_read_only', 'conflict'],
    }),
    delete: defineOperation({
      operationId: 'deleteConfirmation',
      summary: 'Undo a confirmation',
      requestParams: { path: confirmationPathSchema },
      responses: NO_CONTENT_RESPONSES,
      problemCodes: ['vehicle_read_only'],
    }),
  },
};
