import { useMutation } from '@tanstack/react-query';
import { PHOTO_STEPS, type PhotoStep } from '@treadlight/domain/analysis';
import { POSITION_LABELS } from '@treadlight/domain/position';
import { listUnknownSteps } from '@treadlight/domain/rating';
import { useState } from 'react';

import { discardDraft, useDraftPhotos, type DraftTarget } from '../../data/outbox/drafts';
import type { LocalPhotos } from '../../data/outbox/outbox-schema';
import { TopBar } from '../../ui/TopBar';
import { CameraStep } from './CameraStep';
import { PreviewStep } from './PreviewStep';
import { RemainingScansChip } from './RemainingScansChip';
import { ReviewStep } from './ReviewStep';
import { useCapturePermissions } from './use-capture-permissions';

type Stage = { name: 'camera' | 'preview'; step: PhotoStep } | { name: 'review' };

interface CaptureStepsProps {
  target: DraftTarget;
  vehicleNickname: string;
  remainingScanCount: number;
  submitError: Error | null;
  onSubmit: () => void;
  onClose: () => void;
}

/** A retake covers only the photos that the analysis could not judge, if it named any. */
function listRequiredSteps({ retakenInspection }: DraftTarget): readonly PhotoStep[] {
  const unknownSteps = listUnknownSteps(retakenInspection?.findings ?? []);
  return unknownSteps.length > 0 ? unknownSteps : PHOTO_STEPS;
}

function getNextStage(steps: readonly PhotoStep[], photos: LocalPhotos): Stage {
  const missingStep = steps.find((step) => !photos[step]);
  return missingStep ? { name: 'camera', step: missingStep } : { name: 'review' };
}

export function CaptureSteps({
  target,
  vehicleNickname,
  remainingScanCount,
  submitError,
  onSubmit,
  onClose,
}: CaptureStepsProps) {
  const steps = listRequiredSteps(target);
  const photos = useDraftPhotos(target);
  const permissions = useCapturePermissions();
  const [stage, setStage] = useState(() => getNextStage(steps, photos));
  const [isTorchOn, setIsTorchOn] = useState(false);
  const discard = useMutation({
    mutationFn: () => discardDraft(target),
    onSuccess: () => setStage(getNextStage(steps, {})),
  });

  const advanceStage = () => setStage(getNextStage(steps, photos));
  const isReplacingPhoto = stage.name === 'camera' && photos[stage.step] !== undefined;
  const topBar = (
    <TopBar
      title={POSITION_LABELS[target.position]}
      backIcon={isReplacingPhoto ? 'arrow-left' : 'x'}
      onBack={isReplacingPhoto ? advanceStage : onClose}
      action={<RemainingScansChip count={remainingScanCount} />}
    />
  );

  if (stage.name === 'review') {
    return (
      <ReviewStep
        topBar={topBar}
        vehicleNickname={vehicleNickname}
        steps={steps}
        photos={photos}
        error={submitError ?? discard.error}
        onRetake={(step) => setStage({ name: 'camera', step })}
        onDiscard={discard.mutate}
        onSubmit={onSubmit}
      />
    );
  }

  const { step } = stage;
  if (stage.name === 'preview') {
    return (
      <PreviewStep
        topBar={topBar}
        step={step}
        steps={steps}
        photo={photos[step]}
        onRetake={() => setStage({ name: 'camera', step })}
        onAccept={advanceStage}
      />
    );
  }

  return (
    <CameraStep
      key={step}
      topBar={topBar}
      step={step}
      steps={steps}
      target={target}
      permissions={permissions}
      isTorchOn={isTorchOn}
      onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      onPhotoSaved={() => setStage({ name: 'preview', step })}
    />
  );
}
