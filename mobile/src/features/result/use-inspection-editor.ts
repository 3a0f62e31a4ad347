import type { InspectionPatch } from '@treadlight/domain/inspection';

import { useUpdateInspection } from '../../data/inspections';
import { navigateBack } from '../../navigation/navigate';
import { useDiscardGuard } from '../../navigation/use-discard-guard';

/** For a form that edits an inspection: guards unsaved changes, and returns to Result after a save. */
export function useInspectionEditor(inspectionId: string, hasChanges: boolean) {
  const mutation = useUpdateInspection(inspectionId);
  const { discardDialog, disableGuard } = useDiscardGuard(hasChanges);

  const savePatch = (patch: InspectionPatch) =>
    mutation.mutate(patch, {
      onSuccess: () => {
        disableGuard();
        navigateBack();
      },
    });

  return { mutation, discardDialog, savePatch };
}
