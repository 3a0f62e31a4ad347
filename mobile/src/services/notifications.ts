export interface LocalNotification {
  title: string;
  body: string;
  date: Date;
}

export interface NotificationScheduler {
  /** Resolves with true when the app may show notifications. */
  requestPermission(): Promise<boolean>;
  /** Cancels every scheduled notification, then schedules `notifications`. */
  replaceSchedule(notifications: LocalNotification[]): Promise<void>;
}
