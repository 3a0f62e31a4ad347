import {
  vehicleCreationSchema,
  vehiclePageSchema,
  vehiclePatchSchema,
  vehicleSchema,
} from '@treadlight/domain/vehicle';
import type { ZodOpenApiPathsObject } from 'zod-openapi';

import {
  buildCreationResponses,
  buildJsonBody,
  buildJsonResponse,
  defineOperation,
  idPathSchema,
  NO_CONTENT_RESPONSES,
} from './operation';

const VEHICLE_RESPONSES = { 200: buildJsonResponse('The vehicle.', vehicleSchema) };

export const VEHICLE_PATHS: ZodOpenApiPathsObject = {
  '/vehicles': {
    get: defineOperation({
      operationId: 'listVehicles',
      summary: 'List vehicles with the status of each position',
      responses: { 200: buildJsonResponse('Every vehicle, oldest first.', vehiclePageSchema) },
    }),
    post: defineOperation({
      operationId: 'createVehicle',
      summary: 'Add a vehicle',
      requestBody: buildJsonBody(vehicleCreationSchema),
      responses: buildCreationResponses(vehicleSchema),
      problemCodes: ['vehicle_limit_reached', 'not_found', 'deleted'],
    }),
  },
  '/vehicles/{id}': {
    get: defineOperation({
      operationId: 'getVehicle',
      summary: 'Get a vehicle',
      requestParams: { path: idPathSchema },
      responses: VEHICLE_RESPONSES,
    }),
    patch: defineOperation({
      operationId: 'updateVehicle',
      summary: 'Edit a vehicle',
      requestParams: { path: idPathSchema },
      requestBody: buildJsonBody(vehiclePatchSchema),
      responses: VEHICLE_RESPONSES,
      problemCodes: ['vehicle_read_only'],
    }),
    delete: defineOperation({
      operationId: 'deleteVehicle',
      summary: 'Delete a vehicle with its inspections, tyre records and photos',
      requestParams: { path: idPathSchema },
      responses: NO_CONTENT_RESPONSES,
    }),
  },
};
