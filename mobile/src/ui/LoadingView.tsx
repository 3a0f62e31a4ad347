import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, spacing } from '../theme';

export function LoadingView({ label = 'Loading' }: { label?: string }) {
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={colors.brand}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: spacing.xl },
});
