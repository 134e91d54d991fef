import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import type { LocalNotification } from '@/types/notification';
import type { Timestamp } from '@/types/primitives';
import type { Settings } from '@/types/settings';

const BACKUP_INTERVAL_DAYS = 14;
const BACKUP_REMINDER_HOUR = 10;

/** The name of a reminder's setting is also the id of its notification. */
export const REMINDER_NAMES = ['backupReminder', 'dailyReminder'] as const;
export type ReminderName = (typeof REMINDER_NAMES)[number];

export function isBackupOverdue(lastBackupAt: Timestamp | null, now: Date): boolean {
  return lastBackupAt === null || addDays(lastBackupAt, BACKUP_INTERVAL_DAYS) < now;
}

/** Returns the first 10:00 that is after both `now` and the time at which a backup falls due. */
export function getBackupReminderTime(lastBackupAt: Timestamp | null, now: Date): Date {
  const dueTime =
    lastBackupAt === null ? now : max([addDays(lastBackupAt, BACKUP_INTERVAL_DAYS), now]);
  const sameDayTime = setHours(startOfDay(dueTime), BACKUP_REMINDER_HOUR);
  return sameDayTime > dueTime ? sameDayTime : addDays(sameDayTime, 1);
}

/** The text appears on the phone's lock screen, so it holds no figure and names no metal. */
export function buildReminder(
  name: ReminderName,
  settings: Settings,
  now: Date,
): LocalNotification {
  if (name === 'dailyReminder') {
    return {
      id: name,
      title: 'Time to check spot',
      body: "Open Cupel to record today's prices.",
      trigger: { type: 'daily', hour: settings.dailyHour },
    };
  }
  return {
    id: name,
    title: 'Time for a backup',
    body: 'This phone holds the only copy of your latest changes.',
    trigger: { type: 'date', date: getBackupReminderTime(settings.lastBackupAt, now) },
  };
}
