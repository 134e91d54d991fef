import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { buildHolding, TEST_NOW } from '@/dev/builders';

import { emitAppState, pressControls, renderApp } from '../support/renderApp';

const lastBackupAt = subDays(TEST_NOW, 15).toISOString();

describe('acceptance check 12: backup reminder', () => {
  it('schedules one notification for the next 10:00', async () => {
    const { notifications } = await renderApp({
      ledger: { settings: { backupReminder: true, lastBackupAt } },
    });

    expect([...notifications.scheduledById.values()]).toMatchObject([
      { id: 'backupReminder', trigger: { date: new Date(2027, 0, 8, 10) } },
    ]);
  });
});

describe('reminders', () => {
  it('are off by default', async () => {
    const { notifications } = await renderApp();

    expect(notifications.scheduledById.size).toBe(0);
  });

  it('follow the chosen hour', async () => {
    const { notifications } = await renderApp({ url: '/settings' });

    await pressControls('Daily reminder', /^Remind me at/, '18:00');

    expect([...notifications.scheduledById.values()]).toMatchObject([
      { trigger: { type: 'daily', hour: 18 } },
    ]);
  });

  it('link to system settings when permission is denied', async () => {
    const { notifications } = await renderApp({ url: '/settings' });
    notifications.isGranted = false;

    await pressControls('Backup reminder', 'Open settings');

    expect(notifications.settingsOpenCount).toBe(1);
  });

  it('turn off when permission is revoked', async () => {
    const { notifications } = await renderApp({
      url: '/settings',
      ledger: { settings: { dailyReminder: true } },
    });
    notifications.isGranted = false;

    await emitAppState('background', 'active');

    expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  });
});

describe('the backup line on Portfolio', () => {
  it('states the age of an overdue backup', async () => {
    await renderApp({ ledger: { holdings: [buildHolding()], settings: { lastBackupAt } } });

    expect(screen.getByText('Last backup 15 days ago.')).toBeOnTheScreen();
  });
});
