import type { LocalNotification } from '@/types/notification';

export interface NotificationPermission {
  granted: boolean;
  canAskAgain: boolean;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces any scheduled notification that has the same `id`. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
