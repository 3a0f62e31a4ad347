import type { Inspection } from '@treadlight/domain/inspection';
import type { Page } from '@treadlight/domain/page';
import { buildVehicleTyres } from '@treadlight/domain/tyres/build-vehicle-tyres';
import { replayChanges, type Fitment, type TyreTimeline } from '@treadlight/domain/tyres/fitment';
import type { VehicleTyres } from '@treadlight/domain/tyres/tyre';
import { and, eq, gte, lt, or, type SQL } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { inspections } from '../db/schema/inspections';
import { withUserTransaction, type UserDatabase } from '../db/transaction';
import { loadInspectionPage } from '../inspections/inspection-queries';
import { loadEntitlement } from '../plans/entitlement';
import { createNotFoundError } from '../problem-error';
import { loadVehicleAccess } from '../vehicles/vehicle-access';
import { findRecentMarkings, findStatusInspections } from './recent-inspections';
import {
  loadChanges,
  loadChecklists,
  loadConfirmations,
  loadDepthReadings,
} from './record-queries';

interface TyreHistoryQuery {
  vehicleId: string;
  tyreId: string;
  cursor?: string;
}

/** The caller must have checked that `vehicleId` exists; an unknown id yields four unchecked tyres. */
export async function loadVehicleTyres(
  transaction: Transaction,
  vehicleId: string,
  shouldIncludeTyre: (tyre: TyreTimeline) => boolean = () => true,
): Promise<VehicleTyres> {
  const changes = await loadChanges(transaction, vehicleId);
  const { timelines } = replayChanges(vehicleId, changes);
  const vehicleTimelines = timelines
    .filter(shouldIncludeTyre)
    .map((timeline) => ({ ...timeline, vehicleId }));
  const [depthReadings, statusInspections, recentMarkings, checklists, confirmations] =
    await Promise.all([
      loadDepthReadings(transaction, vehicleId),
      findStatusInspections(transaction, vehicleTimelines),
      findRecentMarkings(transaction, vehicleTimelines),
      loadChecklists(transaction, vehicleId),
      loadConfirmations(transaction, [vehicleId]),
    ]);
  const records = { changes, depthReadings, checklists, confirmations };
  const vehicleTyres = buildVehicleTyres(vehicleId, records, statusInspections, recentMarkings);
  return { ...vehicleTyres, tyres: vehicleTyres.tyres.filter(shouldIncludeTyre) };
}

export function getVehicleTyres(context: UserDatabase, vehicleId: string): Promise<VehicleTyres> {
  return withUserTransaction(context, async (transaction) => {
    await assertVehicleExists(transaction, vehicleId);
    return loadVehicleTyres(transaction, vehicleId);
  });
}

/** Lists one tyre's inspections at every position that it has had, newest first. */
export function listTyreInspections(
  context: UserDatabase,
  { vehicleId, tyreId, cursor }: TyreHistoryQuery,
): Promise<Page<Inspection>> {
  return withUserTransaction(context, async (transaction) => {
    await assertVehicleExists(transaction, vehicleId);
    const { timelines } = replayChanges(vehicleId, await loadChanges(transaction, vehicleId));
    const timeline = timelines.find(({ id }) => id === tyreId);
    if (!timeline) throw createNotFoundError('tyre');

    return loadInspectionPage(transaction, { vehicleId, cursor }, buildTyreCondition(timeline));
  });
}

async function assertVehicleExists(transaction: Transaction, vehicleId: string): Promise<void> {
  const { plan } = await loadEntitlement(transaction);
  await loadVehicleAccess(transaction, vehicleId, plan);
}

function buildTyreCondition({ fitments }: TyreTimeline): SQL | undefined {
  // The fitments imply this period, but PostgreSQL cannot bound an index scan with their OR.
  const servicePeriod = buildPeriodCondition(fitments.at(0)?.startsAt, fitments.at(-1)?.endsAt);
  return and(servicePeriod, or(...fitments.map(buildFitmentCondition)));
}

function buildFitmentCondition({ position, startsAt, endsAt }: Fitment): SQL | undefined {
  return and(eq(inspections.position, position), buildPeriodCondition(startsAt, endsAt));
}

function buildPeriodCondition(startsAt?: string | null, endsAt?: string | null): SQL | undefined {
  return and(
    startsAt ? gte(inspections.capturedAt, new Date(startsAt)) : undefined,
    endsAt ? lt(inspections.capturedAt, new Date(endsAt)) : undefined,
  );
}
