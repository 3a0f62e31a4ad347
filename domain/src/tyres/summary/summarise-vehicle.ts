import { isPositionUnlocked, type Plan } from '../../plan';
import { POSITIONS, type Position } from '../../position';
import type { PositionStatus, Vehicle } from '../../vehicle';
import { formatPositions } from '../labels';
import { findFittedTyre, type VehicleTyres } from '../tyre';
import { listAxleItems } from './axle-items';
import { listInspectionItems, listStaleResultItems } from './inspection-items';
import {
  SUMMARY_ITEM_LEVELS,
  type SummaryItem,
  type SummaryItemContent,
  type SummaryLevel,
} from './summary-item';
import { listSpareItems, listTyreItems } from './tyre-items';

/** `clear` requires a recent, conclusive result for all four tyres and no item that needs action. */
export type SummaryStatus = Exclude<SummaryLevel, 'info'> | 'unchecked' | 'incomplete' | 'clear';

export interface VehicleSummary {
  status: SummaryStatus;
  headline: string;
  checkedCount: number;
  /** Such as `2 of 4 checked`. */
  coverage: string;
  nextStep: string;
  /** Most serious first. */
  items: SummaryItem[];
}

export interface SummaryInput {
  vehicle: Pick<Vehicle, 'positions' | 'isReadOnly'>;
  vehicleTyres: VehicleTyres;
  plan: Plan;
}

const HEADLINES: Record<SummaryStatus, string> = {
  urgent: 'Get help before you drive',
  caution: 'Needs attention soon',
  unchecked: 'No results yet',
  incomplete: 'Not the full picture yet',
  clear: 'Nothing of concern seen',
};

const ITEM_KIND_ORDER = Object.keys(SUMMARY_ITEM_LEVELS);

/** Summarises the fitted tyres. `plan` affects only `nextStep`; it never removes an item. */
export function summariseVehicle(input: SummaryInput, now: Date): VehicleSummary {
  const items = listItems(input, now);
  const checkedCount = POSITIONS.filter(
    (position) => input.vehicle.positions[position].latestInspection !== null,
  ).length;
  const status = getSummaryStatus(items, checkedCount);
  return {
    status,
    headline: HEADLINES[status],
    checkedCount,
    coverage: `${checkedCount} of ${POSITIONS.length} checked`,
    nextStep: getNextStep(items, input),
    items,
  };
}

/** Returns the most serious item that has a next step. */
export function findActionItem(items: readonly SummaryItem[]): SummaryItem | undefined {
  return items.find((item) => item.nextStep !== null);
}

function listItems({ vehicle, vehicleTyres }: SummaryInput, now: Date): SummaryItem[] {
  const contents: SummaryItemContent[] = [
    ...listAxleItems(vehicleTyres.tyres),
    ...listSpareItems(vehicleTyres.spare),
    ...listStaleResultItems(vehicle.positions, now),
  ];
  for (const position of POSITIONS) {
    contents.push(...listInspectionItems(position, vehicle.positions[position]));
    const tyre = findFittedTyre(vehicleTyres.tyres, position);
    if (tyre) contents.push(...listTyreItems(position, tyre, now));
  }
  return contents
    .sort(
      (first, second) => ITEM_KIND_ORDER.indexOf(first.kind) - ITEM_KIND_ORDER.indexOf(second.kind),
    )
    .map((content) => ({
      ...content,
      level: SUMMARY_ITEM_LEVELS[content.kind],
      subject: content.positions.length > 0 ? formatPositions(content.positions) : 'Spare',
    }));
}

function getSummaryStatus(items: readonly SummaryItem[], checkedCount: number): SummaryStatus {
  const worstLevel = items.at(0)?.level;
  if (worstLevel === 'urgent' || worstLevel === 'caution') return worstLevel;
  if (checkedCount === 0) return 'unchecked';
  const needsAction = findActionItem(items) !== undefined;
  return needsAction || checkedCount < POSITIONS.length ? 'incomplete' : 'clear';
}

function getNextStep(items: readonly SummaryItem[], { vehicle, plan }: SummaryInput): string {
  const actionItem = findActionItem(items);
  if (actionItem) return `${actionItem.subject}: ${actionItem.nextStep}`;

  const uncheckedPositions = POSITIONS.filter(
    (position) => vehicle.positions[position].latestInspection === null,
  );
  if (uncheckedPositions.length === 0) {
    return 'Check again in a month, and check the pressures before a long trip.';
  }

  const remainingPositions = uncheckedPositions.filter(
    (position) => !isResultPending(vehicle.positions[position]),
  );
  const unlockedPositions = remainingPositions.filter(
    (position) => !vehicle.isReadOnly && isPositionUnlocked(plan, position),
  );
  if (unlockedPositions.length > 0) return `Check ${formatPositionPhrase(unlockedPositions)}.`;
  if (remainingPositions.length > 0) {
    return `Look over ${formatPositionPhrase(remainingPositions)} by hand.`;
  }
  return 'Results are on their way. Meanwhile, go through the checklist by hand.';
}

function isResultPending({ unfinishedInspection }: PositionStatus): boolean {
  return unfinishedInspection !== null && unfinishedInspection.status !== 'failed';
}

function formatPositionPhrase(positions: readonly Position[]): string {
  if (positions.length === POSITIONS.length) return 'all four tyres';
  return `the ${formatPositions(positions).toLowerCase()}`;
}
