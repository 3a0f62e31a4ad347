import { useMutation } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useRef, useState } from 'react';

import { DisplayableError } from '../../api/errors';
import { saveDraftPhoto, type DraftTarget } from '../../data/outbox/drafts';
import type { Camera } from '../../services/camera';
import { CameraPreview } from '../../services/CameraPreview';
import { preparePhoto } from '../../services/prepare-photo';
import { showToast } from '../../services/toast';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { CameraControls } from './CameraControls';
import { CameraUnavailableView } from './CameraUnavailableView';
import { StepOutline } from './drawings/StepOutline';
import { StepLayout, type StepProps } from './StepLayout';
import { StepTips } from './StepTips';
import type { CapturePermissions } from './use-capture-permissions';
import { Viewfinder } from './Viewfinder';

interface CameraStepProps extends StepProps {
  target: DraftTarget;
  permissions: CapturePermissions;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onPhotoSaved: () => void;
}

function PhotoErrorNotice({ error }: { error: unknown }) {
  const message =
    error instanceof DisplayableError ? error.message : 'Please take a new one with the camera.';
  return <Notice tone="danger" title="We couldn't use that photo" message={message} />;
}

export function CameraStep({
  target,
  permissions,
  isTorchOn,
  onToggleTorch,
  onPhotoSaved,
  ...stepProps
}: CameraStepProps) {
  const { step } = stepProps;
  const cameraRef = useRef<Camera>(null);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');

  const addPhoto = useMutation({
    async mutationFn(acquirePhoto: () => Promise<string | undefined>) {
      const uri = await acquirePhoto();
      if (uri === undefined) return;
      await saveDraftPhoto(target, step, await preparePhoto(uri));
      onPhotoSaved();
    },
    onError: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  });

  async function takePhoto() {
    void Haptics.selectionAsync();
    return cameraRef.current?.takePhoto();
  }

  async function pickPhoto() {
    if (!(await permissions.requestLibraryAccess())) {
      showToast('Photo library access is off');
      return undefined;
    }
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0]?.uri;
  }

  const errorNotice = addPhoto.isError && <PhotoErrorNotice error={addPhoto.error} />;

  if (permissions.isCameraDenied || cameraStatus === 'failed') {
    const libraryButton = !permissions.isLibraryDenied && (
      <Button
        label="Choose from library"
        icon="image"
        isLoading={addPhoto.isPending}
        onPress={() => addPhoto.mutate(pickPhoto)}
      />
    );
    return (
      <StepLayout {...stepProps} footer={libraryButton}>
        {errorNotice}
        <CameraUnavailableView
          isPermissionDenied={permissions.isCameraDenied}
          onRetry={() => setCameraStatus('starting')}
        />
        <StepTips step={step} position={target.position} />
      </StepLayout>
    );
  }

  const isCameraReady = cameraStatus === 'ready';
  const qualityNote = target.retakenInspection?.qualityNotes.find((note) => note.step === step);
  return (
    <StepLayout
      {...stepProps}
      footer={
        <CameraControls
          isCameraReady={isCameraReady}
          isProcessing={addPhoto.isPending}
          isTorchOn={isTorchOn}
          isLibraryAvailable={!permissions.isLibraryDenied}
          onTakePhoto={() => addPhoto.mutate(takePhoto)}
          onPickPhoto={() => addPhoto.mutate(pickPhoto)}
          onToggleTorch={onToggleTorch}
        />
      }
    >
      {errorNotice ||
        (qualityNote && (
          <Notice tone="warning" title="Your last photo" message={qualityNote.message} />
        ))}
      <Viewfinder>
        {permissions.isCameraGranted && (
          <CameraPreview
            ref={cameraRef}
            // A torch setting applied before the capture session starts has no effect.
            isTorchOn={isTorchOn && isCameraReady}
            onReady={() => setCameraStatus('ready')}
            onError={() => setCameraStatus('failed')}
          />
        )}
        <StepOutline step={step} />
      </Viewfinder>
      <StepTips step={step} position={target.position} />
    </StepLayout>
  );
}
