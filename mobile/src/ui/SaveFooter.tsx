import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';

interface SaveFooterProps {
  mutation: { isPending: boolean; error: Error | null };
  onSave: () => void;
}

/** A form's `Screen` footer: the Save button, below the reason for a failed save. */
export function SaveFooter({ mutation, onSave }: SaveFooterProps) {
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button label="Save" icon="check" isLoading={mutation.isPending} onPress={onSave} />
    </>
  );
}
