import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily' },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));
const nativeModule = jest.mocked(Notifications);

describe('deviceNotifications', () => {
  it('obtains permission where Android needs a channel first', async () => {
    nativeModule.requestPermissionsAsync.mockImplementation(async () => {
      const granted =
        Platform.OS === 'ios' || nativeModule.setNotificationChannelAsync.mock.calls.length > 0;
      return { granted } as Notifications.NotificationPermissionsStatus;
    });

    expect(await deviceNotifications.requestPermission()).toEqual({ granted: true });
  });

  it('schedules under a fixed identifier', async () => {
    await deviceNotifications.scheduleNotification({
      id: 'daily',
      title: 'Title',
      body: 'Body',
      trigger: { type: 'daily', hour: 18 },
    });

    expect(nativeModule.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'daily',
      content: { title: 'Title', body: 'Body' },
      trigger: { type: 'daily', hour: 18, minute: 0, channelId: 'reminders' },
    });
  });
});
