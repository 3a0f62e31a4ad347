import type { Inspection } from '@treadlight/domain/inspection';
import { RATING_LABELS } from '@treadlight/domain/labels';
import { POSITION_LABELS } from '@treadlight/domain/position';
import { RATING_TONES } from '@treadlight/domain/status-tones';
import { computeAgeYears, getAgeNote } from '@treadlight/domain/tyre-age';
import { describeSevereFindings } from '@treadlight/domain/tyres/labels';
import type { Tyre } from '@treadlight/domain/tyres/tyre';

import type { Block } from '../layout/blocks';
import { createNotice } from '../layout/controls';
import type { SectionContext } from '../report-content';

/** Lists what a reader must know about the tyre that `inspection` alone does not show. */
export function listInspectionNotices(
  inspection: Inspection,
  tyre: Tyre,
  context: SectionContext,
): Block[] {
  return [
    createStandingWarningNotice(inspection, tyre, context),
    createNewerResultNotice(inspection, tyre, context),
    createClearedWarningNotice(tyre, context),
    createAgeNotice(inspection, tyre, context),
    createLocationNotice(inspection, tyre),
  ].filter((notice) => notice !== null);
}

function createStandingWarningNotice(inspection: Inspection, tyre: Tyre, context: SectionContext) {
  const warning = tyre.standingWarning;
  if (!warning) return null;
  const title =
    warning.id === inspection.id
      ? 'This warning still stands'
      : `A warning from ${context.formatDate(warning.capturedAt)} still stands`;
  const message = `${describeSevereFindings(warning)} Later photos may have missed it.`;
  return createNotice('danger', title, message);
}

function createNewerResultNotice(inspection: Inspection, tyre: Tyre, context: SectionContext) {
  const latest = tyre.latestInspection;
  if (!latest?.overall || latest.id === inspection.id) return null;
  const date = context.formatDate(latest.capturedAt);
  return createNotice(
    latest.overall === 'good' ? 'neutral' : RATING_TONES[latest.overall],
    'There is a newer check of this tyre',
    `Its result on ${date} was ${RATING_LABELS[latest.overall]}.`,
  );
}

function createClearedWarningNotice({ warningConfirmation }: Tyre, context: SectionContext) {
  if (!warningConfirmation) return null;
  const date = context.formatDate(warningConfirmation.createdAt);
  return createNotice(
    'neutral',
    'A warning was cleared',
    `On ${date} the driver recorded that a professional had seen this tyre.`,
  );
}

function createAgeNotice({ markings }: Inspection, tyre: Tyre, { now }: SectionContext) {
  const dotWeekYear = markings?.dotWeekYear ?? tyre.markings.dotWeekYear;
  const note = getAgeNote(computeAgeYears(dotWeekYear, now));
  if (!note) return null;
  return createNotice(note.kind === 'unknown' ? 'neutral' : 'warning', note.title, note.message);
}

function createLocationNotice(inspection: Inspection, { position }: Tyre) {
  if (position === inspection.position) return null;
  const origin = `It was on the ${POSITION_LABELS[inspection.position].toLowerCase()} for this check`;
  if (position === null) return createNotice('neutral', 'This tyre is off the car', `${origin}.`);
  const destination = POSITION_LABELS[position].toLowerCase();
  return createNotice(
    'neutral',
    'This tyre has moved',
    `${origin}, and is now on the ${destination}.`,
  );
}
