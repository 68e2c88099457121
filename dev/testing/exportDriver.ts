// Drives the preview's record button and Export screen.
import type { Page } from '@playwright/test';
import { sql } from 'drizzle-orm';

import type { Database } from '@/services/services';

import { createFingers } from './keyboardDriver';
import { tap } from './previewDriver';

export function openExport(page: Page): Promise<void> {
  return tap(page, 'header-menu', 'menu-export');
}

export async function typeSeconds(page: Page, field: 'length' | 'tail', text: string): Promise<void> {
  await tap(page, `export-${field}-value`);
  await page.getByTestId('prompt-input').fill(text);
  await page.getByTestId('prompt-input').press('Enter');
}

/**
 * Makes the browser report each of `freeByteCounts` in turn as its free storage, and then the last again.
 * An export asks once before it renders. Call it before the page loads.
 */
export async function limitStorage(page: Page, ...freeByteCounts: number[]): Promise<void> {
  await page.addInitScript(`{
    const quotas = [${freeByteCounts}];
    navigator.storage.estimate = async () => ({ quota: quotas.length > 1 ? quotas.shift() : quotas[0], usage: 0 });
  }`);
}

/** Makes every write of a take fail, as it does on full storage. */
export function refuseTakeWrites(database: Database): void {
  database.run(sql`create trigger refuse_takes before insert on takes begin select raise(fail, 'full'); end`);
}

/** Makes a row of the take list throw when it renders. The list appears from two takes. */
export function breakTakeRows(page: Page): Promise<void> {
  return page.evaluate(() => {
    // eslint-disable-next-line no-extend-native -- The app has no hook that injects an error.
    Date.prototype.toLocaleDateString = () => {
      throw new Error('Simulated render error');
    };
  });
}

/** Starts recording on Play, plays step 0, and returns after at least 1 s with the recording still running. */
export async function recordNote(page: Page): Promise<void> {
  await tap(page, 'record');
  const fingers = await createFingers(page);
  await fingers.press(0);
  await page.getByTestId('record').filter({ hasNotText: '0:00' }).waitFor();
  await fingers.release(0);
}

export async function recordTake(page: Page): Promise<void> {
  await recordNote(page);
  await tap(page, 'record');
  await page.getByTestId('toast').waitFor();
}
