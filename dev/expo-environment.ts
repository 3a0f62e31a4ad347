/** Stops Expo CLI from contacting Expo's servers or downloading its desktop debugger. */
export const EXPO_CLI_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
