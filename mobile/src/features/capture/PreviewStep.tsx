import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { LocalPhoto } from '../../data/outbox/outbox-schema';
import { useLocalPhotoSource } from '../../data/photo-source';
import { spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { STEP_QUESTIONS } from './step-guides';
import { StepLayout, type StepProps } from './StepLayout';
import { Viewfinder } from './Viewfinder';

interface PreviewStepProps extends StepProps {
  photo: LocalPhoto | undefined;
  onRetake: () => void;
  onAccept: () => void;
}

export function PreviewStep({ photo, onRetake, onAccept, ...stepProps }: PreviewStepProps) {
  const { step } = stepProps;
  const source = useLocalPhotoSource(photo);
  return (
    <StepLayout
      {...stepProps}
      footer={
        <View style={styles.actions}>
          <Button
            label="Retake"
            icon="rotate-ccw"
            variant="outline"
            onPress={onRetake}
            style={styles.action}
          />
          <Button label="Use photo" icon="check" onPress={onAccept} style={styles.action} />
        </View>
      }
    >
      <Viewfinder>
        <Image
          source={source}
          accessibilityLabel={`Your ${step} photo`}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      </Viewfinder>
      <AppText aria-live="polite" style={styles.question}>
        {STEP_QUESTIONS[step]}
      </AppText>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
  question: { paddingVertical: spacing.xs, textAlign: 'center' },
});
