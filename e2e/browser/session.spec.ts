import { openApp, restartApp, tap } from '@dev/testing/previewDriver';

import { expect, test } from './fixtures';

test('the active slot survives a restart', async ({ page }) => {
  await openApp(page);
  await tap(page, 'slot-B');
  await restartApp(page);
  await expect(page.getByTestId('slot-B')).toBeChecked();
});
