import type { Page } from '@playwright/test';

/** Opens the HTML of the schedule preview on `page` in a new page, under print media. */
export async function openPrintedSchedule(page: Page): Promise<Page> {
  const html = await page.getByTitle('Schedule preview').getAttribute('srcdoc');
  const printedPage = await page.context().newPage();
  await printedPage.emulateMedia({ media: 'print' });
  await printedPage.setContent(html ?? '');
  return printedPage;
}
