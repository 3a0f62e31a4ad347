import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1; larger values are clamped. */
  progress: number;
  /** The accessible name. */
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps) {
  const percent = Math.round(Math.min(progress, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.brand },
});
