// Writes captures/<state>.<size>.png for every screen state.
// Options: --only REGEX (state names), --sizes small,phone,…, --large-text (130%), --audit (accessibility).
import { parseArgs } from 'node:util';

import { chromium, type Browser, type Page } from '@playwright/test';

import { MAX_FONT_SCALE } from '@/components/theme';

import { SCREEN_STATES } from '../screens';
import {
  APP_SIZES,
  SCREEN_SIZES,
  showScreenState,
  type ScreenState,
  type SizeName,
} from '../screens/screenState';
import { auditAccessibility } from '../testing/accessibilityAudit';
import { getLaunchOptions, servePreview } from '../testing/browser';

const ACTION_TIMEOUT_MS = 20000;
/** The sound's name and the labels of keys have allowFontScaling={false}. */
const SCALED_TEXT_SELECTOR =
  '[dir="auto"]:not([data-testid="sound-name"], [aria-label="Keyboard"][role="group"] *)';

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    sizes: { type: 'string' },
    'large-text': { type: 'boolean' },
    audit: { type: 'boolean' },
  },
});

/** Scales text as a phone's accessibility setting does. */
async function enlargeText(page: Page): Promise<void> {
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
  await page.waitForTimeout(200);
}

function reportViolations(path: string, violations: readonly string[]): void {
  for (const violation of violations) console.error(`${path}: ${violation}`);
  if (violations.length > 0) process.exitCode = 1;
}

async function captureState(
  browser: Browser,
  baseURL: string,
  state: ScreenState,
  sizeName: SizeName,
): Promise<void> {
  const path = `captures/${state.name}.${sizeName}${options['large-text'] ? '.large-text' : ''}.png`;
  const page = await browser.newPage({
    baseURL,
    hasTouch: true,
    deviceScaleFactor: SCREEN_SIZES[sizeName].width > 500 ? 1.5 : 2,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`${path}: ${error.stack}`));
  try {
    await showScreenState(page, state, sizeName);
    if (options.audit) reportViolations(path, await auditAccessibility(page));
    if (options['large-text']) await enlargeText(page);
  } catch (error) {
    console.error(`${path}: ${error}`);
    process.exitCode = 1;
  }
  await page.screenshot({ path });
  await page.close();
  console.log(path);
}

async function captureScreens(): Promise<void> {
  const { server, url } = await servePreview();
  const browser = await chromium.launch(getLaunchOptions());
  for (const state of SCREEN_STATES.filter(({ name }) => new RegExp(options.only).test(name))) {
    const sizeNames = (options.sizes?.split(',') as SizeName[] | undefined) ?? state.sizes ?? APP_SIZES;
    for (const sizeName of sizeNames) await captureState(browser, url, state, sizeName);
  }
  await browser.close();
  server.close();
}

void captureScreens();
