import { randomUUID } from 'node:crypto';

import { canAddVehicle } from '@treadlight/domain/plan';
import { POSITIONS } from '@treadlight/domain/position';
import { findFittedTyre } from '@treadlight/domain/tyres/tyre';
import {
  vehicleCreationSchema,
  vehiclePatchSchema,
  vehicleSchema,
  type Vehicle,
} from '@treadlight/domain/vehicle';
import { Hono } from 'hono';

import { validateInput } from '../../../lib/http/validate-input';
import { ProblemError } from '../../../lib/problem-error';
import type { FakeAccount, SignedInEnvironment } from './fake-account';
import { buildFakeVehicleTyres } from './tyre-routes';

const EMPTY_FIELDS = { make: null, model: null, year: null, registration: null };

export const vehicleRoutes = new Hono<SignedInEnvironment>()
  .get('/', (context) => {
    const { account } = context.var;
    const items = account.vehicles.map(({ id }) => serialiseVehicle(account, id));
    return context.json({ items, nextCursor: null });
  })
  .post('/', async (context) => {
    const { account } = context.var;
    const { id = randomUUID(), ...fields } = validateInput(
      vehicleCreationSchema,
      await context.req.json(),
    );
    if (account.vehicles.some((vehicle) => vehicle.id === id)) {
      return context.json(serialiseVehicle(account, id));
    }
    account.assertNotDeleted(id);
    if (!canAddVehicle(account.plan, account.vehicles.length)) {
      throw new ProblemError('vehicle_limit_reached', 'Your plan holds no more vehicles.');
    }
    const createdAt = new Date().toISOString();
    account.vehicles.push({ id, ...EMPTY_FIELDS, ...fields, createdAt, updatedAt: createdAt });
    return context.json(serialiseVehicle(account, id), 201);
  })
  .get('/:id', (context) =>
    context.json(serialiseVehicle(context.var.account, context.req.param('id'))),
  )
  .patch('/:id', async (context) => {
    const { account } = context.var;
    const patch = validateInput(vehiclePatchSchema, await context.req.json());
    const vehicle = account.getVehicle(context.req.param('id'));
    account.assertWritable({ vehicleId: vehicle.id });
    Object.assign(vehicle, patch, { updatedAt: new Date().toISOString() });
    return context.json(serialiseVehicle(account, vehicle.id));
  })
  .delete('/:id', (context) => {
    const { account } = context.var;
    const vehicleId = account.getVehicle(context.req.param('id')).id;
    for (const inspection of account.listInspections({ vehicleId })) {
      account.deleteInspection(inspection);
    }
    account.vehicles = account.vehicles.filter(({ id }) => id !== vehicleId);
    account.deletedIds.add(vehicleId);
    return context.body(null, 204);
  });

function serialiseVehicle(account: FakeAccount, vehicleId: string): Vehicle {
  const vehicleTyres = buildFakeVehicleTyres(account, vehicleId);
  const tyreEntries = POSITIONS.map((position) => [
    position,
    findFittedTyre(vehicleTyres.tyres, position),
  ]);
  // Parsing reduces each tyre to the fields of a position status.
  return vehicleSchema.parse({
    ...account.getVehicle(vehicleId),
    isReadOnly: account.isReadOnly(vehicleId),
    positions: Object.fromEntries(tyreEntries),
  });
}
