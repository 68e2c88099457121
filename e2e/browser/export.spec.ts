import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { getOptionValue } from '@/domain/patch/parameterValue';
import { getBuiltInTuning } from '@/domain/tuning/builtInTunings';
import { saveTake } from '@/storage/takes';
import { findPartialsHz, measurePitchHz, measureRms } from '@dev/testing/audioAnalysis';
import {
  limitStorage,
  openExport,
  recordNote,
  recordTake,
  refuseTakeWrites,
  typeSeconds,
} from '@dev/testing/exportDriver';
import { createFingers } from '@dev/testing/keyboardDriver';
import { captureAudio, openApp, restartApp, tap } from '@dev/testing/previewDriver';
import { createTestRecording } from '@dev/testing/testTakes';

import { expect, test } from './fixtures';

const C3_HZ = 440 * 2 ** (-21 / 12);
const SAMPLE_RATE_HZ = 48000;
const SILENCE_RMS = 1e-4;

const computeExpectedHz = (steps) => steps.map((step) => expect.closeTo(C3_HZ * 2 ** (step / 19), 1));

/** Opens the app on a sine wave in 19-EDO, so that each note is one partial. */
function openWithSine(page) {
  return openApp(page, {
    editSession: (actions) => {
      actions.setParameter('osc1Waveform', getOptionValue('osc1Waveform', 'sine'));
      actions.setTuning(getBuiltInTuning('19-edo'));
    },
  });
}

/** Opens Export with "Take 1", which holds G3, and the newer "Take 2", which holds C3. Both last 600 s. */
async function openWithTakes(page) {
  await openApp(page, {
    editLibrary: (database) => {
      saveTake(database, createTestRecording([[7, 0, 600]], 600, { id: 'older', createdAt: 1 }));
      saveTake(database, createTestRecording([[0, 0, 600]], 600, { id: 'newer', createdAt: 2 }));
    },
  });
  await openExport(page);
}

/** Taps `testId`, and reads the file that reaches the share sheet's stand-in. */
async function receiveWav(page, testId = 'export-start') {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, testId)]);
  const wav = new WaveFile(readFileSync(await download.path()));
  const left = Float32Array.from(wav.getSamples()[0], (sample) => sample / 2 ** 23);
  return { fileName: download.suggestedFilename(), format: wav.fmt, left };
}

test('acceptance check 11: 5 s with a 2 s tail shares a 48 kHz, 24-bit stereo WAV of 336,000 frames', async ({
  page,
}) => {
  await openApp(page);
  await openExport(page);
  await tap(page, 'export-source-notes', 'export-tail-decrease');
  await typeSeconds(page, 'length', '5');
  const { format, left } = await receiveWav(page);
  expect(format).toMatchObject({
    audioFormat: 1,
    sampleRate: SAMPLE_RATE_HZ,
    bitsPerSample: 24,
    numChannels: 2,
  });
  expect(left.length).toBe(336000);
  expect(measurePitchHz(left.subarray(0, 5 * SAMPLE_RATE_HZ))).toBeCloseTo(C3_HZ, 1);
});

test('held notes export the chosen chord, in a file named after the sound and tuning', async ({ page }) => {
  await openWithSine(page);
  await openExport(page);
  await tap(page, 'export-source-notes', 'held-notes-clear');
  await expect(page.getByTestId('export-start')).toBeDisabled();
  await (await createFingers(page, 'export-keyboard')).tap(6, 11);
  const { fileName, left } = await receiveWav(page);
  expect(fileName).toBe('New sound - 19-EDO.wav');
  expect(findPartialsHz(left.subarray(0, SAMPLE_RATE_HZ))).toEqual(computeExpectedHz([6, 11]));
});

test('a take that is recorded across tabs exports the played pitches', async ({ page }) => {
  await openWithSine(page);
  await tap(page, 'hold', 'record');
  await (await createFingers(page)).tap(6);
  await tap(page, 'tab-library');
  await (await createFingers(page, 'mini-keyboard')).tap(11);
  await captureAudio(page, 1.5);
  await expect(page.getByTestId('tab-play')).toHaveText(/0:\d\d/);
  await tap(page, 'tab-play', 'record', 'toast-action');
  await expect(page.getByTestId('take-details')).toContainText('2 notes');
  await typeSeconds(page, 'tail', '0');
  const { left } = await receiveWav(page);
  expect(findPartialsHz(left.subarray(-SAMPLE_RATE_HZ))).toEqual(computeExpectedHz([6, 11]));
});

test('a take that was being recorded when the app closed is kept', async ({ page }) => {
  await openApp(page);
  await recordNote(page);
  await page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await captureAudio(page, 0);
  await restartApp(page);
  await openExport(page);
  await expect(page.getByTestId('take-details')).toContainText('1 note');
});

test('a take that cannot be stored can still be exported', async ({ page }) => {
  await openApp(page, { editLibrary: refuseTakeWrites });
  await recordTake(page);
  await openExport(page);
  await expect(page.getByTestId('unsaved-takes')).toBeVisible();
  expect(measureRms((await receiveWav(page)).left)).toBeGreaterThan(SILENCE_RMS);
});

test('a recording without notes tells the user', async ({ page }) => {
  await openApp(page);
  await openExport(page);
  await tap(page, 'record-first-take', 'record');
  await expect(page.getByTestId('toast')).toContainText('No notes were played');
});

test('the selected take plays until the screen is left', async ({ page }) => {
  await openWithTakes(page);
  await tap(page, 'take-row-older', 'take-play');
  await expect(page.getByTestId('take-playhead')).toBeVisible();
  expect(measurePitchHz(await captureAudio(page))).toBeCloseTo(C3_HZ * 2 ** (7 / 12), 1);
  await tap(page, 'page-back');
  expect(measureRms(await captureAudio(page))).toBeLessThan(SILENCE_RMS);
});

test('a rename and a deletion survive a restart', async ({ page }) => {
  await openWithTakes(page);
  await tap(page, 'take-menu', 'menu-delete', 'sheet-confirm', 'take-menu', 'menu-rename');
  await page.getByTestId('prompt-input').fill('Intro');
  await tap(page, 'sheet-confirm');
  await restartApp(page);
  await openExport(page);
  await expect(page.getByTestId('take-name')).toHaveText('Intro');
});

test('the quality starts at the value in Settings, and a change applies to that export only', async ({
  page,
}) => {
  await openApp(page, { editSession: (actions) => actions.updateSettings({ qualityMode: 'studio' }) });
  await openExport(page);
  await tap(page, 'export-source-notes', 'export-quality', 'menu-offlineHQ');
  await expect(page.getByTestId('export-quality')).toHaveText('Offline HQ');
  await tap(page, 'page-back');
  await openExport(page);
  await tap(page, 'export-source-notes');
  await expect(page.getByTestId('export-quality')).toHaveText('Studio');
});

test('cancel ends a render without sharing a file', async ({ page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await openWithTakes(page);
  await tap(page, 'export-quality', 'menu-offlineHQ', 'export-start', 'export-cancel');
  await expect(page.getByTestId('export-start')).toBeVisible();
  expect(downloads).toEqual([]);
});

test('a render continues on Play, and a toast offers the file', async ({ page }) => {
  await openWithTakes(page);
  await typeSeconds(page, 'length', '10');
  // Both clicks happen in one task, so that the render cannot finish between them.
  await page.evaluate(() => {
    for (const id of ['export-start', 'page-back']) document.querySelector(`[data-testid="${id}"]`).click();
  });
  const { left } = await receiveWav(page, 'toast-action');
  expect(left.length).toBe(13 * SAMPLE_RATE_HZ);
});

test('too little storage is reported before the render starts', async ({ page }) => {
  await limitStorage(page, 100e6);
  await openWithTakes(page);
  await tap(page, 'export-start');
  await expect(page.getByTestId('export-error')).toContainText('needs 173.7 MB, and 100.0 MB is free');
});

test('storage that runs out during a render is reported', async ({ page }) => {
  await limitStorage(page, 1e12, 0);
  await openApp(page);
  await openExport(page);
  await tap(page, 'export-source-notes', 'export-start');
  await expect(page.getByTestId('export-error')).toContainText('Storage ran out');
});

test('the file size is in view on the smallest phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openWithTakes(page);
  await expect(page.getByText('173.7 MB')).toBeInViewport();
});
