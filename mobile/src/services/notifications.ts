export interface LocalNotification {
  title: string;
  body: string;
  date: Date;
  /** The route that a tap opens. */
  path: string;
}

export interface NotificationScheduler {
  /** Resolves with true when the app may show notifications. */
  requestPermission(): Promise<boolean>;
  /** Cancels every scheduled notification, then schedules `notifications`. */
  replaceSchedule(notifications: LocalNotification[]): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscriber. */
  subscribeToTaps(onTap: (path: string) => void): () => void;
}
