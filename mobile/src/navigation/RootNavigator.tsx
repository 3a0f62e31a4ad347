import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { DarkTheme, ThemeProvider, type Theme } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAccount } from '../data/account';
import { useSession } from '../data/session';
import { ReminderScheduler } from '../features/reminders/ReminderScheduler';
import { ReminderTapHandler } from '../features/reminders/ReminderTapHandler';
import { colors, fonts } from '../theme';
import { ToastHost } from '../ui/ToastHost';

const FONT_SOURCES = {
  [fonts.display]: BebasNeue_400Regular,
  [fonts.regular]: Inter_400Regular,
  [fonts.medium]: Inter_500Medium,
  [fonts.bold]: Inter_700Bold,
  ...Feather.font,
};

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.page,
    border: colors.border,
    card: colors.surface,
    primary: colors.brand,
  },
};

export function RootNavigator() {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = areFontsLoaded || fontError !== null;
  const isMotionReduced = useReducedMotion();
  const session = useSession();
  const account = useAccount();
  const isSignedIn = session.userId !== null;
  const needsDisclaimer = account.data?.user.disclaimerAcceptedAt === null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      {/* A route that is not listed under a guard is reachable without signing in. */}
      <Stack
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Protected guard={!isSignedIn && !session.isExpired}>
          <Stack.Screen name="(auth)/welcome" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)/sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && needsDisclaimer}>
          <Stack.Screen name="disclaimer" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && !needsDisclaimer}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="+not-found" />
          <Stack.Screen name="vehicles/new" />
          <Stack.Screen name="vehicles/[vehicleId]/index" />
          <Stack.Screen name="vehicles/[vehicleId]/edit" />
          <Stack.Screen name="vehicles/[vehicleId]/positions/[position]" />
          <Stack.Screen name="vehicles/[vehicleId]/checklist" />
          <Stack.Screen name="vehicles/[vehicleId]/changes/rotation" />
          <Stack.Screen name="vehicles/[vehicleId]/changes/replacement" />
          <Stack.Screen name="vehicles/[vehicleId]/changes/refit" />
          <Stack.Screen name="vehicles/[vehicleId]/tyres/index" />
          <Stack.Screen name="vehicles/[vehicleId]/tyres/[tyreId]/index" />
          <Stack.Screen name="vehicles/[vehicleId]/tyres/[tyreId]/history" />
          <Stack.Screen name="vehicles/[vehicleId]/tyres/[tyreId]/depth" />
          <Stack.Screen name="vehicles/[vehicleId]/tyres/[tyreId]/compare" />
          <Stack.Screen name="capture" />
          <Stack.Screen name="retake" />
          <Stack.Screen name="walk-round" />
          <Stack.Screen name="inspections/[inspectionId]/index" />
          <Stack.Screen name="inspections/[inspectionId]/markings" />
          <Stack.Screen name="inspections/[inspectionId]/notes" />
          {/* The swipe-back gesture would compete with panning a zoomed photo. */}
          <Stack.Screen
            name="inspections/[inspectionId]/photos"
            options={{ animation: 'fade', gestureEnabled: false }}
          />
        </Stack.Protected>
      </Stack>
      <ReminderScheduler />
      {isSignedIn && !needsDisclaimer && <ReminderTapHandler />}
      <ToastHost />
    </ThemeProvider>
  );
}
