import type { Page } from '@playwright/test';

import { TEST_PASSPHRASE } from '@/dev/readFixture';

import { createFileStep, createFillStep, createWaitStep, scrollToEnd, type Scene } from './scene';
import { throttleCpu } from '../support/pageActions';

const BACKUP_STEPS = [
  createFillStep({ Passphrase: TEST_PASSPHRASE, 'Passphrase again': TEST_PASSPHRASE }),
  'Create backup',
];
const PICK_BACKUP_STEP = createFileStep('Choose a backup file', 'backup-v1.cupel');
const PICK_SHEET_STEP = createFileStep('Choose a spreadsheet', 'import/own-sheet.csv');
const REVIEW_STEPS = [PICK_SHEET_STEP, /^3 April/, 'The whole row', 'Continue'];

async function hidePage(page: Page): Promise<void> {
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

/** Makes the next render of a figure throw. */
async function breakNumberFormat(page: Page): Promise<void> {
  await page.evaluate(
    () => void Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: null }),
  );
}

export const SETTINGS_SCENES: Scene[] = [
  { name: 'app-switcher', url: '/?ledger=sample', steps: ['Holdings', hidePage] },
  { name: 'render-error', url: '/?ledger=sample', steps: ['Scrap', breakNumberFormat, 'Holdings'] },
  { name: 'lock', url: '/?ledger=sample&auth=fail' },
  { name: 'lock-passcode', url: '/?ledger=sample&auth=passcode-only' },
  { name: 'lock-no-passcode', url: '/?ledger=sample&auth=none' },
  { name: 'recovery', url: '/?ledger=damaged' },
  { name: 'not-found', url: '/missing?ledger=empty' },
  { name: 'settings', url: '/settings?ledger=sample' },
  { name: 'settings-currency', url: '/settings?ledger=sample', steps: [/^Currency/] },
  {
    name: 'settings-denied',
    url: '/settings?ledger=sample&notifications=denied',
    steps: ['Daily reminder', scrollToEnd],
  },
  { name: 'settings-delete', url: '/settings?ledger=sample', steps: ['Delete all data'] },
  { name: 'privacy', url: '/settings/privacy?ledger=empty' },
  { name: 'export', url: '/settings/export?ledger=sample' },
  { name: 'backup', url: '/settings/backup?ledger=sample' },
  {
    name: 'backup-progress',
    url: '/settings/backup?ledger=sample',
    steps: [throttleCpu, ...BACKUP_STEPS],
  },
  {
    name: 'backup-ready',
    url: '/settings/backup?ledger=sample',
    steps: [...BACKUP_STEPS, createWaitStep('Your backup is ready')],
  },
  {
    name: 'backup-shared',
    url: '/settings/backup?ledger=sample',
    steps: [...BACKUP_STEPS, 'Share backup'],
  },
  { name: 'restore', url: '/settings/restore?ledger=empty' },
  {
    name: 'restore-error',
    url: '/settings/restore?ledger=empty',
    steps: [
      PICK_BACKUP_STEP,
      createFillStep({ Passphrase: 'incorrect' }),
      'Open backup',
      createWaitStep('file damaged'),
    ],
  },
  {
    name: 'restore-review',
    url: '/settings/restore?ledger=extreme',
    steps: [
      PICK_BACKUP_STEP,
      createFillStep({ Passphrase: TEST_PASSPHRASE }),
      'Open backup',
      createWaitStep('In the backup'),
    ],
  },
  { name: 'import', url: '/settings/import?ledger=empty' },
  {
    name: 'import-refused',
    url: '/settings/import?ledger=empty',
    steps: [createFileStep('Choose a spreadsheet', 'backup-v1.cupel')],
  },
  { name: 'import-questions', url: '/settings/import?ledger=empty', steps: [PICK_SHEET_STEP] },
  {
    name: 'import-columns',
    url: '/settings/import?ledger=empty',
    steps: [PICK_SHEET_STEP, 'Columns'],
  },
  { name: 'import-review', url: '/settings/import?ledger=empty', steps: REVIEW_STEPS },
  {
    name: 'import-skipped',
    url: '/settings/import?ledger=empty',
    steps: [...REVIEW_STEPS, /^Skipped/],
  },
  {
    name: 'import-result',
    url: '/settings/import?ledger=empty',
    steps: [...REVIEW_STEPS, 'Import'],
  },
];
