import type { Inspection, Photo } from '@treadlight/domain/inspection';
import {
  AREA_LABELS,
  RATING_DESCRIPTIONS,
  RATING_LABELS,
  SEVERITY_LABELS,
} from '@treadlight/domain/labels';
import { POSITION_LABELS, type Position } from '@treadlight/domain/position';
import { computeOverallRating, type Rating } from '@treadlight/domain/rating';
import { RATING_TONES, SEVERITY_TONES } from '@treadlight/domain/status-tones';
import { findTyreAt, type Tyre } from '@treadlight/domain/tyres/tyre';

import { addTopMargin, createRow, createStack, type Block } from '../layout/blocks';
import {
  addSectionTitle,
  createFactList,
  createNotice,
  createPageTitle,
  createStatusLabel,
} from '../layout/controls';
import type { Section } from '../layout/pages';
import { createText } from '../layout/text';
import { textStyles } from '../layout/theme';
import type { SectionContext } from '../report-content';
import { createAnnotatedPhoto } from './annotated-photo';
import { listInspectionNotices } from './inspection-notices';
import { listManualFacts, listMarkingFacts } from './tyre-facts';
import { describeVehicle, joinDetails } from './vehicle-text';

/** `position` is the section's title; after a rotation it differs from `inspection.position`. */
export function createInspectionSection(
  inspection: Inspection,
  position: Position,
  context: SectionContext,
): Section {
  const { vehicle, vehicleTyres, now } = context;
  const tyre = findTyreAt(vehicleTyres.tyres, inspection.position, inspection.capturedAt);
  if (!tyre) throw new Error(`vehicleTyres has no tyre for inspection ${inspection.id}`);

  const findingColumns = inspection.photos.map((photo) => ({
    block: createFindingColumn(inspection, photo, context),
  }));
  return [
    createPageTitle(
      `Checked on ${context.formatDate(inspection.capturedAt)}`,
      `${POSITION_LABELS[position]} tyre`,
      joinDetails([vehicle.nickname, describeVehicle(vehicle)]),
    ),
    addTopMargin(12, createRatingPanel(computeOverallRating(inspection, now))),
    ...listInspectionNotices(inspection, tyre, context).map((notice) => addTopMargin(5, notice)),
    addTopMargin(14, createRow(findingColumns, 14)),
    addTopMargin(14, createFactColumns(inspection, tyre, context)),
    ...addSectionTitle("Driver's notes", listNoteBlocks(inspection.notes)),
  ];
}

function createRatingPanel(rating: Rating): Block {
  return createNotice(
    RATING_TONES[rating],
    RATING_LABELS[rating],
    RATING_DESCRIPTIONS[rating],
    textStyles.headline,
  );
}

function createFindingColumn(inspection: Inspection, photo: Photo, context: SectionContext): Block {
  const image = context.imagesByPhotoId.get(photo.id);
  if (!image) throw new Error(`imagesByPhotoId has no entry for photo ${photo.id}`);

  const findingBlocks = inspection.findings
    .filter(({ area }) => area === photo.step)
    .flatMap(({ severity, summary }) => [
      createStatusLabel(SEVERITY_TONES[severity], SEVERITY_LABELS[severity]),
      createText(summary, textStyles.body),
    ]);
  const qualityBlocks = inspection.qualityNotes
    .filter(({ step }) => step === photo.step)
    .map(({ message }) => createText(message, textStyles.caption));
  const title = addTopMargin(3, createText(AREA_LABELS[photo.step], textStyles.sectionTitle));
  return createStack(
    [createAnnotatedPhoto(inspection, photo, image), title, ...findingBlocks, ...qualityBlocks],
    2,
  );
}

function createFactColumns({ markings }: Inspection, tyre: Tyre, context: SectionContext): Block {
  return createRow(
    [
      { block: createFactList('Markings', listMarkingFacts(markings)) },
      { block: createFactList('Checked by hand', listManualFacts(tyre, context)) },
    ],
    20,
  );
}

/** Returns one block for each line, so that a note with many lines can continue on the next page. */
function listNoteBlocks(notes: string | null): Block[] {
  return notes?.split('\n').map((line) => createText(line, textStyles.body)) ?? [];
}
