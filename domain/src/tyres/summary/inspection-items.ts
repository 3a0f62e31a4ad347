import { millisecondsInDay } from 'date-fns/constants';

import type { Severity } from '../../analysis';
import type { Inspection } from '../../inspection';
import { AREA_LABELS, RATING_DESCRIPTIONS, SEVERITY_LABELS } from '../../labels';
import { POSITIONS, type Position } from '../../position';
import { listUnknownSteps } from '../../rating';
import type { PositionStatus, Vehicle } from '../../vehicle';
import { describeSevereFindings } from '../labels';
import type { SummaryItemContent } from './summary-item';

export const STALE_RESULT_AGE_DAYS = 31;

const FINDING_RULES: Partial<Record<Severity, Pick<SummaryItemContent, 'kind' | 'nextStep'>>> = {
  severe: { kind: 'severe_finding', nextStep: RATING_DESCRIPTIONS.seek_professional },
  moderate: { kind: 'moderate_finding', nextStep: 'Have this tyre looked at soon.' },
  minor: { kind: 'minor_finding', nextStep: null },
};

export function listInspectionItems(
  position: Position,
  { latestInspection, standingWarning }: PositionStatus,
): SummaryItemContent[] {
  const items = latestInspection ? listFindingItems(position, latestInspection) : [];
  if (standingWarning) {
    items.push({
      kind: 'standing_warning',
      positions: [position],
      title: 'An earlier warning still stands',
      detail: describeSevereFindings(standingWarning),
      nextStep: RATING_DESCRIPTIONS.seek_professional,
      inspectionId: standingWarning.id,
    });
  }
  if (latestInspection && listUnknownSteps(latestInspection.findings).length > 0) {
    items.push({
      kind: 'inconclusive_result',
      positions: [position],
      title: 'Not fully judged',
      detail: "The photos didn't show enough to judge every part of this tyre.",
      nextStep: 'Check this tyre again in good light.',
      inspectionId: latestInspection.id,
    });
  }
  return items;
}

function listFindingItems(position: Position, inspection: Inspection): SummaryItemContent[] {
  return inspection.findings.flatMap(({ area, severity, summary }) => {
    const rule = FINDING_RULES[severity];
    if (!rule) return [];
    return {
      ...rule,
      positions: [position],
      title: `${SEVERITY_LABELS[severity]} ${AREA_LABELS[area].toLowerCase()} finding`,
      detail: summary,
      inspectionId: inspection.id,
    };
  });
}

export function listStaleResultItems(
  statuses: Vehicle['positions'],
  now: Date,
): SummaryItemContent[] {
  const cutoffMs = now.getTime() - STALE_RESULT_AGE_DAYS * millisecondsInDay;
  const positions = POSITIONS.filter((position) => {
    const inspection = statuses[position].latestInspection;
    return inspection !== null && Date.parse(inspection.capturedAt) < cutoffMs;
  });
  if (positions.length === 0) return [];

  return [
    {
      kind: 'stale_result',
      positions,
      title: 'Last checked over a month ago',
      detail: 'A tyre can change a lot in that time.',
      nextStep: positions.length === 1 ? 'Check this tyre again.' : 'Check these tyres again.',
    },
  ];
}
