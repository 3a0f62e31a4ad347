import { MARKING_FIELDS, type MarkingField } from '@treadlight/domain/analysis';
import type { TyreMarkings } from '@treadlight/domain/inspection';
import { MARKING_LABELS } from '@treadlight/domain/labels';
import { CHECKLIST_ITEMS } from '@treadlight/domain/tyres/checklist';
import {
  CHECKLIST_ANSWER_LABELS,
  CHECKLIST_ITEM_LABELS,
} from '@treadlight/domain/tyres/checklist-labels';
import { DEPTH_WARNINGS, formatDepth, getDepthLevel } from '@treadlight/domain/tyres/depth';
import type { Tyre } from '@treadlight/domain/tyres/tyre';

import type { Fact } from '../layout/controls';
import { textStyles, tones } from '../layout/theme';
import type { SectionContext } from '../report-content';

const PROBLEM_STYLE = { ...textStyles.strong, color: tones.danger.text };

export function listMarkingFacts(markings: TyreMarkings | null): Fact[] {
  return MARKING_FIELDS.map((field) => {
    const label = MARKING_LABELS[field];
    const value = markings?.[field];
    if (!value) return { label, value: 'Not read', valueStyle: textStyles.muted };
    return {
      label,
      value: field === 'dotWeekYear' ? formatDotWeekYear(value) : value,
      detail: describeTypedValue(markings, field),
    };
  });
}

/** Lists the driver's newest gauge reading and checklist answers for `tyre`. */
export function listManualFacts(tyre: Tyre, context: SectionContext): Fact[] {
  const checklistFacts = CHECKLIST_ITEMS.map((item): Fact => {
    const label = CHECKLIST_ITEM_LABELS[item].name;
    const result = tyre.checklist[item];
    if (!result) return { label, value: 'Not checked', valueStyle: textStyles.muted };
    return {
      label,
      value: CHECKLIST_ANSWER_LABELS[result.answer],
      date: context.formatDate(result.checkedAt),
      valueStyle: result.answer === 'problem' ? PROBLEM_STYLE : textStyles.strong,
    };
  });
  return [getDepthFact(tyre, context), ...checklistFacts];
}

function getDepthFact({ depthReadings }: Tyre, context: SectionContext): Fact {
  const label = 'Tread depth';
  const reading = depthReadings.at(-1);
  if (!reading) return { label, value: 'Not measured', valueStyle: textStyles.muted };

  const value = formatDepth(reading);
  const date = context.formatDate(reading.measuredAt);
  const level = getDepthLevel(reading.depthMm);
  if (level === 'adequate') return { label, value, date };
  return { label, value, date, detail: DEPTH_WARNINGS[level].title, valueStyle: PROBLEM_STYLE };
}

function formatDotWeekYear(dotWeekYear: string): string {
  return `${dotWeekYear} (week ${Number(dotWeekYear.slice(0, 2))} of 20${dotWeekYear.slice(2)})`;
}

function describeTypedValue({ typed, detected }: TyreMarkings, field: MarkingField) {
  if (typed[field] === null) return undefined;
  if (detected[field] === null || detected[field] === typed[field]) return 'Typed by the driver';
  return `Typed by the driver; read as ${detected[field]}`;
}
