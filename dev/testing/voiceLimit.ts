import type { Page } from '@playwright/test';

import { TELEMETRY_LENGTH, TELEMETRY_OFFSETS } from '@/domain/engine/telemetry';

/** Runs in the page: overwrites voiceLimit whenever an engine stand-in copies its telemetry to the app. */
const OVERRIDE_SCRIPT = `{
  const { set } = Float32Array.prototype;
  Float32Array.prototype.set = function (source, offset) {
    set.call(this, source, offset);
    if (source.length === ${TELEMETRY_LENGTH}) this[${TELEMETRY_OFFSETS.voiceLimit}] = window.reportedVoiceLimit;
  };
  undefined;
}`;

/** Makes the open app see `voiceLimit`. The preview's engine has no clock, so Live Safe never reduces its limit. */
export async function reportVoiceLimit(page: Page, voiceLimit: number): Promise<void> {
  if (!(await page.evaluate(() => 'reportedVoiceLimit' in window))) await page.evaluate(OVERRIDE_SCRIPT);
  await page.evaluate((reportedVoiceLimit) => void Object.assign(window, { reportedVoiceLimit }), voiceLimit);
}
