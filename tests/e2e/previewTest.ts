import { test as baseTest } from '@playwright/test';

import { startPreviewServer } from '@/scripts/support/preview';

export const test = baseTest.extend({
  baseURL: async ({ browserName: _browserName }, runTest) => {
    const { baseUrl, stopServer } = await startPreviewServer();
    await runTest(baseUrl);
    stopServer();
  },
});
