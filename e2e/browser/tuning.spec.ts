import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getOptionValue } from '@/domain/patch/parameterValue';
import { getBuiltInTuning } from '@/domain/tuning/builtInTunings';
import { SCREEN_SIZES, setScreenSize } from '@dev/screens/screenState';
import { findPartialsHz, measurePitchHz } from '@dev/testing/audioAnalysis';
import { showSoftwareKeyboard } from '@dev/testing/deviceSimulation';
import { createFingers } from '@dev/testing/keyboardDriver';
import { captureAudio, openApp, openFile, pickFiles, restartApp, tap } from '@dev/testing/previewDriver';

import { expect, test } from './fixtures';

const C3_HZ = 440 * 2 ** (-21 / 12);

function readFixture(name) {
  return { name, content: readFileSync(path.join(__dirname, '../../src/domain/tuning/fixtures', name)) };
}

/** Opens the Tuning tab on a sine wave and imports the named fixtures. */
async function openTuning(page, ...fixtureNames) {
  await openApp(page, {
    editSession: (actions) => actions.setParameter('osc1Waveform', getOptionValue('osc1Waveform', 'sine')),
  });
  await tap(page, 'tuning-button');
  if (fixtureNames.length > 0) await importFixtures(page, ...fixtureNames);
}

async function importFixtures(page, ...fixtureNames) {
  await pickFiles(page, 'import-tuning', fixtureNames.map(readFixture));
}

async function typeReference(page, text) {
  await tap(page, 'reference-pitch');
  await page.getByTestId('prompt-input').fill(text);
  await tap(page, 'sheet-confirm');
}

async function expectStepHz(page, step, expectedHz, keyboardId = 'mini-keyboard') {
  const fingers = await createFingers(page, keyboardId);
  await fingers.press(step);
  expect(measurePitchHz(await captureAudio(page))).toBeCloseTo(expectedHz, 1);
  await fingers.release(step);
}

const findRow = (page, name) => page.getByRole('radio', { name: new RegExp(`^${name},`) });
const openGuide = (page, name) => page.getByRole('button', { name: `Guide to ${name}` }).click();

test.describe('reference pitch', () => {
  test('acceptance check 5: 470 clamps to 466, and at 415 A3 sounds at 207.5 Hz', async ({ page }) => {
    await openTuning(page);
    await typeReference(page, '470');
    await expect(page.getByTestId('reference-pitch-value')).toHaveText('A = 466.0 Hz');
    await tap(page, 'reference-pitch', 'reference-preset-415');
    await expectStepHz(page, 9, 207.5);
  });

  test('holding the stepper repeats, as one undo step', async ({ page }) => {
    await openTuning(page);
    await page.getByTestId('reference-pitch-increase').hover();
    await page.mouse.down();
    await expect(page.getByTestId('reference-pitch-value')).not.toContainText('440');
    await page.mouse.up();
    await tap(page, 'undo');
    await expect(page.getByTestId('reference-pitch-value')).toHaveText('A = 440.0 Hz');
  });

  test.describe('in German', () => {
    test.use({ locale: 'de-DE' });

    test('415,3 tunes A4 to 415.3 Hz', async ({ page }) => {
      await openTuning(page, 'edo12.scl');
      await typeReference(page, '415,3');
      await tap(page, 'tab-play');
      await expectStepHz(page, 21, 415.3, 'keyboard');
    });

    test('cents in a file are read with a point', async ({ page }) => {
      await openTuning(page, 'locale_independent_cents.scl');
      await expect(findRow(page, 'locale_independent_cents')).toBeChecked();
      await expectStepHz(page, 1, C3_HZ * 2 ** (386.75 / 1200));
    });
  });
});

test.describe('import', () => {
  test('acceptance check 6: a 19-step scale is listed, named in the header and keeps C3', async ({
    page,
  }) => {
    await openTuning(page, 'edo19.scl');
    await expect(findRow(page, 'edo19')).toBeChecked();
    await expect(page.getByTestId('tuning-button')).toContainText('edo19');
    await expectStepHz(page, 0, C3_HZ);
    await expectStepHz(page, 11, C3_HZ * 2 ** (11 / 19));
  });

  test('acceptance check 7: a count of 5 with 4 pitches is named and changes nothing', async ({ page }) => {
    await openTuning(page, 'count_5_with_4_pitches.scl');
    await expect(page.getByTestId('import-failures')).toContainText(
      'This scale says it has 5 notes (line 2), but it lists 4.',
    );
    await tap(page, 'import-failures-close');
    await expect(findRow(page, '12-TET')).toBeChecked();
    await expect(page.getByText('Your tunings')).toHaveCount(0);
  });

  test('the same content again selects the existing tuning', async ({ page }) => {
    await openTuning(page, 'utf8_bom.scl');
    await findRow(page, '12-TET').click();
    await importFixtures(page, 'ctrl_z.scl');
    await expect(findRow(page, 'utf8_bom')).toBeChecked();
    await expect(findRow(page, 'ctrl_z')).toHaveCount(0);
  });

  test('a .kbm picked with its scale sets the pitch and disables the stepper', async ({ page }) => {
    await openTuning(page, 'ji12.scl', 'c_256.kbm');
    await expect(page.getByTestId('reference-pitch-reason')).toBeVisible();
    await expect(page.getByTestId('reference-pitch-increase')).toBeDisabled();
    await expect(page.getByTestId('tuning-button')).toContainText('256 Hz');
    await expectStepHz(page, 0, 128);
  });

  test('a file that another app opens is imported', async ({ page }) => {
    await openApp(page);
    await openFile(page, 'Triad.scl', 'Triad\n3\n5/4\n3/2\n2/1\n');
    await expect(page.getByTestId('tuning-button')).toContainText('Triad');
  });
});

test.describe('the user’s own tunings', () => {
  test('a new name survives a restart', async ({ page }) => {
    await openTuning(page, 'ji7.scl');
    await openGuide(page, 'ji7');
    await tap(page, 'tuning-menu', 'menu-rename');
    await page.getByTestId('prompt-input').fill('Ptolemy');
    await tap(page, 'sheet-confirm');
    await restartApp(page);
    await tap(page, 'tuning-button');
    await expect(findRow(page, 'Ptolemy')).toBeChecked();
  });

  test('sharing writes a .scl file', async ({ page }) => {
    await openTuning(page, 'spaces_around_slash.scl');
    await openGuide(page, 'spaces_around_slash');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      tap(page, 'tuning-menu', 'menu-share-scl'),
    ]);
    expect(readFileSync(await download.path(), 'utf8')).toBe(
      '! spaces_around_slash.scl\n!\nTriad\n 3\n 5/4\n 3/2\n 2\n',
    );
  });

  test('a deleted tuning leaves the list and stays in use', async ({ page }) => {
    await openTuning(page, 'ji7.scl');
    await openGuide(page, 'ji7');
    await tap(page, 'tuning-menu', 'menu-delete', 'sheet-confirm');
    await expect(page.getByTestId('unlisted-tuning')).toBeVisible();
    await expect(findRow(page, 'ji7')).toHaveCount(0);
    await expect(page.getByTestId('tuning-button')).toContainText('ji7');
  });

  test('the guide adds a .kbm and removes it again', async ({ page }) => {
    await openTuning(page, 'ji12.scl');
    await openGuide(page, 'ji12');
    await pickFiles(page, 'add-mapping', [readFixture('c_256.kbm')]);
    await expect(page.getByTestId('tuning-button')).toContainText('256 Hz');
    await tap(page, 'remove-mapping');
    await expect(page.getByTestId('tuning-button')).toContainText('A440');
  });

  test('a .kbm added to a built-in tuning makes a copy', async ({ page }) => {
    await openTuning(page);
    await openGuide(page, '12-TET');
    await pickFiles(page, 'add-mapping', [readFixture('c_256.kbm')]);
    await expect(page.getByTestId('tuning-menu')).toBeVisible();
    await tap(page, 'page-back');
    await expect(findRow(page, '12-TET \\+ c_256')).toBeChecked();
  });
});

for (const sizeName of ['small', 'phone', 'landscape']) {
  test(`at size ${sizeName}, Search, Import and New stay in view above the last tuning`, async ({ page }) => {
    await page.setViewportSize(SCREEN_SIZES[sizeName]);
    await openApp(page, { editSession: (actions) => actions.setTuning(getBuiltInTuning('bohlen-pierce')) });
    await tap(page, 'tab-tuning');
    for (const testId of ['tuning-row-bohlen-pierce', 'tuning-search', 'import-tuning', 'new-tuning'])
      await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 0.9 });
  });
}

test('a guide plays an interval of a tuning that is not in use', async ({ page }) => {
  await openTuning(page);
  await tap(page, 'tuning-guide-19-edo', 'interval-5/4');
  const [lowerHz, upperHz] = findPartialsHz(await captureAudio(page, 0.1));
  expect([lowerHz, upperHz]).toEqual([expect.closeTo(C3_HZ, 1), expect.closeTo(C3_HZ * 2 ** (6 / 19), 1)]);
});

test('the guide to 12-TET does not compare it with itself', async ({ page }) => {
  await openTuning(page);
  await tap(page, 'tuning-guide-12-tet');
  await expect(page.getByTestId('interval-card')).not.toContainText('12-TET');
});

test.describe('New tuning', () => {
  test('the keys play the draft, and saving selects it', async ({ page }) => {
    await openTuning(page);
    await tap(page, 'new-tuning', 'draft-period-3/1');
    await page.getByTestId('draft-stepCount').fill('5');
    await expectStepHz(page, 2, C3_HZ * 3 ** (2 / 5));
    await tap(page, 'draft-save');
    await expect(findRow(page, '5-ED 3/1')).toBeChecked();
  });

  for (const [sizeName, testId, text] of [
    ['phone', 'draft-name', 'x'.repeat(100)],
    ['landscape', 'draft-pitches', '9/8\n386\n2/1'],
  ] as const) {
    test(`at size ${sizeName}, the error of ${testId} stays above the software keyboard`, async ({
      page,
    }) => {
      await setScreenSize(page, sizeName);
      await openTuning(page);
      await tap(page, 'new-tuning', 'draft-kind-typed');
      await page.getByTestId(testId).fill(text);
      await showSoftwareKeyboard(page, SCREEN_SIZES[sizeName].keyboardHeight);
      await expect(page.getByTestId(`${testId}-note`)).toBeInViewport({ ratio: 0.9 });
    });
  }

  test('leaving asks before it discards typed text', async ({ page }) => {
    await openTuning(page);
    await tap(page, 'new-tuning', 'draft-kind-typed');
    await page.getByTestId('draft-pitches').fill('7/6\n3/');
    await tap(page, 'page-back', 'sheet-cancel');
    await expect(page.getByTestId('draft-pitches')).toHaveValue('7/6\n3/');
    await tap(page, 'page-back', 'sheet-confirm');
    await expect(page.getByTestId('tuning-button')).toContainText('12-TET');
  });
});
