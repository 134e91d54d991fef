export interface NotificationPermission {
  granted: boolean;
  canAskAgain: boolean;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** A `date` in the past is dropped on Android and rejected on iOS. */
  trigger: { type: 'date'; date: Date } | { type: 'daily'; hour: number };
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces any scheduled notification that has the same `id`. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
