// Writes captures/<state>.<size>[.large-text][.keyboard].png for every screen state. See docs/tools.md.
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { chromium, type Browser, type BrowserContext, type Page } from '@playwright/test';

import { SCREEN_STATES } from '../screens';
import {
  APP_SIZES,
  PLUGIN_SIZES,
  SCREEN_SIZES,
  setScreenSize,
  type ScreenState,
  type SizeName,
} from '../screens/screenState';
import { auditAccessibility } from '../testing/accessibilityAudit';
import { getLaunchOptions, servePreview } from '../testing/browser';
import { enlargeText, hasFocusedField, showSoftwareKeyboard } from '../testing/deviceSimulation';
import { openApp } from '../testing/previewDriver';

const ACTION_TIMEOUT_MS = 30000;
const ANIMATION_DURATION_MS = 450;
const LAYOUT_DURATION_MS = 200;

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    sizes: { type: 'string' },
    'large-text': { type: 'boolean' },
    audit: { type: 'boolean' },
    scale: { type: 'string', default: '1.5' },
    jobs: { type: 'string', default: String(Math.ceil(availableParallelism() / 2)) },
  },
});

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function getSizeNames({ sizes = APP_SIZES }: ScreenState): readonly SizeName[] {
  return sizes.filter((sizeName) => options.sizes?.split(',').includes(sizeName) ?? true);
}

/** Also writes a picture with the software keyboard if a text field has the focus. */
async function writePictures(page: Page, basePath: string, sizeName: SizeName): Promise<void> {
  await page.screenshot({ path: `${basePath}.png` });
  const { keyboardHeight } = SCREEN_SIZES[sizeName];
  if (keyboardHeight === 0 || !(await hasFocusedField(page))) return;
  const hideKeyboard = await showSoftwareKeyboard(page, keyboardHeight);
  await page.waitForTimeout(LAYOUT_DURATION_MS);
  await page.screenshot({ path: `${basePath}.keyboard.png` });
  await hideKeyboard();
}

async function clearStorage(page: Page, origin: string): Promise<void> {
  await page.goto('/metadata.json');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
}

async function captureSize(page: Page, state: ScreenState, sizeName: SizeName): Promise<void> {
  const basePath = `captures/${state.name}.${sizeName}`;
  try {
    await setScreenSize(page, sizeName);
    await openApp(page, state);
    await state.prepare?.(page);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  } catch (error) {
    reportFailure(`${basePath}: ${error}`);
  }
  if (!state.isErrorExpected && (await page.getByTestId('screen-error').count()) > 0)
    reportFailure(`${basePath}: a screen threw`);
  await writePictures(page, basePath, sizeName);
  if (options.audit)
    for (const violation of await auditAccessibility(page)) reportFailure(`${basePath}: ${violation}`);
  // A plug-in view does not scale its text.
  if (options['large-text'] && !PLUGIN_SIZES.includes(sizeName)) {
    await enlargeText(page);
    await page.waitForTimeout(LAYOUT_DURATION_MS);
    await writePictures(page, `${basePath}.large-text`, sizeName);
  }
  console.log(basePath);
}

/** The app starts afresh at each size, but in the same page, which keeps its compiled code. */
async function captureState(context: BrowserContext, origin: string, state: ScreenState): Promise<void> {
  const page = await context.newPage();
  page.on('pageerror', (error) => reportFailure(`${state.name}: ${error.stack}`));
  await state.beforeOpen?.(page);
  for (const sizeName of getSizeNames(state)) {
    await clearStorage(page, origin);
    await captureSize(page, state, sizeName);
  }
  await page.close();
}

/** Removes states from the shared `queue` and captures them until it is empty. */
async function runWorker(browser: Browser, baseURL: string, queue: ScreenState[]): Promise<void> {
  const context = await browser.newContext({
    baseURL,
    hasTouch: true,
    deviceScaleFactor: Number(options.scale),
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.newPage(); // Keeps the window open between states; a new one costs 1.5 CPU seconds.
  for (let state = queue.shift(); state; state = queue.shift()) await captureState(context, baseURL, state);
}

async function captureScreens(): Promise<void> {
  const { server, url } = await servePreview();
  const browser = await chromium.launch(getLaunchOptions());
  const queue = SCREEN_STATES.filter(
    (state) => new RegExp(options.only).test(state.name) && getSizeNames(state).length > 0,
  );
  await Promise.all(Array.from({ length: Number(options.jobs) }, () => runWorker(browser, url, queue)));
  await browser.close();
  server.close();
}

void captureScreens();
