import type { Page } from '@playwright/test';

import { findPartialsHz, measurePitchHz } from '@dev/testing/audioAnalysis';
import {
  BLUETOOTH_PORT,
  installFakeWebMidi,
  plugMidiPort,
  sendMidiBytes,
  unplugMidiPort,
  USB_PORT,
  type FakeMidiOptions,
} from '@dev/testing/fakeWebMidi';
import { captureAudio, openApp, restartApp, tap } from '@dev/testing/previewDriver';

import { expect, test } from './fixtures';

const SINE_WAVEFORM = 0;
const NOTE_ON_A3 = [0x90, 57, 100];
const NOTE_ON_A4 = [0x90, 69, 100];
const SUSTAINED_A3 = [0xb0, 64, 127, ...NOTE_ON_A3, 0x80, 57, 0];
const RELEASE_SECONDS = 0.4;

async function openAppWithMidi(page: Page, options: FakeMidiOptions): Promise<void> {
  await installFakeWebMidi(page, options);
  await openApp(page, { editSession: (actions) => actions.setParameter('osc1Waveform', SINE_WAVEFORM) });
}

const openSettings = (page: Page) => tap(page, 'header-menu', 'menu-settings');
const capturePartialsHz = async (page: Page) =>
  findPartialsHz(await captureAudio(page, RELEASE_SECONDS)).map(Math.round);

test('a keyboard that is plugged in plays and shows activity', async ({ page }) => {
  await openAppWithMidi(page, {});
  await openSettings(page);
  await expect(page.getByTestId('midi-empty')).toBeVisible();
  await plugMidiPort(page, USB_PORT);
  await sendMidiBytes(page, USB_PORT, NOTE_ON_A4);
  expect(measurePitchHz(await captureAudio(page))).toBeCloseTo(440, 1);
  await sendMidiBytes(page, USB_PORT, [0xb0, 1, 0], 50);
  await expect(page.getByTestId('midi-device-usb')).toContainText('USB · receiving');
});

for (const [action, removeDevice, status] of [
  ['unplugging', (page: Page) => unplugMidiPort(page, USB_PORT), 'offline'],
  ['disabling', (page: Page) => tap(page, 'midi-toggle-usb'), 'turned off'],
] as const) {
  test(`${action} a device releases its sustained note and no other`, async ({ page }) => {
    await openAppWithMidi(page, { ports: [USB_PORT, BLUETOOTH_PORT] });
    await openSettings(page);
    await sendMidiBytes(page, USB_PORT, SUSTAINED_A3);
    await sendMidiBytes(page, BLUETOOTH_PORT, NOTE_ON_A4);
    expect(await capturePartialsHz(page)).toEqual([220, 440]);
    await removeDevice(page);
    expect(await capturePartialsHz(page)).toEqual([440]);
    await expect(page.getByTestId('midi-device-usb')).toContainText(status);
  });
}

test('with Bluetooth denied, Settings explains it and USB still plays', async ({ page }) => {
  await openAppWithMidi(page, { ports: [USB_PORT], permission: 'denied' });
  await openSettings(page);
  await expect(page.getByTestId('bluetooth-denied')).toContainText('USB still works');
  await sendMidiBytes(page, USB_PORT, NOTE_ON_A3);
  expect(await capturePartialsHz(page)).toEqual([220]);
});

test('pairing lists the Bluetooth device', async ({ page }) => {
  await openAppWithMidi(page, { ports: [BLUETOOTH_PORT], permission: 'prompt' });
  await openSettings(page);
  await expect(page.getByTestId('midi-empty')).toBeVisible();
  await tap(page, 'pair-bluetooth');
  await expect(page.getByTestId('midi-device-bluetooth')).toContainText('Bluetooth · ready');
});

test('every setting survives a restart', async ({ page }) => {
  await openAppWithMidi(page, { ports: [USB_PORT] });
  await openSettings(page);
  await tap(page, 'midi-toggle-usb', 'settings-mpe', 'settings-bend-range-decrease', 'menu-nearestPitch');
  await tap(page, 'settings-quality-studio', 'settings-max-voices-decrease');
  await restartApp(page);
  await openSettings(page);
  await expect(page.getByTestId('midi-toggle-usb')).not.toBeChecked();
  await expect(page.getByTestId('settings-mpe')).toBeChecked();
  await expect(page.getByTestId('settings-bend-range-value')).toHaveText('47 st');
  await expect(page.getByTestId('menu-nearestPitch')).toBeChecked();
  await expect(page.getByTestId('settings-quality-studio')).toBeChecked();
  await expect(page.getByTestId('settings-max-voices-value')).toHaveText('15');
});
