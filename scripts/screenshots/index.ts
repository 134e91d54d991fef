import type { Browser } from '@playwright/test';
import path from 'node:path';

import { LEDGER_SCENES } from './ledgerScenes';
import { playScene, type Scene } from './scene';
import { SETTINGS_SCENES } from './settingsScenes';
import { PHONE_CONTEXT, runWithPreview } from '../support/preview';
import { openPrintedSchedule } from '../support/printSchedule';
import { OUTPUT_DIRECTORY } from '../support/project';
import { runScript } from '../support/runScript';

const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');
const VIEWPORTS = [PHONE_CONTEXT.viewport, { width: 320, height: 640 }];
const ANIMATION_DURATION_MS = 450;

async function captureScene(
  browser: Browser,
  baseURL: string,
  scene: Scene,
  viewport: (typeof VIEWPORTS)[number],
): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    const context = await browser.newContext({
      ...PHONE_CONTEXT,
      baseURL,
      viewport,
      colorScheme,
      deviceScaleFactor: 2,
    });
    await context.clock.setSystemTime('2027-01-08T09:38:00Z');
    const page = await context.newPage();
    page.on('pageerror', (error) => {
      console.error(`scene ${scene.name} threw: ${error.message}`);
      process.exitCode = 1;
    });
    await playScene(page, scene);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    const fileName = `${scene.name}-${colorScheme}-${viewport.width}.png`;
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, fileName) });
    if (fileName === 'insurance-light-390.png') {
      const printedPage = await openPrintedSchedule(page);
      await printedPage.pdf({
        path: path.join(SCREENSHOT_DIRECTORY, 'insurance-schedule.pdf'),
        preferCSSPageSize: true,
      });
    }
    await context.close();
  }
}

/** The optional argument is a pattern for scene names. */
runScript(() =>
  runWithPreview(async (browser, baseURL) => {
    const namePattern = new RegExp(process.argv[2] ?? '');
    for (const scene of [...LEDGER_SCENES, ...SETTINGS_SCENES].filter(({ name }) =>
      namePattern.test(name),
    )) {
      console.log(scene.name);
      await Promise.all(
        VIEWPORTS.map((viewport) => captureScene(browser, baseURL, scene, viewport)),
      );
    }
  }),
);
