import type { Page } from '@playwright/test';

import { getMpeSettings } from '@/domain/midi/expressionSettings';

import type { ScreenState } from './screenState';
import { BLUETOOTH_PORT, installFakeWebMidi, sendMidiBytes, USB_PORT } from '../testing/fakeWebMidi';
import { tap } from '../testing/previewDriver';

const LONG_NAME_PORT = { id: 'long', name: 'Studio Rack Interface 8×8 MIDI Port 3 (rear panel, DIN input)' };
const MOD_WHEEL_BYTES = [0xb0, 1, 0];

const openSettings = (page: Page): Promise<void> => tap(page, 'header-menu', 'menu-settings');

export const SETTINGS_STATES: ScreenState[] = [
  {
    name: 'settings-toast',
    prepare: (page) => tap(page, 'header-menu', 'menu-settings', 'header-menu', 'menu-copy-slot'),
  },
  {
    name: 'settings-no-devices',
    beforeOpen: (page) => installFakeWebMidi(page, { permission: 'prompt' }),
    prepare: openSettings,
  },
  {
    name: 'settings-bluetooth-denied',
    editSession: (actions) => {
      actions.updateSettings(getMpeSettings(true));
      actions.setMidiDevices([
        { ...USB_PORT, transport: 'usb', isEnabled: true },
        { id: BLUETOOTH_PORT.id, name: 'MPE Controller', transport: 'bluetooth', isEnabled: true },
      ]);
    },
    beforeOpen: (page) => installFakeWebMidi(page, { ports: [USB_PORT], permission: 'denied' }),
    prepare: async (page) => {
      await openSettings(page);
      await sendMidiBytes(page, USB_PORT, MOD_WHEEL_BYTES, 50);
    },
  },
  {
    name: 'settings-devices',
    beforeOpen: (page) => installFakeWebMidi(page, { ports: [USB_PORT, BLUETOOTH_PORT, LONG_NAME_PORT] }),
    prepare: async (page) => {
      await openSettings(page);
      await tap(page, `midi-toggle-${LONG_NAME_PORT.id}`);
    },
  },
  {
    name: 'settings-end',
    editSession: (actions) => actions.updateSettings(getMpeSettings(true)),
    prepare: async (page) => {
      await openSettings(page);
      await page.getByTestId('menu-licenses').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-licenses',
    prepare: async (page) => {
      await openSettings(page);
      await tap(page, 'menu-licenses', 'license-anser');
    },
  },
];
