import type { Page } from '@playwright/test';
import path from 'node:path';

import { chooseFile, fillFields, pressControls, waitForText } from '../support/pageActions';
import { PROJECT_DIRECTORY } from '../support/project';

/** A string or a pattern is the name of a control to press. */
export type SceneStep = string | RegExp | ((page: Page) => Promise<void>);

export interface Scene {
  name: string;
  url: string;
  steps?: SceneStep[];
}

export function createFillStep(textsByLabel: Record<string, string>): SceneStep {
  return (page) => fillFields(page, textsByLabel);
}

export function createFileStep(controlName: string, fixtureName: string): SceneStep {
  return (page) =>
    chooseFile(page, controlName, path.join(PROJECT_DIRECTORY, 'dev/fixtures', fixtureName));
}

export function createWaitStep(text: string): SceneStep {
  return (page) => waitForText(page, text);
}

export async function scrollToEnd(page: Page): Promise<void> {
  await page.locator('div').evaluateAll((elements) =>
    elements.forEach((element) => {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }),
  );
}

export async function scrubChart(page: Page): Promise<void> {
  const chart = page.getByRole('img', { name: /went from/ }).last();
  for (const x of [60, 90, 120, 150]) {
    await chart.hover({ position: { x, y: 40 } });
    if (x === 60) await page.mouse.down();
  }
}

export async function playScene(page: Page, { url, steps = [] }: Scene): Promise<void> {
  await page.goto(url);
  await page.getByRole('heading').first().waitFor();
  for (const step of steps) {
    await (typeof step === 'function' ? step(page) : pressControls(page, step));
  }
}
