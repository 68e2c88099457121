// Simulates, in the preview, what a phone does to the layout: large text and the software keyboard.
import type { Page } from '@playwright/test';

import { MAX_FONT_SCALE, spacing } from '@/components/theme';

/** Text in these elements has allowFontScaling={false}. */
const FIXED_TEXT_SELECTOR = [
  '[data-testid="sound-name"]',
  '[data-testid="tuning-button"] *',
  '[data-testid="voice-badge"] *',
  '[data-testid="compact-toast"] *',
  '[data-testid="toolbar-content"] *',
  '[aria-label="Keyboard"][role="group"] *',
].join();
const SCALED_TEXT_SELECTOR = `:is([dir="auto"], input, textarea):not(${FIXED_TEXT_SELECTOR})`;

/** Scales the text that is on the page now, as a phone's accessibility setting does. */
export async function enlargeText(page: Page): Promise<void> {
  await page.evaluate(
    ([selector, scale]) => {
      const elements = [...document.querySelectorAll<HTMLElement>(selector)];
      const metrics = elements
        .map((element) => getComputedStyle(element))
        .map(({ fontSize, lineHeight }) => [fontSize, lineHeight]);
      for (const [index, { style }] of elements.entries()) {
        [style.fontSize, style.lineHeight] = metrics[index].map(
          (length) => `${parseFloat(length) * scale}px`,
        );
      }
    },
    [SCALED_TEXT_SELECTOR, MAX_FONT_SCALE] as const,
  );
}

export function hasFocusedField(page: Page): Promise<boolean> {
  return page.evaluate(() => document.querySelector(':is(input, textarea):focus') !== null);
}

/**
 * Covers the bottom `height` points, and returns a function that uncovers them. As on a phone, the window
 * keeps its size: only a sheet, and the scroll view around the focused field, end above the keyboard.
 */
export async function showSoftwareKeyboard(page: Page, height: number): Promise<() => Promise<void>> {
  const styleTag = await page.addStyleTag({
    content: `
      body::after {
        content: 'Software keyboard'; position: fixed; inset: auto 0 0; z-index: 1;
        font: 13px/${height}px sans-serif; text-align: center; color: #aaa; background: #333;
      }
      :has(> * > [role='dialog']) { padding-bottom: ${height}px !important; }
      [role='dialog'] { padding-bottom: ${spacing.lg}px !important; }
      @media (max-height: 499px) {
        [role='dialog'] { padding-bottom: ${spacing.sm}px !important; }
      }`,
  });
  await styleTag.evaluate((style, keyboardHeight) => {
    const field = document.activeElement!;
    let scrollView = field.parentElement;
    while (scrollView && getComputedStyle(scrollView).overflowY !== 'auto')
      scrollView = scrollView.parentElement;
    if (scrollView === null) return;
    const overlap = scrollView.getBoundingClientRect().bottom - (innerHeight - keyboardHeight);
    scrollView.dataset.hasFocusedField = '';
    style.appendChild(new Text(`[data-has-focused-field] { margin-bottom: ${Math.max(0, overlap)}px; }`));
    field.scrollIntoView({ block: 'nearest' });
  }, height);
  return () => styleTag.evaluate((style) => void style.parentNode?.removeChild(style));
}
