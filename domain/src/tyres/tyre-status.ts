import type { Inspection } from '../inspection';
import type { PositionStatus } from '../vehicle';
import { findConfirmation, type Confirmation } from './confirmation';
import type { TyreTimeline } from './fitment';
import { groupByTyre } from './group-by-tyre';
import { compareTimes } from './record-time';
import type { TyreId } from './tyre-id';

type InspectionKey = Pick<Inspection, 'id' | 'position' | 'capturedAt'>;

/** Groups a vehicle's `inspections` by tyre, each group newest first. */
export function groupInspectionsByTyre<Item extends InspectionKey>(
  tyres: readonly TyreTimeline[],
  inspections: readonly Item[],
): Map<TyreId, Item[]> {
  const inspectionsByTyreId = groupByTyre(tyres, inspections, ({ capturedAt }) => capturedAt);
  for (const tyreInspections of inspectionsByTyreId.values()) {
    tyreInspections.sort(
      (first, second) =>
        compareTimes(second.capturedAt, first.capturedAt) || second.id.localeCompare(first.id),
    );
  }
  return inspectionsByTyreId;
}

/** Selects one tyre's inspections, newest first, from `inspections` of its vehicle. */
export function selectTyreInspections<Item extends InspectionKey>(
  tyre: TyreTimeline,
  inspections: readonly Item[],
): Item[] {
  return groupInspectionsByTyre([tyre], inspections).get(tyre.id) ?? [];
}

/** `tyreInspections` are newest first. Confirming the newest warning also resolves earlier ones. */
export function computeTyreStatus(
  tyreInspections: readonly Inspection[],
  confirmations: readonly Confirmation[],
): PositionStatus {
  const newestInspection = tyreInspections.at(0) ?? null;
  const latestInspection = tyreInspections.find(({ status }) => status === 'done') ?? null;
  const warning = findNewestWarning(tyreInspections);
  const isWarningResolved = findWarningConfirmation(tyreInspections, confirmations) !== null;

  return {
    latestInspection,
    unfinishedInspection: newestInspection === latestInspection ? null : newestInspection,
    standingWarning: warning === latestInspection || isWarningResolved ? null : warning,
  };
}

export function findWarningConfirmation(
  tyreInspections: readonly Inspection[],
  confirmations: readonly Confirmation[],
): Confirmation | null {
  const warning = findNewestWarning(tyreInspections);
  if (warning === null) return null;
  return findConfirmation(confirmations, warning.id, 'seen_by_professional') ?? null;
}

function findNewestWarning(tyreInspections: readonly Inspection[]): Inspection | null {
  return tyreInspections.find(({ overall }) => overall === 'seek_professional') ?? null;
}
