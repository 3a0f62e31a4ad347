import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Chip } from './Chip';
import { ProgressBar } from './ProgressBar';

interface StepCardProps {
  /** One-based. */
  stepNumber: number;
  stepCount: number;
  title: string;
  children?: ReactNode;
}

export function StepCard({ stepNumber, stepCount, title, children }: StepCardProps) {
  const stepLabel = `Step ${stepNumber} of ${stepCount}`;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Chip tone="brand" label={stepLabel} />
        <AppText role="heading" variant="strong" style={styles.title}>
          {title}
        </AppText>
      </View>
      <ProgressBar progress={stepNumber / stepCount} label={stepLabel} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.md, backgroundColor: colors.surface },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
