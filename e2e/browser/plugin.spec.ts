import { createPatch } from '@/domain/patch/patch';
import { FACTORY_PRESETS } from '@/domain/presets/factoryPresets';
import { insertPreset } from '@/storage/presets';
import { readProperty } from '@/storage/properties';
import { measurePitchHz } from '@dev/testing/audioAnalysis';
import { captureAudio, openApp, readLibrary, tap } from '@dev/testing/previewDriver';
import { createUserPreset } from '@dev/testing/testPresets';

import { expect, test } from './fixtures';

const HOST_PATH = '/?host';
const SOFT_KEYS = createUserPreset('Soft Keys', { patch: createPatch({ params: { filterCutoffHz: 640 } }) });

const getTrack = (page, number) => page.getByRole('region', { name: `Track ${number}` });
const pressButton = (scope, name) => scope.getByRole('button', { name, exact: true }).click();

test.use({ viewport: { width: 1100, height: 900 } });

test('acceptance check 10: a reopened project has the same name, tuning and parameters, on a device without the preset', async ({
  page,
}) => {
  await openApp(page, { path: HOST_PATH, editLibrary: (database) => insertPreset(database, SOFT_KEYS, 0) });
  const track = getTrack(page, 1);
  await tap(track, 'sound-name-button', 'filter-user', 'preset-load', 'tuning-button');
  await track.getByText('19-EDO', { exact: true }).click();
  await pressButton(page, 'Save project');

  await openApp(page, { path: HOST_PATH });
  await pressButton(page, 'Reopen project');
  await expect(track.getByTestId('sound-name-button')).toHaveText('Soft Keys(missing)');
  await expect(track.getByTestId('tuning-button')).toContainText('19-EDO');
  await tap(track, 'tab-edit', 'chip-filter');
  await expect(track.getByTestId('knob-filterCutoffHz-value')).toHaveText('640 Hz');
  await track.getByLabel('MIDI key').fill('67');
  await pressButton(track, 'Note on');
  // The stand-in host renders on the main thread, so its audio has gaps until Edit has been laid out.
  await expect.poll(async () => measurePitchHz(await captureAudio(page))).toBeCloseTo(261.6256, 1);
});

test('automation with the view closed shows when it opens, in that instance only', async ({ page }) => {
  await openApp(page, { path: HOST_PATH });
  const track = getTrack(page, 1);
  await pressButton(track, 'Close view');
  await track.getByLabel('Automation').fill('500');
  await pressButton(track, 'Open view');
  await tap(track, 'tab-edit', 'chip-filter');
  await expect(track.getByTestId('knob-filterCutoffHz-value')).toHaveText('500 Hz');
  await expect(getTrack(page, 2).getByTestId('modified-dot')).toBeHidden();
});

test('a sound saved in one instance appears in the library of the other, and only its own view confirms it', async ({
  page,
}) => {
  await openApp(page, { path: HOST_PATH });
  const [first, second] = [getTrack(page, 1), getTrack(page, 2)];
  await tap(second, 'tab-library', 'filter-user');
  await tap(first, 'header-menu', 'menu-save', 'sheet-confirm');
  const expectedName = `${FACTORY_PRESETS[0].name} 2`;
  await expect(first.getByTestId('toast')).toHaveText(`Saved “${expectedName}”`);
  await expect(second.getByTestId('preset-name')).toHaveText([expectedName]);
});

test("an instance does not write the app's session", async ({ page }) => {
  await openApp(page, { path: HOST_PATH });
  const sessionText = readProperty(await readLibrary(page), 'session');
  await tap(getTrack(page, 1), 'slot-B', 'hold', 'header-menu', 'menu-save', 'sheet-confirm');
  expect(readProperty(await readLibrary(page), 'session')).toBe(sessionText);
});
