import { MARKING_FIELDS, type MarkingField, type Region } from '@treadlight/domain/analysis';

import { MAX_MATCH_COST } from './lexicon-search';
import type { LineReading } from './line-reader';
import type { LinePoint } from './text-detector';
import config from './text-model-config.json' with { type: 'json' };

/** The evidence that one line of text gives for one value. */
export interface Observation {
  field: MarkingField;
  value: string;
  /** The mean match cost over the line's readings. */
  cost: number;
  region: Region;
}

const MAX_VALUES_PER_LINE = 6;

/** Averages the readings of one line. A reading that lacks a value counts as `MAX_MATCH_COST`. */
export function combineReadings(
  readings: LineReading[],
  locateColumns: (columns: LinePoint[]) => Region,
): Observation[] {
  return MARKING_FIELDS.flatMap((field) => {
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
      .slice(0, MAX_VALUES_PER_LINE)
      .map(([value, { cost, columns }]) => ({
        field,
        value,
        cost,
        region: locateColumns(columns),
      }));
  });
}
