import { openApp, restartApp, tap } from '@dev/testing/previewDriver';

import { expect, test } from './fixtures';

test('an unsaved edit survives a restart', async ({ page }) => {
  await openApp(page);
  await tap(page, 'slot-B', 'arp');
  await restartApp(page);
  await expect(page.getByTestId('slot-B')).toBeChecked();
  await expect(page.getByTestId('modified-dot')).toBeVisible();
});

test('undo returns to the unsaved sound after browsing', async ({ page }) => {
  await openApp(page, { editSession: (actions) => actions.setParameter('filterCutoffHz', 500) });
  await tap(page, 'header-menu', 'next-preset', 'sheet-close');
  await expect(page.getByTestId('modified-dot')).toBeHidden();
  await tap(page, 'undo');
  await expect(page.getByTestId('sound-name')).toHaveText('New sound');
  await expect(page.getByTestId('modified-dot')).toBeVisible();
});
