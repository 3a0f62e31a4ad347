import type { Checklist } from '@treadlight/domain/tyres/checklist';
import { formatDepth } from '@treadlight/domain/tyres/depth';
import type { DepthReading } from '@treadlight/domain/tyres/depth-reading';
import { applyManualRecords, type ManualRecords } from '@treadlight/domain/tyres/manual-records';
import type { VehicleTyres } from '@treadlight/domain/tyres/tyre';

import { createChecklist, createDepthReading } from '../../api/tyres';
import { invalidateServerQueries, queryClient } from '../query-client';
import { getVehicleTyresKey } from '../query-keys';

export type ManualEntry =
  | { kind: 'checklist'; vehicleId: string; record: Checklist }
  | { kind: 'depthReading'; vehicleId: string; record: DepthReading };

async function postEntry(
  { kind, vehicleId, record }: ManualEntry,
  signal?: AbortSignal,
): Promise<ManualRecords> {
  if (kind === 'checklist') {
    const { id, answers, checkedAt } = record;
    const checklist = await createChecklist(vehicleId, { id, answers, checkedAt }, signal);
    return { checklists: [checklist], depthReadings: [] };
  }
  const { id, position, measuredAt } = record;
  const body = { id, position, measuredAt, depth: formatDepth(record) };
  return { checklists: [], depthReadings: [await createDepthReading(vehicleId, body, signal)] };
}

/** Sends a checklist or depth reading and adds the stored record to the cache. */
export async function sendManualRecord(entry: ManualEntry, signal?: AbortSignal): Promise<void> {
  const storedRecords = await postEntry(entry, signal);
  queryClient.setQueryData<VehicleTyres>(
    getVehicleTyresKey(entry.vehicleId),
    (vehicleTyres) => vehicleTyres && applyManualRecords(vehicleTyres, storedRecords),
  );
  void invalidateServerQueries();
}
