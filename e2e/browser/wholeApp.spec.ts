import fc from 'fast-check';

import { insertPreset, listUserPresets } from '@/storage/presets';
import { auditAccessibility } from '@dev/testing/accessibilityAudit';
import { measureRms } from '@dev/testing/audioAnalysis';
import { createFingers } from '@dev/testing/keyboardDriver';
import { captureAudio, openApp, pickFiles, readLibrary, tap } from '@dev/testing/previewDriver';
import { createUserPreset, USER_TUNING } from '@dev/testing/testPresets';

import { expect, test } from './fixtures';

const RANDOM_TAP_COUNT = Number(process.env.RANDOM_TAP_COUNT ?? 150);
const RANDOM_TAP_SEED = Number(process.env.RANDOM_TAP_SEED ?? 1);

test('acceptance check 12: a full session works offline and makes no request', async ({ page, context }) => {
  await openApp(page, { isFirstLaunch: true });
  await page.waitForLoadState('networkidle');
  const requestUrls: string[] = [];
  context.on('request', (request) => requestUrls.push(request.url()));
  await context.setOffline(true);

  await tap(page, 'record');
  const fingers = await createFingers(page);
  await fingers.press(0);
  expect(measureRms(await captureAudio(page))).toBeGreaterThan(0.001);
  await fingers.release(0);
  await tap(page, 'record', 'tab-edit', 'chip-filter', 'save', 'sheet-confirm', 'tab-library', 'filter-user');
  await expect(page.getByTestId('preset-row')).toHaveCount(1);
  await tap(page, 'tab-tuning');
  await pickFiles(page, 'import-tuning', [{ name: 'Triad.scl', content: USER_TUNING.sclText }]);
  await expect(page.getByTestId('tuning-button')).toContainText('Triad');
  await tap(page, 'tab-anatomy');
  await expect(page.getByText('Go to control').first()).toBeVisible();
  await tap(page, 'header-menu', 'menu-settings');
  await Promise.all([page.waitForEvent('download'), tap(page, 'menu-back-up')]);
  await tap(page, 'menu-licenses', 'sheet-close', 'header-menu', 'menu-export');
  await Promise.all([page.waitForEvent('download'), tap(page, 'export-start')]);

  expect(requestUrls.filter((url) => !/^(blob|data):/.test(url))).toEqual([]);
});

test('every screen has valid roles, labels and contrast', async ({ page }) => {
  await openApp(page, { isFirstLaunch: true });
  const routes = [
    [],
    ['tab-edit'],
    ['tab-library'],
    ['tab-tuning'],
    ['tab-anatomy'],
    ['header-menu'],
    ['menu-settings'],
    ['header-menu', 'menu-export'],
  ];
  const violations = [];
  for (const testIds of routes) {
    await tap(page, ...testIds);
    violations.push(...(await auditAccessibility(page)));
  }
  expect(violations).toEqual([]);
});

/** Runs in the page. Returns the center of each control that a finger can reach, except those that delete for good. */
function findTapPoints() {
  const controls = document.querySelectorAll(
    '[role=button], [role=tab], [role=radio], [role=switch], [role=slider]',
  );
  return [...controls].flatMap((control) => {
    const { left, top, width, height } = control.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2];
    const isDestructive = /delete-for-good|empty-trash/.test(control.getAttribute('data-testid'));
    return !isDestructive && control.contains(document.elementFromPoint(x, y)) ? [{ x, y }] : [];
  });
}

test('random taps cause no error and lose no preset', async ({ page }) => {
  test.setTimeout(RANDOM_TAP_COUNT * 1000);
  const presets = ['One', 'Two', 'Three'].map((name) => createUserPreset(name));
  await openApp(page, {
    editLibrary: (database) => presets.forEach((preset) => insertPreset(database, preset, 0)),
  });
  page.on('filechooser', (chooser) => chooser.setFiles([]));

  for (const randomValue of fc.sample(fc.noBias(fc.nat()), {
    seed: RANDOM_TAP_SEED,
    numRuns: RANDOM_TAP_COUNT,
  })) {
    const points = await page.evaluate(findTapPoints);
    const { x, y } = points[randomValue % points.length] ?? { x: 0, y: 0 };
    await page.touchscreen.tap(x, y);
  }

  await expect(page.getByTestId('sound-name')).toBeAttached();
  const storedIds = listUserPresets(await readLibrary(page)).map(({ id }) => id);
  expect(storedIds).toEqual(expect.arrayContaining(presets.map(({ id }) => id)));
});
