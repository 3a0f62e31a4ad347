import { navigateBack } from '../../navigation/navigate';
import { useDiscardGuard } from '../../navigation/use-discard-guard';
import { showToast } from '../../services/toast';

/** Guards unsaved input. Render `discardDialog`, and call `closeForm` after a successful save. */
export function useFormExit(hasChanges: boolean) {
  const { discardDialog, disableGuard } = useDiscardGuard(hasChanges);

  const closeForm = (toastMessage: string) => {
    disableGuard();
    navigateBack();
    showToast(toastMessage);
  };
  return { discardDialog, closeForm };
}
