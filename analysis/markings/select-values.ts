import type { MarkingField } from '@treadlight/domain/analysis';
import { parseLeadingLoadSpeed } from '@treadlight/domain/markings/load-speed';
import { findTyreSize } from '@treadlight/domain/markings/tyre-size';
import { isValidDotWeekYear } from '@treadlight/domain/tyre-age';

import { MAX_MATCH_COST } from './lexicon-search';
import { computeLoadSpeedPriorCost } from './load-index-prior';
import type { Observation } from './observations';

export interface SelectedValue extends Observation {
  /** Log-likelihood ratio between this value and the next best, over all lines. */
  margin: number;
}

export type SelectedValues = Record<MarkingField, SelectedValue | null>;

/** Chosen on the tune split. A value is blank unless it meets both limits. */
const THRESHOLDS: Record<MarkingField, { maxCost: number; minMargin: number }> = {
  brand: { maxCost: 7, minMargin: 3 },
  sizeCode: { maxCost: 5, minMargin: 2.5 },
  loadSpeed: { maxCost: 4, minMargin: 2.5 },
  dotWeekYear: { maxCost: 5, minMargin: 3 },
};

/** Sizes that differ only in their letters, such as 205/55R16 and P205/55ZR16, support each other. */
function getVotingKey({ field, value }: Observation): string {
  return field === 'sizeCode' ? value.replace(/\D/g, '') : value;
}

/** Lines are independent evidence, so their log-likelihood ratios add up. */
function sumEvidence(observations: Observation[], value: string): number {
  return observations
    .filter((observation) => observation.value === value)
    .reduce((sum, { cost }) => sum + Math.max(0, MAX_MATCH_COST - cost), 0);
}

function selectValue(allObservations: Observation[], field: MarkingField): SelectedValue | null {
  const observations = allObservations.filter((observation) => observation.field === field);
  const [best, ...others] = observations
    .map((observation) => ({ observation, evidence: sumEvidence(observations, observation.value) }))
    .sort(
      (first, second) =>
        second.evidence - first.evidence || first.observation.cost - second.observation.cost,
    );
  if (!best) return null;

  const runnerUp = others.find(
    ({ observation }) => getVotingKey(observation) !== getVotingKey(best.observation),
  );
  const margin = best.evidence - (runnerUp?.evidence ?? 0);
  const { maxCost, minMargin } = THRESHOLDS[field];
  return best.observation.cost <= maxCost && margin >= minMargin
    ? { ...best.observation, margin }
    : null;
}

function addLoadSpeedPrior(observation: Observation, sizeCode = ''): Observation {
  const match = observation.field === 'loadSpeed' && parseLeadingLoadSpeed(observation.value);
  if (!match) return observation;
  const priorCost = computeLoadSpeedPriorCost(match.loadSpeed, findTyreSize(sizeCode)?.size);
  return { ...observation, cost: observation.cost + priorCost };
}

export function selectValues(observations: Observation[], now: Date): SelectedValues {
  const sizeCode = selectValue(observations, 'sizeCode');
  const date = selectValue(observations, 'dotWeekYear');
  return {
    brand: selectValue(observations, 'brand'),
    sizeCode,
    loadSpeed: selectValue(
      observations.map((observation) => addLoadSpeedPrior(observation, sizeCode?.value)),
      'loadSpeed',
    ),
    dotWeekYear: date && isValidDotWeekYear(date.value, now) ? date : null,
  };
}
