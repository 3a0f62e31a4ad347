import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { ScalePressable } from './ScalePressable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button; it must then contain no other control. */
  onPress?: () => void;
}

export function Card({ onPress, style, ...viewProps }: CardProps) {
  if (onPress)
    return <ScalePressable onPress={onPress} style={[styles.card, style]} {...viewProps} />;
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
});
