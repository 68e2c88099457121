import { findPartialsHz, measureRms } from '@dev/testing/audioAnalysis';
import { captureAudio, openApp, tap } from '@dev/testing/previewDriver';

import { expect, test } from './fixtures';

const SILENCE_RMS = 1e-4;

async function openAnatomy(page, editSession?) {
  await openApp(page, { editSession });
  await tap(page, 'tab-anatomy');
  await page.getByTestId('anatomy-ranked').waitFor();
}

async function holdHearWithout(page, ruleId) {
  await page.getByTestId(`hear-without-${ruleId}`).hover();
  await page.mouse.down();
  await expect(page.getByTestId(`hear-without-${ruleId}`)).toHaveText('Without it…');
}

/** Latches C3 of the init patch, whose sawtooth becomes a sine without its oscillator card. */
async function latchNote(page) {
  await openAnatomy(page, (actions) => actions.setHold(true));
  const { x, y, width, height } = await page.getByTestId('mini-keyboard-key-0').boundingBox();
  await page.mouse.click(x + width / 3, y + 0.85 * height);
}

async function countPartials(page) {
  return findPartialsHz(await captureAudio(page)).length;
}

test('the cards follow a change of sound', async ({ page }) => {
  await openAnatomy(page, (actions) => actions.setParameter('filterCutoffHz', 800));
  await expect(page.getByTestId('anatomy-card-filter')).toContainText('above 800 Hz');
  await page.getByTestId('slot').getByText('B').click();
  await expect(page.getByTestId('anatomy-card-filter')).toContainText('wide open');
});

test('Go to control outlines the control, and the way back shows the edit', async ({ page }) => {
  await openAnatomy(page);
  await tap(page, 'go-to-control-filter');
  await expect(page.getByTestId('highlight-filterCutoffHz')).toBeInViewport();
  await tap(page, 'knob-filterCutoffHz-value');
  await page.getByTestId('value-input').fill('25');
  await tap(page, 'sheet-confirm', 'back-to-anatomy');
  await expect(page.getByTestId('anatomy-summary')).toContainText('the filter blocks the sound');
});

test('a stage of the signal flow scrolls to its card', async ({ page }) => {
  await openAnatomy(page, (actions) =>
    actions.setParameters({
      filterCutoffHz: 500,
      unisonVoiceCount: 3,
      env1AttackSeconds: 0.4,
      reverbEnabled: 1,
      reverbMix: 0.02,
    }),
  );
  await tap(page, 'flow-fx');
  await expect(page.getByTestId('anatomy-card-reverb')).toBeInViewport({ ratio: 0.9 });
});

test('Hear without changes a held note only while it is pressed', async ({ page }) => {
  await latchNote(page);
  await holdHearWithout(page, 'osc1');
  await expect.poll(() => countPartials(page)).toBe(1);
  await page.mouse.up();
  await expect.poll(() => countPartials(page)).toBeGreaterThan(20);
});

test('Hear without does not dim while it is held', async ({ page }) => {
  await openAnatomy(page);
  await holdHearWithout(page, 'osc1');
  await expect(page.getByTestId('hear-without-osc1')).toHaveCSS('opacity', '1');
});

test('Hear without sets neither the modified dot nor an undo step', async ({ page }) => {
  await openAnatomy(page);
  await holdHearWithout(page, 'osc1');
  await expect.poll(async () => measureRms(await captureAudio(page))).toBeGreaterThan(SILENCE_RMS);
  await expect(page.getByTestId('modified-dot')).toBeHidden();
  await expect(page.getByTestId('undo')).toBeDisabled();
});

test('the audition phrase ends by itself, even with Hold on', async ({ page }) => {
  await openAnatomy(page, (actions) => actions.setHold(true));
  await tap(page, 'hear-without-osc1');
  await expect.poll(async () => measureRms(await captureAudio(page))).toBeGreaterThan(SILENCE_RMS);
  await expect(page.getByTestId('hear-without-osc1')).toHaveText('Hear without', { timeout: 10000 });
  await expect.poll(async () => measureRms(await captureAudio(page))).toBeLessThan(SILENCE_RMS);
});
