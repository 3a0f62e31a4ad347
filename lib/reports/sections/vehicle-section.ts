import { RATING_LABELS } from '@treadlight/domain/labels';
import { POSITION_LABELS, type Position } from '@treadlight/domain/position';
import { RATING_TONES, SUMMARY_TONES } from '@treadlight/domain/status-tones';
import {
  CHECKLIST_ANSWER_LABELS,
  CHECKLIST_ITEM_LABELS,
} from '@treadlight/domain/tyres/checklist-labels';
import { formatDepth } from '@treadlight/domain/tyres/depth';
import { describeOperation, formatTyreName } from '@treadlight/domain/tyres/labels';
import { summariseVehicle } from '@treadlight/domain/tyres/summary/summarise-vehicle';
import type { SummaryItem } from '@treadlight/domain/tyres/summary/summary-item';
import { findFittedTyre } from '@treadlight/domain/tyres/tyre';

import {
  addTopMargin,
  createRow,
  createRule,
  createStack,
  setMinimumHeight,
  type Block,
} from '../layout/blocks';
import {
  addSectionTitle,
  createNotice,
  createPageTitle,
  createStatusLabel,
} from '../layout/controls';
import type { Section } from '../layout/pages';
import { createText } from '../layout/text';
import { textStyles } from '../layout/theme';
import type { SectionContext } from '../report-content';
import { createCarDiagram } from './car-diagram';
import { describeVehicle } from './vehicle-text';

const DIAGRAM_WIDTH_PT = 108;
const AXLE_SPACING_PT = 112;

export function createVehicleSection(context: SectionContext): Section {
  const { vehicle, now } = context;
  const { status, headline, nextStep, coverage, items } = summariseVehicle(context, now);
  return [
    createPageTitle(`Tyres: ${coverage}`, vehicle.nickname, describeVehicle(vehicle)),
    addTopMargin(12, createNotice(SUMMARY_TONES[status], headline, nextStep, textStyles.headline)),
    addTopMargin(20, createCarOverview(context)),
    ...addSectionTitle('What was found', items.map(createSummaryRow)),
    ...addSectionTitle('Recorded by the driver', listRecordRows(context)),
  ];
}

function createCarOverview(context: SectionContext): Block {
  const createSide = (front: Position, rear: Position) =>
    createStack([
      addTopMargin(18, setMinimumHeight(AXLE_SPACING_PT, createPositionSummary(front, context))),
      addTopMargin(7, createPositionSummary(rear, context)),
    ]);
  return createRow(
    [
      { block: createSide('FL', 'RL') },
      { block: createCarDiagram(context.vehicle.positions), width: DIAGRAM_WIDTH_PT },
      { block: createSide('FR', 'RR') },
    ],
    22,
  );
}

function createPositionSummary(position: Position, context: SectionContext): Block {
  const { latestInspection, standingWarning } = context.vehicle.positions[position];
  const rating = latestInspection?.overall;
  const details = listPositionDetails(position, context);
  return createStack(
    [
      createText(POSITION_LABELS[position], textStyles.sectionTitle),
      createRule(),
      rating
        ? createStatusLabel(RATING_TONES[rating], RATING_LABELS[rating])
        : createText('Not checked', textStyles.muted),
      standingWarning && createStatusLabel('danger', 'An earlier warning still stands'),
      createStack(details.map((detail) => createText(detail, textStyles.caption))),
    ],
    4,
  );
}

function listPositionDetails(position: Position, context: SectionContext): string[] {
  const { latestInspection, unfinishedInspection } = context.vehicle.positions[position];
  const tyre = findFittedTyre(context.vehicleTyres.tyres, position);
  const reading = tyre?.depthReadings.at(-1);
  return [
    latestInspection && `Checked on ${context.formatDate(latestInspection.capturedAt)}`,
    unfinishedInspection &&
      `A check on ${context.formatDate(unfinishedInspection.capturedAt)} has no result yet`,
    tyre && formatTyreName(tyre),
    reading &&
      `Tread ${formatDepth(reading)} by gauge on ${context.formatDate(reading.measuredAt)}`,
  ].filter((detail) => typeof detail === 'string');
}

function createSummaryRow({ level, subject, title, detail }: SummaryItem): Block {
  return createTableRow(createStatusLabel(SUMMARY_TONES[level], subject), title, detail);
}

function listRecordRows(context: SectionContext): Block[] {
  const { changes, spare } = context.vehicleTyres;
  const records = changes.map(({ operation, changedAt }) => ({
    ...describeOperation(operation),
    recordedAt: changedAt,
  }));
  if (spare) {
    records.push({
      title: CHECKLIST_ITEM_LABELS.spare.name,
      detail: CHECKLIST_ANSWER_LABELS[spare.answer],
      recordedAt: spare.checkedAt,
    });
  }
  return records
    .sort((first, second) => Date.parse(second.recordedAt) - Date.parse(first.recordedAt))
    .map(({ title, detail, recordedAt }) =>
      createTableRow(createText(context.formatDate(recordedAt), textStyles.muted), title, detail),
    );
}

function createTableRow(label: Block, title: string, detail: string): Block {
  const description = createStack([
    createText(title, textStyles.strong),
    createText(detail, textStyles.body),
  ]);
  const row = createRow([{ block: label, width: 104 }, { block: description }], 10);
  return addTopMargin(5, createStack([createRule(), row], 5));
}
