import type { Finding } from '@treadlight/domain/analysis';

import type { Defect } from './defect-detector';
import type { DefectEvidence } from './defect-evidence';
import { computeDefectProbability, DEFECT_GRADES } from './defect-grades';

export type RubberArea = 'tread' | 'sidewall';

const NOTHING_SEEN_SUMMARIES: Record<RubberArea, string> = {
  tread:
    "No worn-out patches, tears or cracks were seen in this part of the tread. A photo can't measure depth, so check that with a gauge.",
  sidewall: 'No cracks or bulges were seen in the part of the sidewall that the photos show.',
};

/** The defects that each of those summaries rules out, which set its confidence. */
const EXCLUDED_DEFECTS: Record<RubberArea, Defect[]> = {
  tread: ['worn', 'cracked'],
  sidewall: ['cracked', 'bulge'],
};

/** Returns the most severe, then the most certain, defect that `evidence` supports. */
export function findWorstDefect(
  area: RubberArea,
  evidence: readonly DefectEvidence[],
): Finding | undefined {
  const findings = evidence.flatMap(({ step, defect, score, box }): Finding[] => {
    const grade = DEFECT_GRADES[step][defect]?.find(({ minScore }) => score >= minScore);
    if (!grade) return [];
    const { severity, summary } = grade;
    const confidence = computeDefectProbability(defect, score);
    return [{ area, severity, summary, confidence, region: { step, ...box } }];
  });
  findings.sort((first, second) => second.confidence - first.confidence);
  return findings.find(({ severity }) => severity === 'severe') ?? findings[0];
}

export function createNothingSeenFinding(
  area: RubberArea,
  evidence: readonly DefectEvidence[],
): Finding {
  const probabilities = evidence
    .filter(({ defect }) => EXCLUDED_DEFECTS[area].includes(defect))
    .map(({ defect, score }) => computeDefectProbability(defect, score));
  return {
    area,
    severity: 'none',
    summary: NOTHING_SEEN_SUMMARIES[area],
    confidence: 1 - Math.max(0, ...probabilities),
    region: { step: area, x: 0, y: 0, width: 1, height: 1 },
  };
}
