import { POSITIONS, type Position } from '../position';
import {
  CHECKLIST_ITEMS,
  type Checklist,
  type ChecklistAnswer,
  type ChecklistItem,
  type ChecklistResult,
} from './checklist';
import type { DepthReading } from './depth-reading';
import { groupByTyre } from './group-by-tyre';
import { compareTimes } from './record-time';
import type { Tyre, VehicleTyres } from './tyre';

/** The records that a driver enters by hand. */
export interface ManualRecords {
  depthReadings: readonly DepthReading[];
  checklists: readonly Checklist[];
}

interface PositionAnswers {
  position: Position;
  checkedAt: string;
  itemAnswers: Partial<Record<ChecklistItem, ChecklistAnswer>>;
}

/** Assigns each record to the tyre that was fitted at its position and time. Idempotent. */
export function applyManualRecords(
  vehicleTyres: VehicleTyres,
  records: ManualRecords,
): VehicleTyres {
  const checklists = [...records.checklists].sort((first, second) =>
    compareTimes(first.createdAt, second.createdAt),
  );
  const readingsByTyreId = groupByTyre(
    vehicleTyres.tyres,
    records.depthReadings,
    ({ measuredAt }) => measuredAt,
  );
  const answersByTyreId = groupByTyre(
    vehicleTyres.tyres,
    checklists.flatMap(listPositionAnswers),
    ({ checkedAt }) => checkedAt,
  );
  const tyres = vehicleTyres.tyres.map((tyre) => ({
    ...tyre,
    depthReadings: mergeDepthReadings(tyre, readingsByTyreId.get(tyre.id) ?? []),
    checklist: mergeChecklists(tyre, answersByTyreId.get(tyre.id) ?? []),
  }));

  let { spare } = vehicleTyres;
  for (const { answers, checkedAt } of checklists) {
    if (answers.spare) spare = selectNewerResult(spare, answers.spare, checkedAt);
  }
  return { ...vehicleTyres, tyres, spare };
}

function listPositionAnswers({ answers, checkedAt }: Checklist): PositionAnswers[] {
  return POSITIONS.flatMap((position) => {
    const itemAnswers = answers.positions[position];
    return itemAnswers ? [{ position, checkedAt, itemAnswers }] : [];
  });
}

function mergeDepthReadings(tyre: Tyre, readings: readonly DepthReading[]): DepthReading[] {
  const knownIds = new Set(tyre.depthReadings.map((reading) => reading.id));
  const addedReadings = readings.filter(({ id }) => !knownIds.has(id));
  return [...tyre.depthReadings, ...addedReadings].sort(
    (first, second) =>
      compareTimes(first.measuredAt, second.measuredAt) ||
      compareTimes(first.createdAt, second.createdAt),
  );
}

function mergeChecklists(tyre: Tyre, answers: readonly PositionAnswers[]): Tyre['checklist'] {
  const results = { ...tyre.checklist };
  for (const { itemAnswers, checkedAt } of answers) {
    for (const item of CHECKLIST_ITEMS) {
      const answer = itemAnswers[item];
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
