import {
  CHECKLIST_ITEMS,
  type Checklist,
  type ChecklistAnswer,
  type ChecklistResult,
} from './checklist';
import type { DepthReading } from './depth-reading';
import { getPositionAt, wasFittedAt } from './fitment';
import { compareTimes } from './record-time';
import type { Tyre, VehicleTyres } from './tyre';

/** The records that a driver enters by hand. */
export interface ManualRecords {
  depthReadings: readonly DepthReading[];
  checklists: readonly Checklist[];
}

/** Assigns each record to the tyre that was fitted at its position and time. Idempotent. */
export function applyManualRecords(
  vehicleTyres: VehicleTyres,
  records: ManualRecords,
): VehicleTyres {
  const checklists = [...records.checklists].sort((first, second) =>
    compareTimes(first.createdAt, second.createdAt),
  );
  const tyres = vehicleTyres.tyres.map((tyre) => ({
    ...tyre,
    depthReadings: mergeDepthReadings(tyre, records.depthReadings),
    checklist: mergeChecklists(tyre, checklists),
  }));

  let { spare } = vehicleTyres;
  for (const { answers, checkedAt } of checklists) {
    if (answers.spare) spare = selectNewerResult(spare, answers.spare, checkedAt);
  }
  return { ...vehicleTyres, tyres, spare };
}

function mergeDepthReadings(tyre: Tyre, readings: readonly DepthReading[]): DepthReading[] {
  const knownIds = new Set(tyre.depthReadings.map((reading) => reading.id));
  const addedReadings = readings.filter(
    ({ id, position, measuredAt }) => !knownIds.has(id) && wasFittedAt(tyre, position, measuredAt),
  );
  return [...tyre.depthReadings, ...addedReadings].sort(
    (first, second) =>
      compareTimes(first.measuredAt, second.measuredAt) ||
      compareTimes(first.createdAt, second.createdAt),
  );
}

function mergeChecklists(tyre: Tyre, checklists: readonly Checklist[]): Tyre['checklist'] {
  const results = { ...tyre.checklist };
  for (const { answers, checkedAt } of checklists) {
    const position = getPositionAt(tyre, checkedAt);
    if (position === null) continue;

    for (const item of CHECKLIST_ITEMS) {
      const answer = answers.positions[position]?.[item];
      if (answer) results[item] = selectNewerResult(results[item] ?? null, answer, checkedAt);
    }
  }
  return results;
}

function selectNewerResult(
  current: ChecklistResult | null,
  answer: ChecklistAnswer,
  checkedAt: string,
): ChecklistResult {
  const isCurrentNewer = current !== null && compareTimes(current.checkedAt, checkedAt) > 0;
  return isCurrentNewer ? current : { answer, checkedAt };
}
