import {
  type DetectedMarkings,
  EMPTY_MARKING_VALUES,
  type Finding,
  MARKING_FIELDS,
  type MarkingField,
} from '@treadlight/domain/analysis';
import { findTyreSize } from '@treadlight/domain/markings/tyre-size';

import type { SelectedValues } from './select-values';

export interface MarkingsResult {
  markings: DetectedMarkings;
  finding: Finding;
}

const FIELD_LABELS: Record<MarkingField, string> = {
  brand: 'brand',
  sizeCode: 'size',
  loadSpeed: 'load/speed rating',
  dotWeekYear: 'date',
};
const MAX_CONFIDENCE = 0.98;
const UNREAD_SUMMARY = "We couldn't read the markings on this tyre. You can type them in.";
const SPARE_SUMMARY =
  'This size belongs to a temporary spare. Keep to the speed limit on its label and have a full-size tyre fitted soon.';

function formatFieldList(fields: MarkingField[], type: Intl.ListFormatType): string {
  return new Intl.ListFormat('en-GB', { type }).format(fields.map((field) => FIELD_LABELS[field]));
}

function summariseFields(values: SelectedValues): string {
  const readFields = MARKING_FIELDS.filter((field) => values[field]);
  const unreadFields = MARKING_FIELDS.filter((field) => !values[field]);
  const summary = `We read the ${formatFieldList(readFields, 'conjunction')}.`;
  if (unreadFields.length === 0) return summary;
  return `${summary} We couldn't read the ${formatFieldList(unreadFields, 'disjunction')}.`;
}

function buildFinding(values: SelectedValues): Finding {
  const readValues = Object.values(values).filter((value) => value !== null);
  const mainValue = values.sizeCode ?? readValues[0];
  if (!mainValue) {
    return {
      area: 'markings',
      severity: 'unknown',
      summary: UNREAD_SUMMARY,
      confidence: 0,
      region: null,
    };
  }
  const isSpare = findTyreSize(values.sizeCode?.value ?? '')?.size.isTemporarySpare;
  const minLogOdds = Math.min(...readValues.map((value) => value.logOdds));
  return {
    area: 'markings',
    severity: isSpare ? 'moderate' : 'none',
    summary: isSpare ? SPARE_SUMMARY : summariseFields(values),
    confidence: Math.min(1 / (1 + Math.exp(-minLogOdds)), MAX_CONFIDENCE),
    region: mainValue.region,
  };
}

export function buildMarkingsResult(values: SelectedValues): MarkingsResult {
  const markings: DetectedMarkings = { ...EMPTY_MARKING_VALUES, regions: {} };
  for (const field of MARKING_FIELDS) {
    const selected = values[field];
    if (!selected) continue;
    markings[field] = selected.value;
    markings.regions[field] = selected.region;
  }
  return { markings, finding: buildFinding(values) };
}
