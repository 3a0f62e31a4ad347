import { PHOTO_STEPS, type PhotoStep } from '@treadlight/domain/analysis';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalPhotos } from '../../data/outbox/outbox-schema';
import { spacing } from '../../theme';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { ReviewPhotoCard } from './ReviewPhotoCard';

interface ReviewStepProps {
  topBar: ReactNode;
  vehicleNickname: string;
  steps: readonly PhotoStep[];
  photos: LocalPhotos;
  error: Error | null;
  onRetake: (step: PhotoStep) => void;
  onDiscard: () => void;
  onSubmit: () => void;
}

export function ReviewStep({
  topBar,
  vehicleNickname,
  steps,
  photos,
  error,
  onRetake,
  onDiscard,
  onSubmit,
}: ReviewStepProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function confirmDiscard() {
    setIsConfirmingDiscard(false);
    onDiscard();
  }

  return (
    <Screen topBar={topBar} footer={<Button label="Submit" icon="send" onPress={onSubmit} />}>
      <ScreenTitle
        overline={vehicleNickname}
        title="Review photos"
        description={
          steps.length < PHOTO_STEPS.length
            ? "We keep the rest of this check's photos and look at all three again."
            : undefined
        }
      />
      <ErrorNotice error={error} />
      <View style={styles.photos}>
        {steps.map((step) => (
          <ReviewPhotoCard
            key={step}
            step={step}
            photo={photos[step]}
            onRetake={() => onRetake(step)}
          />
        ))}
        <Button
          label="Start again"
          icon="trash-2"
          variant="text"
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </View>
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        title="Start again?"
        message="The photos you have just taken will be removed."
        confirmLabel="Discard photos"
        confirmIcon="trash-2"
        onConfirm={confirmDiscard}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photos: { flexGrow: 1, gap: spacing.sm },
});
