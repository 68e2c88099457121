import { FACTORY_PRESETS } from '@/domain/presets/factoryPresets';
import { getBuiltInTuning } from '@/domain/tuning/builtInTunings';
import { saveTake } from '@/storage/takes';
import { SCREEN_SIZES, setScreenSize } from '@dev/screens/screenState';
import { enlargeText, showSoftwareKeyboard } from '@dev/testing/deviceSimulation';
import { breakTakeRows, openExport, recordTake } from '@dev/testing/exportDriver';
import { createFingers } from '@dev/testing/keyboardDriver';
import { openApp, tap } from '@dev/testing/previewDriver';
import { createTestRecording } from '@dev/testing/testTakes';
import { reportVoiceLimit } from '@dev/testing/voiceLimit';

import { expect, test } from './fixtures';

async function openAtSize(page, sizeName, setup) {
  await setScreenSize(page, sizeName);
  await openApp(page, setup);
}

async function rotateToLandscape(page) {
  await setScreenSize(page, 'landscape');
  await expect(page.getByTestId('redo')).toHaveCount(0); // The landscape header has no Redo.
}

const measureOverflow = (page, testId) =>
  page.getByTestId(testId).evaluate((text) => text.scrollWidth - text.clientWidth);

test('the keyboard does not overflow the plug-in view', async ({ page }) => {
  await openAtSize(page, 'plugin-strip', { path: '/?plugin' });
  await page.getByTestId('keyboard-key-0').waitFor();
  expect(await page.getByTestId('layout-root').evaluate((root) => root.scrollWidth)).toBe(1024);
});

test('the keys have about half the height of a wide, low plug-in view', async ({ page }) => {
  await page.setViewportSize({ width: 760, height: 520 });
  await openApp(page, { path: '/?plugin' });
  expect((await page.getByTestId('keyboard').boundingBox()).height).toBeGreaterThanOrEqual(250);
});

test('the smallest plug-in view shows the last knob of a card without scrolling', async ({ page }) => {
  await openAtSize(page, 'plugin-small', { path: '/?plugin' });
  await tap(page, 'tab-edit');
  await expect(page.getByTestId('knob-osc1FineCents-value')).toBeInViewport({ ratio: 0.9 });
});

test('a list in a hidden plug-in tab can still measure its rows', async ({ page }) => {
  await openAtSize(page, 'plugin-strip', { path: '/?plugin' });
  await tap(page, 'tab-tuning', 'tab-play');
  expect((await page.getByTestId('tuning-row-31-edo').boundingBox()).height).toBeGreaterThan(0);
});

test('the smallest plug-in view filters the library from a menu', async ({ page }) => {
  await openAtSize(page, 'plugin-small', { path: '/?plugin' });
  await tap(page, 'tab-library', 'filter-menu', 'menu-filter-trash');
  await expect(page.getByText('Trash is empty')).toBeVisible();
});

test('a name and its error stay in view above the software keyboard in landscape', async ({ page }) => {
  await openAtSize(page, 'landscape', {});
  await tap(page, 'save');
  await page.getByTestId('prompt-input').fill('');
  await tap(page, 'sheet-confirm');
  await page.getByTestId('prompt-input').focus();
  await showSoftwareKeyboard(page, SCREEN_SIZES.landscape.keyboardHeight);
  await expect(page.getByTestId('prompt-input-note')).toBeInViewport({ ratio: 0.9 });
});

test('the library scrolls to the loaded sound, also after a load from another tab', async ({ page }) => {
  const presets = FACTORY_PRESETS.toSorted((first, second) => first.name.localeCompare(second.name));
  const getRow = ({ name }) => page.getByTestId('preset-name').filter({ hasText: name });
  await openApp(page, { editSession: (actions) => actions.loadPreset(presets.at(-1)) });
  await tap(page, 'tab-library');
  await expect(getRow(presets.at(-1))).toBeInViewport();
  await tap(page, 'tab-play', 'header-menu', 'next-preset', 'sheet-close', 'tab-library');
  await expect(getRow(presets[0])).toBeInViewport();
});

test('the tuning list scrolls to the tuning in use', async ({ page }) => {
  await openAtSize(page, 'small', {
    editSession: (actions) => actions.setTuning(getBuiltInTuning('bohlen-pierce')),
  });
  await tap(page, 'tab-tuning');
  await expect(page.getByTestId('tuning-row-bohlen-pierce')).toBeInViewport({ ratio: 0.9 });
});

test("the Live Safe badge does not truncate the sound's name in the smallest plug-in view", async ({
  page,
}) => {
  await openAtSize(page, 'plugin-small', { path: '/?plugin' });
  await reportVoiceLimit(page, 6);
  await expect(page.getByTestId('voice-badge')).toHaveText('Live Safe: 6/16');
  expect(await measureOverflow(page, 'sound-name')).toBe(0);
});

for (const [sheetName, testIds, inputId] of [
  ['a knob on Edit', ['tab-edit', 'knob-osc1Level-value'], 'value-input'],
  ['the reference pitch', ['tab-tuning', 'reference-pitch'], 'prompt-input'],
] as const) {
  test(`text typed for ${sheetName} survives a rotation`, async ({ page }) => {
    await openAtSize(page, 'phone', {});
    await tap(page, ...testIds);
    await page.getByTestId(inputId).fill('43');
    await rotateToLandscape(page);
    await expect(page.getByTestId(inputId)).toHaveValue('43');
  });
}

for (const [menuId, testIds] of [
  ['header-menu-sheet', ['header-menu']],
  ['keyboard-options-sheet', ['keyboard-options']],
  ['menu-studio', ['header-menu', 'menu-export', 'export-source-notes', 'export-quality']],
] as const) {
  test(`${menuId} stays open through a rotation`, async ({ page }) => {
    await openAtSize(page, 'phone', {});
    await tap(page, ...testIds);
    await rotateToLandscape(page);
    await expect(page.getByTestId(menuId)).toBeVisible();
  });
}

async function expectToastAbove(page, keyboardId) {
  await expect(async () => {
    const toast = await page.getByTestId('toast').boundingBox();
    expect(toast.y + toast.height).toBeLessThanOrEqual((await page.getByTestId(keyboardId).boundingBox()).y);
  }).toPass({ timeout: 3000 });
}

for (const sizeName of ['small', 'landscape']) {
  test(`a toast stays clear of the keys when the tab changes, at size ${sizeName}`, async ({ page }) => {
    await openAtSize(page, sizeName, {});
    await tap(page, 'tab-library', 'tab-play', 'record', 'record', 'tab-library');
    await expectToastAbove(page, 'mini-keyboard');
    await tap(page, 'tab-play');
    await expectToastAbove(page, 'keyboard');
  });
}

async function expectToastBelow(page, testId) {
  await expect(async () => {
    const control = await page.getByTestId(testId).boundingBox();
    expect((await page.getByTestId('toast').boundingBox()).y).toBeGreaterThanOrEqual(
      control.y + control.height,
    );
  }).toPass({ timeout: 2000 });
}

for (const [screenName, sizeName, path, testIds] of [
  ['Play', 'landscape', '/', []],
  ['Play', 'plugin-strip', '/?plugin', []],
  ['Export', 'phone', '/', ['header-menu', 'menu-export']],
  ['Settings', 'landscape', '/', ['header-menu', 'menu-settings']],
] as const) {
  test(`a toast on ${screenName} is below the header at size ${sizeName}`, async ({ page }) => {
    await openAtSize(page, sizeName, { path });
    await tap(page, ...testIds, 'header-menu', 'menu-copy-slot');
    await expectToastBelow(page, 'save');
  });
}

test('the toast of a saved take does not cover the record button in landscape', async ({ page }) => {
  await openAtSize(page, 'landscape', {});
  await recordTake(page);
  const record = await page.getByTestId('record').boundingBox();
  expect((await page.getByTestId('toast').boundingBox()).x).toBeGreaterThan(record.x + record.width);
});

test('the Live Safe badge has its full text in landscape', async ({ page }) => {
  await openAtSize(page, 'landscape', {});
  await reportVoiceLimit(page, 6);
  await expect(page.getByTestId('voice-badge')).toHaveText('Live Safe: 6/16');
});

test('the header shows the longest built-in tuning name on a small phone', async ({ page }) => {
  await openAtSize(page, 'small', {
    editSession: (actions) => actions.setTuning(getBuiltInTuning('meantone')),
  });
  expect(await measureOverflow(page, 'tuning-name')).toBe(0);
});

test("Export shows a chord's whole detail on a small phone at large text", async ({ page }) => {
  await openAtSize(page, 'small', {
    editSession: (actions) => actions.setTuning(getBuiltInTuning('31-edo')),
  });
  await openExport(page);
  await tap(page, 'export-source-notes');
  await (await createFingers(page, 'export-keyboard')).tap(10, 18);
  await expect(page.getByTestId('held-notes-detail')).toContainText('within 6¢ of pure');
  await enlargeText(page);
  expect(await measureOverflow(page, 'held-notes-detail')).toBe(0);
});

test('Go back leaves a page that has thrown', async ({ page }) => {
  await openApp(page, {
    editLibrary: (database) => {
      for (const id of ['first', 'second']) saveTake(database, createTestRecording([[0, 0, 1]], 1, { id }));
    },
  });
  await breakTakeRows(page);
  await openExport(page);
  await tap(page, 'screen-error-back');
  await expect(page.getByTestId('keyboard')).toBeVisible();
});

test('the Live Safe badge truncates no title at large text', async ({ page }) => {
  await openAtSize(page, 'small', {});
  await reportVoiceLimit(page, 6);
  await expect(page.getByTestId('voice-badge')).toHaveText('Live Safe: 6/16');
  await enlargeText(page);
  expect(await measureOverflow(page, 'chord-title')).toBe(0);
});

test('Edit stays on its section through a rotation', async ({ page }) => {
  await openAtSize(page, 'phone', {});
  await tap(page, 'tab-edit', 'chip-env');
  await expect(page.getByTestId('knob-env1AttackSeconds')).toBeInViewport();
  await rotateToLandscape(page);
  await expect(page.getByTestId('knob-env1AttackSeconds')).toBeInViewport();
});
