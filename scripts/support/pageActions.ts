import type { Locator, Page } from '@playwright/test';

/** Returns the topmost control whose accessible name is `name`, or matches it. */
export function getControl(page: Page, name: string | RegExp): Locator {
  const [button, ...others] = (['button', 'tab', 'radio', 'switch'] as const).map((role) =>
    page.getByRole(role, { name, exact: true }),
  );
  return others.reduce((locator, other) => locator.or(other), button).last();
}

export async function pressControls(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await getControl(page, name).click();
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await page.getByLabel(label, { exact: true }).last().fill(text);
  }
}

export async function chooseFile(page: Page, controlName: string, filePath: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControls(page, controlName),
  ]);
  await fileChooser.setFiles(filePath);
}

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Keeps a progress bar on screen for long enough to capture or cancel. */
export async function throttleCpu(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 20 });
}
