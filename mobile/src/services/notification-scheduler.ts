import { isRunningInExpoGo } from 'expo';
import type * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationScheduler } from './notifications';

const CHANNEL_ID = 'reminders';

function createScheduler(): NotificationScheduler {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the import throws in Expo Go on Android
  const Notifications: typeof ExpoNotifications = require('expo-notifications');
  return {
    async requestPermission() {
      // Android shows the permission prompt only after a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: 'Tyre check reminders',
          importance: Notifications.AndroidImportance.DEFAULT,
        });
      }
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    async replaceSchedule(notifications) {
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const { title, body, date, path } of notifications) {
        await Notifications.scheduleNotificationAsync({
          content: { title, body, data: { path } },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date,
            channelId: CHANNEL_ID,
          },
        });
      }
    },
    subscribeToTaps(onTap) {
      function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        Notifications.clearLastNotificationResponse();
        onTap(path);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}

/** Null where local notifications are unavailable. */
export const notificationScheduler =
  Platform.OS === 'android' && isRunningInExpoGo() ? null : createScheduler();
