import { getOptionValue } from '@/domain/patch/parameterValue';
import { getBuiltInTuning } from '@/domain/tuning/builtInTunings';
import { findPartialsHz, measurePitchHz, measureRms } from '@dev/testing/audioAnalysis';
import { createEqualTuning, createFingers, findKeyPoint } from '@dev/testing/keyboardDriver';
import { captureAudio, openApp, tap } from '@dev/testing/previewDriver';
import { reportVoiceLimit } from '@dev/testing/voiceLimit';

import { expect, test } from './fixtures';

const C3_HZ = 440 * 2 ** (-21 / 12);
const SILENCE_RMS = 1e-4;
const RELEASE_SECONDS = 0.3;

/** Opens Play on a sine wave, so that each note is one partial. */
async function openPlay(page, tuning = getBuiltInTuning('12-tet'), editSession = (actions) => {}) {
  await openApp(page, {
    editSession: (actions) => {
      actions.setParameter('osc1Waveform', getOptionValue('osc1Waveform', 'sine'));
      actions.setTuning(tuning);
      editSession(actions);
    },
  });
  return createFingers(page);
}

/** Expects exactly the given steps of an equal division, each within 0.05 Hz. */
async function expectSteps(page, steps, stepCount = 12, periodRatio = 2) {
  const expectedHz = steps.map((step) => expect.closeTo(C3_HZ * periodRatio ** (step / stepCount), 1));
  expect(findPartialsHz(await captureAudio(page, RELEASE_SECONDS))).toEqual(expectedHz);
}

async function expectSilence(page) {
  expect(measureRms(await captureAudio(page, RELEASE_SECONDS))).toBeLessThan(SILENCE_RMS);
}

test('acceptance check 4: C3 in 12-TET at A440 sounds at 130.81 Hz', async ({ page }) => {
  await openApp(page);
  await (await createFingers(page)).press(0);
  expect(Math.abs(measurePitchHz(await captureAudio(page)) - 130.81)).toBeLessThan(0.1);
});

test('acceptance check 8: with unison 7 and 14 voices, only the two newest of three notes sound', async ({
  page,
}) => {
  const fingers = await openPlay(page, undefined, (actions) => actions.setParameter('unisonDetuneCents', 0));
  await tap(
    page,
    'header-menu',
    'menu-settings',
    ...Array(2).fill('settings-max-voices-decrease'),
    'page-back',
  );
  await tap(
    page,
    'tab-edit',
    'chip-unison',
    ...Array(6).fill('stepper-unisonVoiceCount-increase'),
    'tab-play',
  );
  for (const step of [0, 4, 7]) await fingers.press(step);
  await expectSteps(page, [4, 7]);
  await expect(page.getByTestId('voice-badge')).toHaveText('14/14');
});

test('three keys at once in 31-EDO sound and name their three pitches', async ({ page }) => {
  const fingers = await openPlay(page, getBuiltInTuning('31-edo'));
  await fingers.press(0, 10, 25);
  await expectSteps(page, [0, 10, 25], 31);
  await expect(page.getByTestId('chord-title')).toHaveText('4 : 5 : 7');
});

test('Hold latches notes until a second tap or until it is turned off', async ({ page }) => {
  const fingers = await openPlay(page);
  await tap(page, 'hold');
  await fingers.tap(0, 4, 7);
  await fingers.tap(4);
  await expectSteps(page, [0, 7]);
  await expect(page.getByTestId('keyboard-key-7-light')).toHaveCSS('opacity', '1');
  await tap(page, 'hold');
  await expectSilence(page);
});

test('a glide that rests between keys settles on the nearest step', async ({ page }) => {
  const fingers = await openPlay(page);
  await fingers.press(0);
  const { x, y } = await findKeyPoint(page, 7);
  await fingers.drag(0, { x: x + 6, y });
  await expect(page.getByTestId('chord-title')).toHaveText('G3');
  await expect(() => expectSteps(page, [7])).toPass();
});

test('with Retrigger chosen, dragging upward plays the key under the finger', async ({ page }) => {
  const fingers = await openPlay(page);
  await tap(page, 'keyboard-options', 'keyboard-touch-mode-retrigger', 'sheet-close');
  await fingers.press(0);
  await fingers.drag(0, await findKeyPoint(page, 12));
  await expectSteps(page, [12]);
});

for (const [tuningId, stepCount, periodRatio] of [
  ['19-edo', 19, 2],
  ['bohlen-pierce', 13, 3],
] as const) {
  test(`octave shift moves the lowest key of ${tuningId} by ${stepCount} steps`, async ({ page }) => {
    const fingers = await openPlay(page, getBuiltInTuning(tuningId));
    const lowestKeyPoint = await findKeyPoint(page, 0);
    await tap(page, 'octave-increase');
    expect(await findKeyPoint(page, stepCount)).toEqual(lowestKeyPoint);
    await fingers.press(stepCount);
    await expectSteps(page, [stepCount], stepCount, periodRatio);
  });
}

test('Arp plays the notes of a chord one at a time', async ({ page }) => {
  const fingers = await openPlay(page, undefined, (actions) =>
    actions.setParameters({
      arpDivision: getOptionValue('arpDivision', '1/8'),
      arpGate: 0.9,
      env1ReleaseSeconds: 0.005,
    }),
  );
  await tap(page, 'arp');
  await fingers.press(12, 19);
  const samples = await captureAudio(page);
  const windowLength = 4096;
  const soloSteps = new Set();
  for (let start = 0; start + windowLength <= samples.length; start += windowLength / 4) {
    const partialsHz = findPartialsHz(samples.subarray(start, start + windowLength));
    if (partialsHz.length === 1) soloSteps.add(Math.round(12 * Math.log2(partialsHz[0] / C3_HZ)));
  }
  expect(soloSteps).toEqual(new Set([12, 19]));
});

test('a stylus sends the pressure of its sensor', async ({ page }) => {
  // An eighth of the 96-semitone range: full pressure transposes by an octave.
  const slot = { source: 'pressure', destination: 'osc1Semitones', amount: 1 / 8 } as const;
  await openPlay(page, undefined, (actions) =>
    actions.editPatch(({ modSlots }) => void (modSlots[0] = slot)),
  );
  const devTools = await page.context().newCDPSession(page);
  const { x, y } = await findKeyPoint(page, 0);
  const pen = { pointerType: 'pen', button: 'left', buttons: 1, force: 0.5, x } as const;
  await devTools.send('Input.dispatchMouseEvent', { ...pen, type: 'mousePressed', y });
  for (const offset of [1, 2])
    await devTools.send('Input.dispatchMouseEvent', { ...pen, type: 'mouseMoved', y: y + offset });
  await expectSteps(page, [6]);
});

test('a cancelled touch ends its note', async ({ page }) => {
  const fingers = await openPlay(page);
  await fingers.press(0, 4);
  await expect(page.getByTestId('voice-badge')).toHaveText('2/16');
  await fingers.cancel();
  await expectSilence(page);
});

test('leaving Play ends the note under a finger', async ({ page }) => {
  const fingers = await openPlay(page);
  await fingers.press(0);
  await expect(page.getByTestId('voice-badge')).toHaveText('1/16');
  await page.getByTestId('tab-tuning').dispatchEvent('click');
  await expectSilence(page);
});

test('the scroll strip reaches the highest of 512 keys', async ({ page }) => {
  const fingers = await openPlay(page, createEqualTuning(256));
  const strip = page.getByTestId('keyboard-strip');
  await strip.tap({ position: { x: (await strip.boundingBox()).width - 4, y: 10 } });
  await fingers.press(511);
  await expectSteps(page, [511], 256);
});

test('the mini keyboard plays the active tuning', async ({ page }) => {
  await openPlay(page, getBuiltInTuning('31-edo'));
  await tap(page, 'tab-tuning');
  await (await createFingers(page, 'mini-keyboard')).press(10);
  await expectSteps(page, [10], 31);
});

test('acceptance check 9: the voice badge follows the limit that Live Safe reports', async ({ page }) => {
  await openApp(page);
  for (const voiceLimit of [14, 12]) {
    await reportVoiceLimit(page, voiceLimit);
    await expect(page.getByTestId('voice-badge')).toHaveText(`Live Safe: ${voiceLimit}/16`);
  }
  await reportVoiceLimit(page, 16);
  await expect(page.getByTestId('voice-badge')).toHaveText('0/16');
});
