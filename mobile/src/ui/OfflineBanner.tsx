import { StyleSheet, View } from 'react-native';

import { useSession } from '../data/session';
import { useIsOnline } from '../services/connectivity';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner() {
  const isOnline = useIsOnline();
  const isSignedIn = useSession((session) => session.userId !== null);
  if (isOnline) return null;
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="wifi-off" size={14} color={colors.brand} />
      <AppText variant="label" color={colors.text} style={styles.message}>
        {isSignedIn ? "You're offline. Showing saved data." : "You're offline. Connect to sign in."}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: 6,
    backgroundColor: colors.card,
  },
  message: { flexShrink: 1 },
});
