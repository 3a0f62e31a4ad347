import { Chip } from '../../ui/Chip';

export function RemainingScansChip({ count }: { count: number }) {
  return <Chip label={count === 1 ? '1 scan left' : `${count} scans left`} />;
}
