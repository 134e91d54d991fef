import {
  chromium,
  type Browser,
  type BrowserContextOptions,
  type LaunchOptions,
} from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';
import serveStaticFile from 'serve-handler';

import { startLoopbackServer, type LoopbackServer } from './loopbackServer';
import { PREVIEW_DIRECTORY } from './project';

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  isMobile: true,
  hasTouch: true,
} satisfies BrowserContextOptions;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) =>
        ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-quic', '--font-render-hinting=none'] };
}

/** Serves the preview build, with every route falling back to its index page. */
export function startPreviewServer(): Promise<LoopbackServer> {
  return startLoopbackServer((request, response) =>
    serveStaticFile(request, response, {
      public: PREVIEW_DIRECTORY,
      rewrites: [{ source: '**', destination: '/index.html' }],
    }),
  );
}

export async function runWithPreview<Result>(
  task: (browser: Browser, baseURL: string) => Promise<Result>,
): Promise<Result> {
  const browser = await chromium.launch(getLaunchOptions());
  const server = await startPreviewServer();
  try {
    return await task(browser, server.baseUrl);
  } finally {
    await browser.close();
    server.stopServer();
  }
}
