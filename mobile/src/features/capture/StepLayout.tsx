import type { PhotoStep } from '@treadlight/domain/analysis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Screen } from '../../ui/Screen';
import { StepCard } from '../../ui/StepCard';
import { STEP_TITLES } from './step-guides';

export interface StepProps {
  topBar: ReactNode;
  step: PhotoStep;
  /** Every step of this flow, in order. */
  steps: readonly PhotoStep[];
}

interface StepLayoutProps extends StepProps {
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({ topBar, step, steps, footer, children }: StepLayoutProps) {
  return (
    <Screen topBar={topBar} footer={footer}>
      <View style={styles.content}>
        <StepCard
          stepNumber={steps.indexOf(step) + 1}
          stepCount={steps.length}
          title={STEP_TITLES[step]}
        />
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Tighter than the screen's default spacing, to leave the height to the photo.
  content: { flexGrow: 1, gap: spacing.sm, marginTop: -spacing.sm },
});
