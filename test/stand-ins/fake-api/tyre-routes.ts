import { randomUUID } from 'node:crypto';

import {
  buildVehicleTyres,
  EMPTY_TYRE_RECORDS,
  type TyreRecords,
} from '@treadlight/domain/tyres/build-vehicle-tyres';
import { checklistInputSchema } from '@treadlight/domain/tyres/checklist';
import { depthReadingInputSchema } from '@treadlight/domain/tyres/depth-reading';
import type { VehicleTyres } from '@treadlight/domain/tyres/tyre';
import {
  requiresWritableVehicle,
  tyreChangeInputSchema,
} from '@treadlight/domain/tyres/tyre-change';
import { selectTyreInspections } from '@treadlight/domain/tyres/tyre-status';
import { Hono, type Context } from 'hono';

import { validateInput } from '../../../lib/http/validate-input';
import { createNotFoundError } from '../../../lib/problem-error';
import type { FakeAccount, SignedInEnvironment } from './fake-account';

/** The routes that read and create tyre records. Deletions and confirmations are not faked. */
export const tyreRoutes = new Hono<SignedInEnvironment>()
  .get('/:id/tyres', (context) =>
    context.json(buildFakeVehicleTyres(context.var.account, context.req.param('id'))),
  )
  .get('/:id/tyres/:tyreId/inspections', (context) => {
    const { account } = context.var;
    const { id: vehicleId, tyreId } = context.req.param();
    const tyre = buildFakeVehicleTyres(account, vehicleId).tyres.find(({ id }) => id === tyreId);
    if (!tyre) throw createNotFoundError('tyre');
    const items = selectTyreInspections(tyre, account.listInspections({ vehicleId }));
    return context.json({ items, nextCursor: null });
  })
  .post('/:id/tyre-changes', async (context) => {
    const input = validateInput(tyreChangeInputSchema, await context.req.json());
    if (requiresWritableVehicle(input.operation.kind)) {
      context.var.account.assertWritable({ vehicleId: context.req.param('id') });
    }
    return storeRecord(context, 'changes', { changedAt: new Date().toISOString(), ...input });
  })
  .post('/:id/depth-readings', async (context) => {
    const input = validateInput(depthReadingInputSchema, await context.req.json());
    context.var.account.assertWritable({
      vehicleId: context.req.param('id'),
      position: input.position,
    });
    return storeRecord(context, 'depthReadings', {
      measuredAt: new Date().toISOString(),
      ...input,
    });
  })
  .post('/:id/checklists', async (context) => {
    const input = validateInput(checklistInputSchema, await context.req.json());
    context.var.account.assertWritable({ vehicleId: context.req.param('id') });
    return storeRecord(context, 'checklists', { checkedAt: new Date().toISOString(), ...input });
  });

export function buildFakeVehicleTyres(account: FakeAccount, vehicleId: string): VehicleTyres {
  return buildVehicleTyres(
    vehicleId,
    getRecords(account, vehicleId),
    account.listInspections({ vehicleId }),
  );
}

function getRecords(account: FakeAccount, vehicleId: string): TyreRecords {
  return account.tyreRecordsByVehicleId.get(account.getVehicle(vehicleId).id) ?? EMPTY_TYRE_RECORDS;
}

function storeRecord(
  context: Context<SignedInEnvironment>,
  listName: keyof TyreRecords,
  { id = randomUUID(), ...fields },
) {
  const { account } = context.var;
  const vehicleId = context.req.param('id');
  const records = getRecords(account, vehicleId);
  const storedRecord = records[listName].find((record) => record.id === id);
  if (storedRecord) return context.json(storedRecord);

  const record = { id, ...fields, createdAt: new Date().toISOString() };
  account.tyreRecordsByVehicleId.set(vehicleId, {
    ...records,
    [listName]: [...records[listName], record],
  });
  return context.json(record, 201);
}
