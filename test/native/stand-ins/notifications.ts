import { device, requestPermission, type ScheduledNotification } from './device';

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationChannelAsync = jest.fn();

export function requestPermissionsAsync() {
  return requestPermission('notifications');
}

export async function cancelAllScheduledNotificationsAsync() {
  device.notifications.clear();
}

export async function scheduleNotificationAsync(notification: ScheduledNotification) {
  device.notifications.add(notification);
}
