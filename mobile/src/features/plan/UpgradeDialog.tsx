import { openPlan } from '../../navigation/navigate';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import type { Restriction } from './restrictions';

interface UpgradeDialogProps {
  isVisible: boolean;
  restriction: Restriction;
  onClose: () => void;
}

export function UpgradeDialog({ isVisible, restriction, onClose }: UpgradeDialogProps) {
  const handleConfirm = () => {
    onClose();
    openPlan();
  };

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={restriction.title}
      message={restriction.message}
      confirmLabel={restriction.actionLabel}
      confirmIcon="zap"
      cancelLabel="Not now"
      isDestructive={false}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
