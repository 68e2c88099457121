import type { Page } from '@playwright/test';

import type { ParameterValues } from '@/domain/patch/patch';
import { setScreenSize, type SizeName } from '@dev/screens/screenState';
import { measurePitchHz } from '@dev/testing/audioAnalysis';
import { createFingers } from '@dev/testing/keyboardDriver';
import { captureAudio, openApp, tap } from '@dev/testing/previewDriver';
import { doubleTap, dragFrom, longPress } from '@dev/testing/touchGestures';

import { expect, test } from './fixtures';

async function openEdit(page: Page, values: Partial<ParameterValues> = {}): Promise<void> {
  await openApp(page, { editSession: (actions) => actions.setParameters(values) });
  await tap(page, 'tab-edit');
}

function getScrollTop(page: Page): Promise<number> {
  return page.getByTestId('edit-scroll').evaluate((element) => element.scrollTop);
}

async function getDistanceFromTop(page: Page, cardId: string): Promise<number> {
  const card = await page.getByTestId(`card-${cardId}`).boundingBox();
  return Math.abs(card.y - (await page.getByTestId('edit-scroll').boundingBox()).y);
}

test('dragging a dial turns the knob and does not scroll', async ({ page }) => {
  await openEdit(page);
  await dragFrom(page, 'knob-osc1Pan-dial', { x: 0, y: -150 });
  await expect(page.getByTestId('knob-osc1Pan-value')).toHaveText('100% R');
  expect(await getScrollTop(page)).toBe(0);
});

test('scrolling across dials turns no knob', async ({ page }) => {
  await openEdit(page);
  await dragFrom(page, 'knob-osc1Semitones-value', { x: 0, y: -200 });
  await expect.poll(() => getScrollTop(page)).toBeGreaterThan(100);
  await expect(page.getByTestId('undo')).toBeDisabled();
});

test('a double tap resets a knob', async ({ page }) => {
  await openEdit(page, { osc1Pan: 0.5 });
  await doubleTap(page, 'knob-osc1Pan-dial');
  await expect(page.getByTestId('knob-osc1Pan-value')).toHaveText('Center');
});

test('a long press assigns a knob to a macro, which gives it a ring', async ({ page }) => {
  await openEdit(page);
  await longPress(page, 'knob-osc1Pan-dial', 'macro-sheet');
  await tap(page, 'assign-macro1', 'sheet-confirm');
  await expect(page.getByTestId('knob-osc1Pan').getByTestId('modulation-ring-macro')).toBeAttached();
});

test('a typed value of 7.02 semitones sounds a pure fifth', async ({ page }) => {
  await openEdit(page);
  await tap(page, 'knob-osc1Semitones-value');
  await page.getByTestId('value-input').fill('7,02');
  await tap(page, 'sheet-confirm');
  await (await createFingers(page, 'mini-keyboard')).press(0);
  expect(measurePitchHz(await captureAudio(page))).toBeCloseTo(130.813 * 1.5, 1);
});

test('dragging the filter handle lowers the cutoff', async ({ page }) => {
  await openEdit(page);
  await dragFrom(page, 'handle-filter', { x: -200, y: 0 });
  await expect(page.getByTestId('knob-filterCutoffHz-value')).toHaveText(/^\d{3} Hz$/);
});

test('a chip scrolls to its card', async ({ page }) => {
  await openEdit(page);
  await tap(page, 'chip-filter');
  await expect(page.getByTestId('card-filter')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('chip-filter')).toBeChecked();
});

test('the chips follow the scroll position', async ({ page }) => {
  await openEdit(page);
  await page.getByTestId('card-reverb').evaluate((card) => card.scrollIntoView());
  await expect(page.getByTestId('chip-fx')).toBeChecked();
  await expect(page.getByTestId('chip-fx')).toBeInViewport({ ratio: 1 });
});

test('the filter curve stays above its labels', async ({ page }) => {
  await openEdit(page, { filterCutoffHz: 60 });
  const graph = page.getByTestId('graph-filter');
  const getEdges = (locator) => locator.evaluate((element) => element.getBoundingClientRect().toJSON());
  const curve = await getEdges(graph.getByTestId('graph-curve'));
  expect(curve.bottom).toBeLessThanOrEqual((await getEdges(graph.getByText('1 kHz'))).top);
});

for (const sizeName of ['small', 'landscape'] as const) {
  test(`at size ${sizeName}, a card's last knob is in view without scrolling`, async ({ page }) => {
    await setScreenSize(page, sizeName);
    await openEdit(page);
    await expect(page.getByTestId('knob-osc1FineCents-value')).toBeInViewport({ ratio: 0.9 });
  });
}

for (const [chip, testId] of [
  ['lfo', 'connect-lfo1'],
  ['arp', 'tap-tempo'],
]) {
  test(`in landscape, ${testId} is in view with the top of its card`, async ({ page }) => {
    await setScreenSize(page, 'landscape');
    await openEdit(page);
    await tap(page, `chip-${chip}`);
    await expect.poll(() => getDistanceFromTop(page, chip)).toBeLessThan(2);
    await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 0.9 });
  });
}

test.describe('on a tablet', () => {
  test.beforeEach(async ({ page }) => {
    await setScreenSize(page, 'tablet');
    await openEdit(page);
  });

  test('the last chip shows its card, with the row above it filling the view', async ({ page }) => {
    await tap(page, 'chip-macros');
    await expect(page.getByTestId('card-macros')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('card-voice')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('chip-macros')).toBeChecked();
  });

  test('scrolling to the end selects the chip of the last row', async ({ page }) => {
    await page.getByTestId('card-output').evaluate((card) => card.scrollIntoView());
    await expect(page.getByTestId('chip-output')).toBeChecked();
  });
});

test.describe('after a resize', () => {
  async function resizeView(page: Page, sizeName: SizeName): Promise<void> {
    const getCardWidth = () => page.getByTestId('card-osc1').evaluate((card) => card.clientWidth);
    const previousCardWidth = await getCardWidth();
    await setScreenSize(page, sizeName);
    await expect.poll(getCardWidth).not.toBe(previousCardWidth);
  }

  test('the card that was scrolled to is at the top, for every column count', async ({ page }) => {
    await openEdit(page);
    await page.getByTestId('card-macros').waitFor();
    await page.getByTestId('card-reverb').evaluate((card) => card.scrollIntoView());
    await expect(page.getByTestId('chip-fx')).toBeChecked();
    for (const sizeName of ['landscape', 'tablet', 'tablet-landscape', 'small'] as const) {
      await resizeView(page, sizeName);
      await expect.poll(() => getDistanceFromTop(page, 'reverb'), sizeName).toBeLessThan(2);
    }
  });

  test('a card keeps its tab and its open sheet', async ({ page }) => {
    await openEdit(page);
    await tap(page, 'lfo-tab-lfo2', 'picker-lfo2Waveform');
    await resizeView(page, 'tablet-landscape');
    await tap(page, 'option-square');
    await expect(page.getByTestId('picker-lfo2Waveform')).toHaveText('Square');
  });
});

for (const [buttonId, choiceId] of [
  ['slot-0-source', 'menu-macro4'],
  ['slot-0-destination', 'destination-compressorThresholdDb'],
]) {
  test(`the sheet of ${buttonId} opens scrolled to its selection`, async ({ page }) => {
    await setScreenSize(page, 'small');
    await openApp(page, {
      editSession: (actions) =>
        actions.editPatch((patch) => {
          patch.modSlots[0] = { source: 'macro4', destination: 'compressorThresholdDb', amount: 0.5 };
        }),
    });
    await tap(page, 'tab-edit', buttonId);
    await expect(page.getByTestId(choiceId)).toBeInViewport({ ratio: 1 });
  });
}
