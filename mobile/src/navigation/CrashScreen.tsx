import type { ErrorBoundaryProps } from 'expo-router';

import { ErrorView } from '../ui/ErrorView';
import { Screen } from '../ui/Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <ErrorView
        title="Something went wrong"
        message="Treadlight couldn't show this screen. Your checks and photos are still saved."
        onRetry={retry}
      />
    </Screen>
  );
}
