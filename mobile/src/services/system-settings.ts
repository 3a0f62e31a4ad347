import { openSettings } from 'expo-linking';

/** Opens the app's page in the system settings; null on a platform that has none. */
export const openSystemSettings: (() => Promise<void>) | null = openSettings;
