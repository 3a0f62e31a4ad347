import { reportQuerySchema } from '@treadlight/domain/report';
import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { buildFileResponse, defineOperation, idPathSchema } from './operation';

const PHOTO_RESPONSES = { 200: buildFileResponse('A JPEG without metadata.', 'image/jpeg') };
const REPORT_RESPONSES = { 200: buildFileResponse('The report.', 'application/pdf') };

export const FILE_PATHS: ZodOpenApiPathsObject = {
  '/photos/{id}': {
    get: defineOperation({
      operationId: 'getPhoto',
      summary: 'Download a photo',
      requestParams: { path: idPathSchema },
      responses: PHOTO_RESPONSES,
    }),
  },
  '/photos/{id}/thumbnail': {
    get: defineOperation({
      operationId: 'getThumbnail',
      summary: "Download a photo's thumbnail",
      requestParams: { path: idPathSchema },
      responses: PHOTO_RESPONSES,
    }),
  },
  '/inspections/{id}/report': {
    get: defineOperation({
      operationId: 'getInspectionReport',
      summary: 'Download the report of an inspection in status `done`',
      requestParams: { path: idPathSchema, query: reportQuerySchema },
      responses: REPORT_RESPONSES,
      problemCodes: ['conflict'],
    }),
  },
  '/vehicles/{id}/report': {
    get: defineOperation({
      operationId: 'getVehicleReport',
      summary: 'Download the report of a vehicle',
      requestParams: { path: idPathSchema, query: reportQuerySchema },
      responses: REPORT_RESPONSES,
    }),
  },
  '/me/export': {
    get: defineOperation({
      operationId: 'exportAccount',
      summary: 'Download every record and photo of the account',
      responses: { 200: buildFileResponse('A streamed archive.', 'application/zip') },
    }),
  },
};
