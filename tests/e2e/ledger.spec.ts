import { expect } from '@playwright/test';

import { TEST_PASSPHRASE } from '@/dev/readFixture';
import { scrubChart } from '@/scripts/screenshots/scene';
import {
  chooseFile,
  fillFields,
  getControl,
  pressControls,
  throttleCpu,
  waitForText,
} from '@/scripts/support/pageActions';

import { test } from './previewTest';

test('a sovereign added in four taps survives a reload', async ({ page }) => {
  await page.goto('/');
  await pressControls(
    page,
    'Add your first piece',
    /^Choose from the catalogue/,
    /^Sovereign/,
    'Save',
  );
  await page.waitForURL('/holdings');

  await page.reload();

  await expect(page.getByText('1 holding · £662.20')).toBeVisible();
});

test('selling part of a lot logs its gain', async ({ page }) => {
  await page.goto('/holdings?ledger=empty');
  await pressControls(
    page,
    'Add your first piece',
    /^Choose from the catalogue/,
    /^Sovereign/,
    /^Add purchase details/,
  );
  await fillFields(page, { Quantity: '3', Price: '510' });
  await pressControls(page, 'Save', /^Sovereign/, 'Dispose');
  await fillFields(page, { 'Proceeds, in total': '600' });

  await pressControls(page, 'Save');

  await expect(getControl(page, /^Sovereign × 1/)).toContainText('+£90.00');
});

test('a backup restores the ledger after all data is deleted', async ({ page }) => {
  await page.goto('/settings?ledger=sample');
  await pressControls(page, /^Backup and restore/);
  await fillFields(page, { Passphrase: TEST_PASSPHRASE, 'Passphrase again': TEST_PASSPHRASE });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControls(page, 'Create backup', 'Share backup'),
  ]);
  await pressControls(page, "Yes, it's saved", 'Delete all data', 'Delete all', 'Restore a backup');

  await chooseFile(page, 'Choose a backup file', await download.path());
  await fillFields(page, { Passphrase: TEST_PASSPHRASE });
  await pressControls(page, 'Open backup', 'Replace with this backup');

  await expect(page.getByText('29 holdings · 269 pieces')).toBeVisible();
});

test('a backup can be cancelled while its key is derived', async ({ page }) => {
  await page.goto('/settings/backup?ledger=sample');
  await fillFields(page, { Passphrase: TEST_PASSPHRASE, 'Passphrase again': TEST_PASSPHRASE });
  await throttleCpu(page);

  await pressControls(page, 'Create backup', 'Cancel');

  await expect(getControl(page, 'Create backup')).toBeVisible();
});

test('an export imports into an empty ledger with the same total', async ({ page }) => {
  await page.goto('/settings/export?ledger=sample');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControls(page, /^Holdings and purchases/),
  ]);
  await page.goto('/settings/import?ledger=empty');

  await chooseFile(page, 'Choose a spreadsheet', await download.path());
  await pressControls(page, 'Import', 'See your holdings');

  await expect(page.getByText('29 holdings · £38,619.92')).toBeVisible();
});

test('dragging across a chart displays the value of a day', async ({ page }) => {
  await page.goto('/reports?ledger=sample');

  await scrubChart(page);

  await expect(page.getByText(/^\d+ \w+ \d{4} · £[\d,.]+$/)).toBeVisible();
});

test('a failed save scrolls to the first error', async ({ page }) => {
  await page.goto('/holdings/new?ledger=empty');
  await pressControls(page, /^Add purchase details/);
  await fillFields(page, { Notes: 'At the foot of the form' });

  await pressControls(page, 'Save');

  await expect(page.getByText('Enter a name.')).toBeInViewport();
});

test('Holdings mounts one screenful of 10,000 rows', async ({ page }) => {
  await page.goto('/holdings?ledger=10000');

  await waitForText(page, /pieces? · /);

  expect(await page.getByText(/pieces? · /).count()).toBeLessThan(30);
});
