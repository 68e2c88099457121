import type { Page } from '@playwright/test';

import type { AppSetup } from '../testing/previewDriver';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** In points, with the software keyboard and safe-area insets of a typical device. */
export const SCREEN_SIZES = {
  small: { width: 360, height: 640, keyboardHeight: 270, insets: { ...NO_INSETS, top: 24 } },
  phone: { width: 393, height: 852, keyboardHeight: 336, insets: { ...NO_INSETS, top: 54, bottom: 30 } },
  landscape: {
    width: 852,
    height: 393,
    keyboardHeight: 200,
    insets: { top: 0, right: 50, bottom: 20, left: 50 },
  },
  tablet: { width: 820, height: 1180, keyboardHeight: 340, insets: { ...NO_INSETS, top: 24, bottom: 20 } },
  'tablet-landscape': {
    width: 1180,
    height: 820,
    keyboardHeight: 420,
    insets: { ...NO_INSETS, top: 24, bottom: 20 },
  },
  'plugin-strip': { width: 1024, height: 335, keyboardHeight: 0, insets: NO_INSETS },
  'plugin-medium': { width: 568, height: 260, keyboardHeight: 0, insets: NO_INSETS },
  'plugin-small': { width: 375, height: 320, keyboardHeight: 0, insets: NO_INSETS },
} as const;

export type SizeName = keyof typeof SCREEN_SIZES;

export const APP_SIZES: readonly SizeName[] = ['small', 'phone', 'landscape', 'tablet', 'tablet-landscape'];
export const PLUGIN_SIZES: readonly SizeName[] = ['plugin-strip', 'plugin-medium', 'plugin-small'];

export interface ScreenState extends AppSetup {
  name: string;
  /** APP_SIZES by default. */
  sizes?: readonly SizeName[];
  /** The state shows the error boundary, which otherwise fails the capture. */
  isErrorExpected?: boolean;
  /** Runs before the page loads. */
  beforeOpen?: (page: Page) => Promise<void>;
  /** Takes the open app to this state. A field that it leaves focused is also captured with the keyboard. */
  prepare?: (page: Page) => Promise<void>;
}

export async function setScreenSize(page: Page, sizeName: SizeName): Promise<void> {
  const { width, height, insets } = SCREEN_SIZES[sizeName];
  await page.setViewportSize({ width, height });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
