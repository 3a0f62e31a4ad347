import { Button } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { Notice } from './Notice';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  confirmIcon?: IconName;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Why the confirmed action failed. */
  errorMessage?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  confirmIcon,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isLoading,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  return (
    <Dialog isVisible={isVisible} title={title} message={message} onClose={onCancel}>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button
        label={confirmLabel}
        icon={confirmIcon}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="outline" isDisabled={isLoading} onPress={onCancel} />
    </Dialog>
  );
}
