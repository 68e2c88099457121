// Drives the preview's Export screen.
import type { Page } from '@playwright/test';

import { tap } from './previewDriver';

export function openExport(page: Page): Promise<void> {
  return tap(page, 'header-menu', 'menu-export');
}

export async function typeSeconds(page: Page, field: 'length' | 'tail', text: string): Promise<void> {
  await tap(page, `export-${field}-value`);
  await page.getByTestId('prompt-input').fill(text);
  await page.getByTestId('prompt-input').press('Enter');
}

/** Makes the browser report `freeByteCount` bytes of free storage. Call it before the page loads. */
export async function limitStorage(page: Page, freeByteCount: number): Promise<void> {
  await page.addInitScript(
    `navigator.storage.estimate = async () => ({ quota: ${freeByteCount}, usage: 0 });`,
  );
}
