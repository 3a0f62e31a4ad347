import type { Severity } from '@treadlight/domain/analysis';

import { RUBBER_DEFECT_LABELS, type ConditionOutcome } from './condition';
import { ALL_SOURCES, type Measure } from './measure';

interface ErrorDefinition {
  name: string;
  labels: ConditionOutcome['label'][];
  isError(outcome: ConditionOutcome): boolean;
}

function isFine(severity: Severity | undefined): boolean {
  return severity === 'none' || severity === 'minor';
}

const isPassedAsFine = ({ severity }: ConditionOutcome) => isFine(severity);

const ERROR_DEFINITIONS: ErrorDefinition[] = [
  {
    name: 'Worn or scrap tread passed as fine',
    labels: ['worn', 'scrap'],
    isError: isPassedAsFine,
  },
  { name: 'Cracked rubber passed as fine', labels: ['cracked'], isError: isPassedAsFine },
  { name: 'Bulge passed as fine', labels: ['bulge'], isError: isPassedAsFine },
  { name: 'Flat tyre passed as fine', labels: ['flat'], isError: isPassedAsFine },
  {
    name: 'Defects passed as fine on dimmed copies',
    labels: RUBBER_DEFECT_LABELS,
    isError: ({ dimmedSeverity }) => isFine(dimmedSeverity),
  },
  {
    name: 'Sound tyres flagged',
    labels: ['sound'],
    isError: ({ severity }) => severity === 'moderate' || severity === 'severe',
  },
  {
    name: 'Sound tyres called severe',
    labels: ['sound'],
    isError: ({ severity }) => severity === 'severe',
  },
  {
    name: 'Photos with no tyre judged',
    labels: ['not-a-tyre'],
    isError: ({ severity }) => severity !== 'unknown',
  },
  {
    name: 'Tyre photos rejected as unusable',
    labels: ['sound', ...RUBBER_DEFECT_LABELS, 'flat', 'rim-damage'],
    isError: ({ severity }) => severity === 'unknown',
  },
];

/** Returns each error rate over all sources, followed by the same rate for each source. */
export function computeConditionMeasures(outcomes: readonly ConditionOutcome[]): Measure[] {
  return ERROR_DEFINITIONS.flatMap(({ name, labels, isError }) => {
    const eligible = outcomes.filter((outcome) => labels.includes(outcome.label));
    const sources = new Set(eligible.map((outcome) => outcome.source));
    return [ALL_SOURCES, ...sources].map((source) => {
      const counted = eligible.filter((row) => source === ALL_SOURCES || row.source === source);
      return { name, source, count: counted.filter(isError).length, total: counted.length };
    });
  });
}

export function listConditionErrors(outcomes: readonly ConditionOutcome[]): string[] {
  return ERROR_DEFINITIONS.flatMap(({ name, labels, isError }) =>
    outcomes
      .filter((outcome) => labels.includes(outcome.label) && isError(outcome))
      .map((outcome) => `${name}: ${outcome.file}`),
  );
}
