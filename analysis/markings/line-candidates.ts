import type { MarkingField, Region } from '@treadlight/domain/analysis';

import { MAX_MATCH_COST } from './lexicon-search';
import type { LineReading } from './line-reader';
import type { LinePoint } from './text-detector';
import config from './text-model-config.json' with { type: 'json' };

export interface Candidate {
  value: string;
  /** The mean match cost over the line's readings. */
  cost: number;
  region: Region;
}

export type LineCandidates = Partial<Record<MarkingField, Candidate[]>>;

const MAX_CANDIDATES_PER_FIELD = 8;

/** Averages the readings of one line. A reading that lacks a value counts as `MAX_MATCH_COST`. */
export function combineReadings(
  readings: LineReading[],
  fields: readonly MarkingField[],
  locateColumns: (columns: LinePoint[]) => Region,
): LineCandidates {
  function listCandidates(field: MarkingField): Candidate[] {
    const candidates = new Map<string, { cost: number; columns: LinePoint[] }>();
    for (const { matches, columns } of readings) {
      for (const { value, cost, startFrame, endFrame } of matches[field]) {
        const candidate = candidates.get(value) ?? {
          cost: MAX_MATCH_COST,
          columns: columns.slice(startFrame * config.stridePx, endFrame * config.stridePx),
        };
        candidate.cost -= (MAX_MATCH_COST - cost) / readings.length;
        candidates.set(value, candidate);
      }
    }
    return [...candidates]
      .sort(([, first], [, second]) => first.cost - second.cost)
      .slice(0, MAX_CANDIDATES_PER_FIELD)
      .map(([value, { cost, columns }]) => ({ value, cost, region: locateColumns(columns) }));
  }

  return Object.fromEntries(fields.map((field) => [field, listCandidates(field)]));
}
