import { test as base, expect } from '@playwright/test';

import { servePreview } from '@dev/testing/browser';

/** Serves the preview, and fails a test in which the page throws. */
export const test = base.extend<object, { previewUrl: string }>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const { server, url } = await servePreview();
      await provide(url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  page: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(page);
    expect(errors).toEqual([]);
    // React reports no page error for an exception that ScreenErrorBoundary has caught.
    await expect(page.getByTestId('screen-error')).toHaveCount(0);
  },
});

export { expect };
