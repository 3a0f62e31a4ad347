import { device, requestPermission, type ScheduledNotification } from './device';

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const responseListeners = new Set();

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

export function getLastNotificationResponse() {
  return device.tappedNotification && { notification: { request: device.tappedNotification } };
}

export function clearLastNotificationResponse() {
  device.tappedNotification = null;
}

export function addNotificationResponseReceivedListener(listener) {
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}

export async function tapNotification(notification: ScheduledNotification) {
  device.tappedNotification = notification;
  const response = getLastNotificationResponse();
  for (const listener of responseListeners) listener(response);
}
