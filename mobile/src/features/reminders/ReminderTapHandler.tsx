import { router } from 'expo-router';
import { useEffect } from 'react';

import { notificationScheduler } from '../../services/notification-scheduler';

/** Opens the screen of a tapped reminder. Render it only while the signed-in routes are open. */
export function ReminderTapHandler() {
  useEffect(() => notificationScheduler?.subscribeToTaps((path) => router.navigate(path)), []);
  return null;
}
