import type { Notifications } from '@/services/notifications';
import type { Clock } from '@/services/system';
import type { LocalNotification } from '@/types/notification';

export interface FakeNotifications extends Notifications {
  isGranted: boolean;
  scheduledById: Map<string, LocalNotification>;
  settingsOpenCount: number;
}

export function createFakeNotifications(clock: Clock, isGranted = true): FakeNotifications {
  const notifications: FakeNotifications = {
    isGranted,
    scheduledById: new Map(),
    settingsOpenCount: 0,
    getPermission: async () => ({ granted: notifications.isGranted, canAskAgain: false }),
    requestPermission: () => notifications.getPermission(),
    async scheduleNotification(notification) {
      const { trigger } = notification;
      if (trigger.type === 'date' && trigger.date <= clock.getNow()) {
        throw new RangeError(`trigger date ${trigger.date.toISOString()} is in the past`);
      }
      notifications.scheduledById.set(notification.id, notification);
    },
    async cancelNotification(id) {
      notifications.scheduledById.delete(id);
    },
    async openSystemSettings() {
      notifications.settingsOpenCount += 1;
    },
  };
  return notifications;
}
