import { expect, type Page } from '@playwright/test';

import { buildHolding, buildLedger, buildQuote, TEST_NOW } from '@/dev/builders';
import { buildExtremeLedger } from '@/dev/ledgers/extremeLedger';
import { generateLedger } from '@/dev/ledgers/generateLedger';
import { buildSchedule, DEFAULT_SCHEDULE_OPTIONS } from '@/domain/insurance/schedule';
import { renderSchedule } from '@/domain/insurance/scheduleHtml';
import { pressControls } from '@/scripts/support/pageActions';
import { openPrintedSchedule } from '@/scripts/support/printSchedule';
import type { Ledger } from '@/types/ledger';
import { createFormatter } from '@/utils/formatter';

import { test } from './previewTest';

const formatter = createFormatter({
  locale: 'en-GB',
  currency: 'GBP',
  displayUnit: 'ozt',
  isMasked: false,
});
const wideNames = ['W', 'm', '金', 'OQ ', 'n', '<b>&"'].map((text) =>
  text.repeat(120).slice(0, 120),
);

const LEDGERS_BY_NAME = {
  ...Object.fromEntries(
    [1, 31, 500].map((holdingCount) => [
      `${holdingCount} holdings`,
      { ...generateLedger({ holdingCount, seed: 2, now: TEST_NOW, dayCount: 30 }), disposals: [] },
    ]),
  ),
  'nine-digit totals': buildExtremeLedger(TEST_NOW),
  'the widest names': buildLedger({
    holdings: wideNames.map((name) => buildHolding({ name, serialNumber: name })),
    quotes: [buildQuote()],
    settings: { ownerName: wideNames[0] },
  }),
};

async function loadSchedule(page: Page, ledger: Ledger) {
  const schedule = buildSchedule(
    ledger,
    { ...DEFAULT_SCHEDULE_OPTIONS, hasLocations: true, hasPurchases: true },
    TEST_NOW,
  );
  const { html, pageCount } = renderSchedule(schedule, { formatter, spotFormatter: formatter });
  await page.emulateMedia({ media: 'print' });
  await page.setContent(html);
  return pageCount;
}

for (const [name, ledger] of Object.entries(LEDGERS_BY_NAME)) {
  test(`a schedule of ${name} prints one A4 sheet per page`, async ({ page }, testInfo) => {
    const pageCount = await loadSchedule(page, ledger);

    const pdf = await page.pdf({
      path: testInfo.outputPath('schedule.pdf'),
      preferCSSPageSize: true,
    });

    expect(
      pdf.toString('latin1').match(/MediaBox \[0 0 59[45][\d.]* 84[12][\d.]*\]/g),
    ).toHaveLength(pageCount);
  });

  test(`a schedule of ${name} clips no cell`, async ({ page }) => {
    await loadSchedule(page, ledger);

    const clippedTexts = await page
      .locator('td, p')
      .evaluateAll((cells) =>
        cells
          .filter(
            (cell) =>
              cell.scrollWidth > cell.clientWidth ||
              cell.getBoundingClientRect().bottom >
                cell.closest('section')!.querySelector('footer')!.getBoundingClientRect().top,
          )
          .map((cell) => cell.textContent),
      );

    expect(clippedTexts).toEqual([]);
  });
}

test("the schedule's total equals Portfolio's", async ({ page }) => {
  await page.goto('/?ledger=500');
  const portfolioTotal = await page
    .getByText(/^£[\d,.]+$/)
    .first()
    .innerText();
  await pressControls(page, 'Reports', 'Insurance schedule');

  const printedPage = await openPrintedSchedule(page);

  await expect(printedPage.locator('.grand-total td').last()).toHaveText(portfolioTotal);
});
