import { MARKING_FIELDS, PHOTO_STEPS, type AnalysisResult } from '@treadlight/domain/analysis';
import {
  AREA_LABELS,
  MARKING_LABELS,
  RATING_LABELS,
  SEVERITY_LABELS,
} from '@treadlight/domain/labels';
import { computeOverallRating, requiresRetake } from '@treadlight/domain/rating';

const LABEL_WIDTH = 16;

export function formatReport(result: AnalysisResult): string {
  const { findings, markings, qualityNotes } = result;
  const lines = [];

  const isWholeInspection = PHOTO_STEPS.every((step) => findings.some(({ area }) => area === step));
  if (isWholeInspection) {
    const rating = RATING_LABELS[computeOverallRating(result, new Date())];
    lines.push(formatLine('Rating', requiresRetake(findings) ? 'Retake needed' : rating));
  }
  for (const { area, severity, confidence, summary } of findings) {
    const verdict = `${SEVERITY_LABELS[severity]} (confidence ${confidence.toFixed(2)})`;
    lines.push(formatLine(AREA_LABELS[area], `${verdict}. ${summary}`));
  }
  for (const field of MARKING_FIELDS) {
    const value = markings[field];
    if (value !== null) lines.push(formatLine(MARKING_LABELS[field], value));
  }
  for (const { step, message } of qualityNotes) {
    lines.push(formatLine(`Photo: ${step}`, message));
  }
  return lines.join('\n');
}

function formatLine(label: string, text: string): string {
  return `  ${label.padEnd(LABEL_WIDTH)} ${text}`;
}
