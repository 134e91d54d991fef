import { openSettings } from 'expo-linking';
import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification } from '@/types/notification';

import type { Notifications } from '../notifications';

const CHANNEL_ID = 'reminders';

/** Android shows no permission prompt until a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: AndroidImportance.DEFAULT,
  });
}

function buildTrigger({ trigger }: LocalNotification): NotificationTriggerInput {
  return trigger.type === 'date'
    ? { type: SchedulableTriggerInputTypes.DATE, date: trigger.date, channelId: CHANNEL_ID }
    : {
        type: SchedulableTriggerInputTypes.DAILY,
        hour: trigger.hour,
        minute: 0,
        channelId: CHANNEL_ID,
      };
}

export const deviceNotifications: Notifications = {
  getPermission: getPermissionsAsync,
  async requestPermission() {
    await createAndroidChannel();
    return requestPermissionsAsync();
  },
  async scheduleNotification(notification) {
    await createAndroidChannel();
    await scheduleNotificationAsync({
      identifier: notification.id,
      content: { title: notification.title, body: notification.body },
      trigger: buildTrigger(notification),
    });
  },
  cancelNotification: cancelScheduledNotificationAsync,
  openSystemSettings: openSettings,
};
