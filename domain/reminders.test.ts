import { getBackupReminderTime } from './reminders';

describe('getBackupReminderTime', () => {
  it.each([
    ['no backup, before 10:00', null, new Date(2027, 0, 8, 9), new Date(2027, 0, 8, 10)],
    ['no backup, at 10:00', null, new Date(2027, 0, 8, 10), new Date(2027, 0, 9, 10)],
    ['a morning backup', new Date(2027, 0, 5, 8), new Date(2027, 0, 8), new Date(2027, 0, 19, 10)],
    [
      'an evening backup',
      new Date(2027, 0, 5, 20),
      new Date(2027, 0, 8),
      new Date(2027, 0, 20, 10),
    ],
  ])('is the first 10:00 after falling due with %s', (_name, lastBackupAt, now, expectedTime) => {
    expect(getBackupReminderTime(lastBackupAt?.toISOString() ?? null, now)).toEqual(expectedTime);
  });
});
