import * as Haptics from 'expo-haptics';
import { Tabs } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { TabIcon } from './TabIcon';

const TAB_BAR_HEIGHT = 64;

const TABS: { routeName: string; title: string; icon: IconName }[] = [
  { routeName: 'index', title: 'Garage', icon: 'home' },
  { routeName: 'history', title: 'History', icon: 'clock' },
  { routeName: 'plan', title: 'Plan', icon: 'zap' },
  { routeName: 'settings', title: 'Settings', icon: 'settings' },
];

export function TabNavigator() {
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenListeners={{ tabPress: () => void Haptics.selectionAsync() }}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: ({ color, children }) => (
          <AppText
            variant="label"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            {children}
          </AppText>
        ),
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs },
      }}
    >
      {TABS.map(({ routeName, title, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title,
            // Mounting History at launch caches its first page and thumbnails for offline use.
            lazy: routeName !== 'history',
            tabBarIcon: ({ color }) => <TabIcon icon={icon} color={color} />,
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs, fontSize: 11, lineHeight: 14 },
});
