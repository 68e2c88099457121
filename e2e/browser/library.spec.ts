import { readFileSync } from 'node:fs';

import { createPatch } from '@/domain/patch/patch';
import { FACTORY_PRESETS } from '@/domain/presets/factoryPresets';
import { findBuiltInTuning } from '@/domain/tuning/builtInTunings';
import { findPreset, insertPreset, listUserPresets } from '@/storage/presets';
import { measurePitchHz } from '@dev/testing/audioAnalysis';
import { createFingers } from '@dev/testing/keyboardDriver';
import {
  captureAudio,
  openApp,
  openFile,
  pickFiles,
  readLibrary,
  restartApp,
  tap,
} from '@dev/testing/previewDriver';
import { createUserPreset } from '@dev/testing/testPresets';

import { expect, test } from './fixtures';

const SOFT_KEYS = createUserPreset('Soft Keys', { patch: createPatch({ params: { filterCutoffHz: 640 } }) });
const WITH_SOFT_KEYS = { editLibrary: (database) => insertPreset(database, SOFT_KEYS, 0) };

async function submitPrompt(page, text) {
  await page.getByTestId('prompt-input').fill(text);
  await tap(page, 'sheet-confirm');
}

test('acceptance check 1: a fresh install has no user presets and 30 factory presets', async ({ page }) => {
  // Tall enough for the virtualized list to render every row.
  await page.setViewportSize({ width: 393, height: 2400 });
  await openApp(page, { isFirstLaunch: true });
  await tap(page, 'tab-library');
  await expect(page.getByTestId('preset-row')).toHaveCount(30);
  await tap(page, 'filter-user');
  await expect(page.getByText('Save your first sound')).toBeVisible();
});

test('acceptance check 2: saving a changed factory preset creates a user preset and keeps the original', async ({
  page,
}) => {
  const [factoryPreset] = FACTORY_PRESETS;
  await openApp(page, { isFirstLaunch: true });
  await tap(page, 'tab-edit', 'chip-filter', 'knob-filterCutoffHz-value');
  await page.getByTestId('value-input').fill('777');
  await tap(page, 'sheet-confirm', 'save');
  await submitPrompt(page, 'Mine');
  await expect(page.getByTestId('sound-name')).toHaveText('Mine');
  const database = await readLibrary(page);
  expect(listUserPresets(database)).toMatchObject([
    { name: 'Mine', patch: { params: { filterCutoffHz: 777 } } },
  ]);
  expect(findPreset(database, factoryPreset.id).patch).toEqual(factoryPreset.patch);
});

test('acceptance check 3: a preset restored from the trash is back in User, unchanged', async ({ page }) => {
  await openApp(page, WITH_SOFT_KEYS);
  await tap(page, 'tab-library', 'filter-user', 'preset-menu', 'menu-delete');
  await expect(page.getByTestId('preset-row')).toHaveCount(0);
  await tap(page, 'filter-trash', 'preset-restore', 'filter-user');
  await expect(page.getByTestId('preset-name')).toHaveText(['Soft Keys']);
  expect(findPreset(await readLibrary(page), SOFT_KEYS.id).patch).toEqual(SOFT_KEYS.patch);
});

test('a preset with no tuning keeps the current tuning', async ({ page }) => {
  await openApp(page, {
    ...WITH_SOFT_KEYS,
    editSession: (actions) => actions.setTuning(findBuiltInTuning('19-edo')),
  });
  await tap(page, 'sound-name-button', 'filter-user', 'preset-load');
  await expect(page.getByTestId('sound-name')).toHaveText('Soft Keys');
  await expect(page.getByTestId('tuning-button')).toContainText('19-EDO');
  // Key 67 is step 19.
  await (await createFingers(page)).press(19);
  expect(measurePitchHz(await captureAudio(page))).toBeCloseTo(261.6256, 1);
});

test('the toast undoes a deletion', async ({ page }) => {
  await openApp(page, WITH_SOFT_KEYS);
  await tap(page, 'tab-library', 'filter-user', 'preset-menu', 'menu-delete', 'toast-action');
  await expect(page.getByTestId('preset-name')).toHaveText(['Soft Keys']);
});

test('emptying the trash asks first', async ({ page }) => {
  await openApp(page, WITH_SOFT_KEYS);
  await tap(
    page,
    'tab-library',
    'filter-user',
    'preset-menu',
    'menu-delete',
    'filter-trash',
    'empty-trash',
    'sheet-cancel',
  );
  await expect(page.getByTestId('preset-row')).toHaveCount(1);
  await tap(page, 'empty-trash', 'sheet-confirm');
  await expect(page.getByText('Trash is empty')).toBeVisible();
});

test('a name with quotes, a percent sign and an emoji is saved, found and shown', async ({ page }) => {
  const name = `"100%" it's 🎹`;
  await openApp(page, WITH_SOFT_KEYS);
  await tap(page, 'save');
  await submitPrompt(page, name);
  await restartApp(page);
  await tap(page, 'tab-library');
  await page.getByTestId('preset-search').fill('%');
  await expect(page.getByTestId('preset-name').filter({ visible: true })).toHaveText([name]);
});

test('a shared preset file imports on another device', async ({ page }) => {
  await openApp(page, WITH_SOFT_KEYS);
  await tap(page, 'tab-library', 'filter-user', 'preset-menu');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'menu-share')]);
  const text = readFileSync(await download.path(), 'utf8');
  await openApp(page);
  await openFile(page, download.suggestedFilename(), text);
  await tap(page, 'tab-library', 'filter-user');
  await expect(page.getByTestId('preset-name')).toHaveText(['Soft Keys']);
});

test('one bad file among several imports nothing', async ({ page }) => {
  await openApp(page);
  await tap(page, 'tab-library');
  const goodFile = { name: 'good.json', content: readFileSync('src/domain/presets/fixtures/preset-v1.json') };
  await pickFiles(page, 'import-presets', [goodFile, { name: 'bad.json', content: '{}' }]);
  await expect(page.getByTestId('preset-import-failure')).toContainText('bad.json');
  expect(listUserPresets(await readLibrary(page))).toEqual([]);
});

test('a save that fails is reported and keeps the typed name', async ({ page }) => {
  await openApp(page, { databaseBytes: new Uint8Array(4096).fill(7) });
  await tap(page, 'save');
  await submitPrompt(page, 'Mine');
  await expect(page.getByTestId('prompt-input-note')).toContainText('Not saved');
  await expect(page.getByTestId('prompt-input')).toHaveValue('Mine');
});
