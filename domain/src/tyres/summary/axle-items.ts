import type { MarkingField } from '../../analysis';
import type { Position } from '../../position';
import { listMarkingDifferences } from '../marking-comparison';
import { findFittedTyre, type Tyre } from '../tyre';
import type { SummaryItemContent } from './summary-item';

// Only left is compared with right: front and rear sizes may differ by design.
const AXLES: readonly [left: Position, right: Position][] = [
  ['FL', 'FR'],
  ['RL', 'RR'],
];

const MISMATCH_RULES: Partial<
  Record<MarkingField, Pick<SummaryItemContent, 'kind' | 'title' | 'nextStep'>>
> = {
  sizeCode: {
    kind: 'size_mismatch',
    title: 'Different sizes on one axle',
    nextStep: 'Read the size on both tyres. If they do differ, have a matching pair fitted.',
  },
  loadSpeed: {
    kind: 'load_speed_mismatch',
    title: 'Different load or speed ratings',
    nextStep: "Make sure that both ratings meet the figure in the car's handbook.",
  },
  brand: { kind: 'brand_mismatch', title: 'Different brands on one axle', nextStep: null },
};

export function listAxleItems(tyres: readonly Tyre[]): SummaryItemContent[] {
  return AXLES.flatMap(([leftPosition, rightPosition]) => {
    const leftTyre = findFittedTyre(tyres, leftPosition);
    const rightTyre = findFittedTyre(tyres, rightPosition);
    if (!leftTyre || !rightTyre) return [];

    const differences = listMarkingDifferences(leftTyre.markings, rightTyre.markings);
    return differences.flatMap(({ field, previousValue: leftValue, currentValue: rightValue }) => {
      const rule = MISMATCH_RULES[field];
      if (!rule) return [];
      return {
        ...rule,
        positions: [leftPosition, rightPosition],
        detail: `${leftValue} on the left, ${rightValue} on the right.`,
      };
    });
  });
}
