import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useInAppToastMessage } from '../services/in-app-toast';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';

// Clears the tab bar and a one-button footer.
const BOTTOM_OFFSET = 152;

export function ToastHost() {
  const message = useInAppToastMessage();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (message === null) return null;
  return (
    <View role="status" style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <AppText variant="strong" color={colors.page}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.lg,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
