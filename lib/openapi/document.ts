import { accountSchema } from '@treadlight/domain/account';
import { regionSchema } from '@treadlight/domain/analysis';
import { tokenPairSchema } from '@treadlight/domain/auth';
import { inspectionPageSchema, inspectionSchema } from '@treadlight/domain/inspection';
import { problemSchema } from '@treadlight/domain/problem';
import { checklistSchema } from '@treadlight/domain/tyres/checklist';
import { depthReadingSchema } from '@treadlight/domain/tyres/depth-reading';
import { tyreSchema } from '@treadlight/domain/tyres/tyre';
import { tyreChangeSchema } from '@treadlight/domain/tyres/tyre-change';
import { vehicleSchema } from '@treadlight/domain/vehicle';
import { z } from 'zod';
import { createDocument, type ZodOpenApiOverride, type ZodOpenApiPathsObject } from 'zod-openapi';

import packageManifest from '../../package.json' with { type: 'json' };
import { ACCOUNT_PATHS } from './account-paths';
import { FILE_PATHS } from './file-paths';
import { INSPECTION_PATHS } from './inspection-paths';
import { buildJsonResponse, defineOperation } from './operation';
import { TYRE_PATHS } from './tyre-paths';
import { VEHICLE_PATHS } from './vehicle-paths';

const NAMED_SCHEMAS = {
  Account: accountSchema,
  Checklist: checklistSchema,
  DepthReading: depthReadingSchema,
  Inspection: inspectionSchema,
  InspectionPage: inspectionPageSchema,
  Problem: problemSchema,
  Region: regionSchema,
  TokenPair: tokenPairSchema,
  Tyre: tyreSchema,
  TyreChange: tyreChangeSchema,
  Vehicle: vehicleSchema,
};

const SERVICE_PATHS: ZodOpenApiPathsObject = {
  '/health': {
    get: defineOperation({
      operationId: 'checkHealth',
      summary: 'Check the database and the photo store',
      isPublic: true,
      responses: {
        200: buildJsonResponse('Both are reachable.', z.object({ status: z.literal('ok') })),
      },
    }),
  },
  '/openapi.json': {
    get: defineOperation({
      operationId: 'getOpenApiDocument',
      summary: 'Get this document',
      isPublic: true,
      responses: { 200: buildJsonResponse('An OpenAPI 3.1 document.', z.looseObject({})) },
    }),
  },
};

export const API_PATHS: ZodOpenApiPathsObject = {
  ...ACCOUNT_PATHS,
  ...VEHICLE_PATHS,
  ...INSPECTION_PATHS,
  ...TYRE_PATHS,
  ...FILE_PATHS,
  ...SERVICE_PATHS,
};

/** Zod closes response objects, which would make a new response field a breaking change. */
const allowAdditionalProperties: ZodOpenApiOverride = ({ jsonSchema }) => {
  if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
};

export function buildOpenApiDocument() {
  return createDocument(
    {
      openapi: '3.1.1',
      info: {
        title: 'Treadlight API',
        version: packageManifest.version,
        description:
          "Errors are RFC 9457 problem details; each error response lists its values of `code`. Another user's id gets 404.",
      },
      security: [{ accessToken: [] }],
      paths: API_PATHS,
      components: {
        schemas: NAMED_SCHEMAS,
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    { override: allowAdditionalProperties },
  );
}
