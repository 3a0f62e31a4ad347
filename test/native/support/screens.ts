import { cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { createWrapper, flushUpdates, runAction } from './app';

/** Cold-starts the app's real routes at `initialUrl`. */
export async function launchScreens(initialUrl: string) {
  await cleanupAsync();
  const app = renderRouter('mobile/app', { initialUrl, wrapper: createWrapper() });
  await flushUpdates();
  return app;
}

export function pressButton(name: string | RegExp) {
  return runAction(async () => fireEvent.press(screen.getByRole('button', { name })));
}

export async function takePhotos(photoCount: number) {
  for (let count = 0; count < photoCount; count++) {
    await pressButton('Take photo');
    await pressButton('Use photo');
  }
}
