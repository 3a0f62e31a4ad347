import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import type { LabelledStatus } from './status-appearance';

interface StatusCardProps {
  status: LabelledStatus;
  message: string;
  overline?: string;
  /** Replaces the icon with a spinner. */
  isBusy?: boolean;
  children?: ReactNode;
}

/** A screen's main status. Screen readers announce each change of its label. */
export function StatusCard({ status, message, overline, isBusy, children }: StatusCardProps) {
  const tone = tones[status.tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(status.label);
  }, [status.label]);

  return (
    <Card
      role="group"
      aria-label={overline ?? 'Status'}
      style={{ backgroundColor: tone.fill, borderColor: tone.border }}
    >
      <View style={styles.header}>
        <View style={[styles.badge, { backgroundColor: tone.color }]}>
          {isBusy ? (
            <ActivityIndicator aria-label={status.label} color={colors.page} />
          ) : (
            <Icon name={status.icon} size={24} color={colors.page} />
          )}
        </View>
        <View style={styles.titles}>
          {overline !== undefined && (
            <AppText variant="overline" color={tone.text}>
              {overline}
            </AppText>
          )}
          <AppText role="heading" variant="cardTitle">
            {status.label}
          </AppText>
        </View>
      </View>
      <AppText>{message}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  titles: { flex: 1 },
});
