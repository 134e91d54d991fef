import { chromium } from '@playwright/test';
import path from 'node:path';

import { BRAND_MARK_PATH } from '@/constants/brand';
import { BRAND_COLORS } from '@/constants/theme';

import { getLaunchOptions } from './support/preview';
import { PROJECT_DIRECTORY } from './support/project';
import { runScript } from './support/runScript';

const { champagne, green, white } = BRAND_COLORS;

/**
 * `markPercent` is the mark's share of the width. Android masks all but the middle 61% of an
 * adaptive icon.
 */
const ICONS = [
  { name: 'icon', size: 1024, markPercent: 64, color: champagne, background: green },
  { name: 'adaptive-icon', size: 1024, markPercent: 46, color: champagne },
  { name: 'splash-icon', size: 512, markPercent: 100, color: champagne },
  { name: 'notification-icon', size: 96, markPercent: 88, color: white },
];

runScript(async () => {
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, size, markPercent, color, background = 'transparent' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
      <svg width="${markPercent}%" viewBox="0 0 100 100"><path d="${BRAND_MARK_PATH}" fill="${color}" fill-rule="evenodd"/></svg>`);
    await page.screenshot({
      path: path.join(PROJECT_DIRECTORY, 'assets/images', `${name}.png`),
      omitBackground: background === 'transparent',
    });
  }
  await browser.close();
});
