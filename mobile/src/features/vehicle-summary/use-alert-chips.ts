import { POSITIONS } from '@treadlight/domain/position';
import type { SummaryItemKind } from '@treadlight/domain/tyres/summary/summary-item';
import type { Vehicle } from '@treadlight/domain/vehicle';

import type { ChipProps } from '../../ui/Chip';
import { SUMMARY_APPEARANCES } from './summary-appearance';
import { useVehicleSummary } from './use-vehicle-summary';

const { urgent, caution } = SUMMARY_APPEARANCES;

const ALERT_CHIPS: [SummaryItemKind, ChipProps][] = [
  ['standing_warning', { label: 'Warning stands', ...urgent }],
  ['worn_out_tread', { label: 'Worn out', ...urgent }],
  ['checklist_damage', { label: 'Problem found', ...urgent }],
  ['temporary_spare', { label: 'Spare in use', ...caution }],
  ['size_mismatch', { label: 'Sizes differ', ...caution }],
  ['checklist_pressure', { label: 'Pressure', ...caution }],
  ['low_tread', { label: 'Low tread', ...caution }],
  ['identity_question', { label: 'New markings', tone: 'brand', icon: 'help-circle' }],
];

/** Returns a Garage chip for each kind of summary item that the four ratings do not convey. */
export function useAlertChips(vehicle: Vehicle): ChipProps[] {
  const items = useVehicleSummary(vehicle).data?.items ?? [];
  return ALERT_CHIPS.flatMap(([kind, chip]) => {
    const positions = POSITIONS.filter((position) =>
      // A standing warning is read from `vehicle`, so it shows before the summary has loaded.
      kind === 'standing_warning'
        ? vehicle.positions[position].standingWarning !== null
        : items.some((item) => item.kind === kind && item.positions.includes(position)),
    );
    return positions.length > 0
      ? [{ ...chip, label: `${chip.label}: ${positions.join(', ')}` }]
      : [];
  });
}
