import { z } from 'zod';

import { POSITIONS, positionSchema, type Position } from '../position';
import { compareTimes } from './record-time';
import type { TyreChange } from './tyre-change';
import { createTyreId, type TyreId } from './tyre-id';

/** The half-open interval `[startsAt, endsAt)` that a tyre spent at one position. Null is unbounded. */
export const fitmentSchema = z.object({
  position: positionSchema,
  startsAt: z.iso.datetime().nullable(),
  endsAt: z.iso.datetime().nullable(),
});
export type Fitment = z.infer<typeof fitmentSchema>;

export interface TyreTimeline {
  id: TyreId;
  setName: string | null;
  /** Null while the tyre is off the vehicle. */
  position: Position | null;
  /** Oldest first. */
  fitments: Fitment[];
}

export interface ReplayResult {
  timelines: TyreTimeline[];
  /** Refits that were skipped because a tyre was unknown or already fitted at `changedAt`. */
  conflictingChanges: TyreChange[];
}

interface Placement {
  timeline: TyreTimeline;
  position: Position;
}

/** Returns a copy of `changes`, oldest first. */
export function sortChanges(changes: readonly TyreChange[]): TyreChange[] {
  return [...changes].sort(
    (first, second) =>
      compareTimes(first.changedAt, second.changedAt) ||
      compareTimes(first.createdAt, second.createdAt) ||
      first.id.localeCompare(second.id),
  );
}

/** Derives every tyre that the vehicle has had, and where it was fitted when, from its change log. */
export function replayChanges(vehicleId: string, changes: readonly TyreChange[]): ReplayResult {
  const timelines = new Map<TyreId, TyreTimeline>();
  const conflictingChanges: TyreChange[] = [];
  applyPlacements(timelines, createNewPlacements(vehicleId, POSITIONS, null), null);

  for (const change of sortChanges(changes)) {
    const placements = resolvePlacements(timelines, change);
    if (placements) applyPlacements(timelines, placements, change.changedAt);
    else conflictingChanges.push(change);
  }
  return { timelines: [...timelines.values()], conflictingChanges };
}

export function wasFittedAt(
  tyre: Pick<TyreTimeline, 'fitments'>,
  position: Position,
  time: string,
): boolean {
  return tyre.fitments.some(
    (fitment) => fitment.position === position && containsTime(fitment, time),
  );
}

export function containsTime({ startsAt, endsAt }: Fitment, time: string): boolean {
  const hasStarted = startsAt === null || compareTimes(startsAt, time) <= 0;
  return hasStarted && (endsAt === null || compareTimes(time, endsAt) < 0);
}

function createNewPlacements(
  originId: string,
  positions: readonly Position[],
  setName: string | null,
): Placement[] {
  return positions.map((position) => ({
    timeline: { id: createTyreId(originId, position), setName, position: null, fitments: [] },
    position,
  }));
}

/** Returns null if `change` refits a tyre that is not available. */
function resolvePlacements(
  timelines: ReadonlyMap<TyreId, TyreTimeline>,
  { id, operation }: TyreChange,
): Placement[] | null {
  switch (operation.kind) {
    case 'replacement':
      return createNewPlacements(id, operation.positions, operation.setName);
    case 'rotation':
      return [...timelines.values()].flatMap((timeline) => {
        if (timeline.position === null) return [];
        const position = operation.moves[timeline.position];
        return position === timeline.position ? [] : [{ timeline, position }];
      });
    case 'refit': {
      const placements = operation.fittings.flatMap(({ tyreId, position }) => {
        const timeline = timelines.get(tyreId);
        return timeline?.position === null ? [{ timeline, position }] : [];
      });
      return placements.length === operation.fittings.length ? placements : null;
    }
  }
}

function applyPlacements(
  timelines: Map<TyreId, TyreTimeline>,
  placements: readonly Placement[],
  time: string | null,
): void {
  for (const timeline of timelines.values()) {
    const isDisplaced = placements.some(({ position }) => position === timeline.position);
    const lastFitment = timeline.fitments.at(-1);
    if (isDisplaced && lastFitment) {
      lastFitment.endsAt = time;
      timeline.position = null;
    }
  }
  for (const { timeline, position } of placements) {
    timeline.position = position;
    timeline.fitments.push({ position, startsAt: time, endsAt: null });
    timelines.set(timeline.id, timeline);
  }
}
