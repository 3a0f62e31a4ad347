import { POSITIONS, type Position } from '../position';
import { compareTimes } from './record-time';
import type { Tyre } from './tyre';

export interface RemovedTyre extends Tyre {
  lastPosition: Position;
}

/** Tyres that came off the vehicle together and are still off it. */
export interface RemovedSet {
  removedAt: string;
  tyres: RemovedTyre[];
}

/** Returns the most recently removed set first. */
export function listRemovedSets(tyres: readonly Tyre[]): RemovedSet[] {
  const setsByTime = new Map<string, RemovedSet>();
  for (const lastPosition of POSITIONS) {
    for (const tyre of tyres) {
      const lastFitment = tyre.fitments.at(-1);
      if (lastFitment?.position !== lastPosition || lastFitment.endsAt === null) continue;

      const removedAt = lastFitment.endsAt;
      const set = setsByTime.get(removedAt) ?? { removedAt, tyres: [] };
      set.tyres.push({ ...tyre, lastPosition });
      setsByTime.set(removedAt, set);
    }
  }
  return [...setsByTime.values()].sort((first, second) =>
    compareTimes(second.removedAt, first.removedAt),
  );
}
