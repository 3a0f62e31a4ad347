import type { PhotoStep } from '@treadlight/domain/analysis';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Screen } from '../../ui/Screen';
import { StepCard } from '../../ui/StepCard';
import { STEP_TITLES } from './step-guides';

// In a shorter window the card would take too much height from the viewfinder.
const MIN_WINDOW_HEIGHT_FOR_CARD = 700;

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
  const isCompact = useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_CARD;
  const stepNumber = steps.indexOf(step) + 1;
  return (
    <Screen topBar={topBar} footer={footer}>
      <View style={styles.content}>
        {isCompact ? (
          <View style={styles.compactHeader}>
            <AppText role="heading" variant="sectionTitle">
              {STEP_TITLES[step]}
            </AppText>
            <AppText variant="overline">{`Step ${stepNumber} of ${steps.length}`}</AppText>
          </View>
        ) : (
          <StepCard stepNumber={stepNumber} stepCount={steps.length} title={STEP_TITLES[step]} />
        )}
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Tighter than the screen's default spacing, to leave the height to the photo.
  content: { flexGrow: 1, gap: spacing.sm, marginTop: -spacing.sm },
  compactHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
