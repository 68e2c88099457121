// Replaces the page's Web MIDI API, so that browser tests and captures can plug in ports and play them.
import type { Page } from '@playwright/test';

export interface FakeMidiPort {
  id: string;
  /** A name that contains "Bluetooth" makes it a Bluetooth port. */
  name: string;
}

export const USB_PORT: FakeMidiPort = { id: 'usb', name: 'USB Keyboard' };
export const BLUETOOTH_PORT: FakeMidiPort = { id: 'bluetooth', name: 'Bluetooth MPE Controller' };

export interface FakeMidiOptions {
  ports?: FakeMidiPort[];
  /** The preview reports it as the Bluetooth permission. `prompt` is granted on request; `denied` still lists the ports. */
  permission?: PermissionState;
}

/** Call it before the app opens. */
export async function installFakeWebMidi(
  page: Page,
  { ports = [], permission = 'granted' }: FakeMidiOptions,
): Promise<void> {
  await page.addInitScript(`{
    let state = ${JSON.stringify(permission)};
    window.midiAccess = { inputs: new Map(${JSON.stringify(ports.map((port) => [port.id, port]))}) };
    navigator.permissions.query = async () => ({ state });
    navigator.requestMIDIAccess = async () => {
      if (state === 'prompt') state = 'granted';
      return midiAccess;
    };
  }`);
}

export async function unplugMidiPort(page: Page, { id }: FakeMidiPort): Promise<void> {
  await page.evaluate(`midiAccess.inputs.delete(${JSON.stringify(id)}); midiAccess.onstatechange();`);
}

export async function plugMidiPort(page: Page, port: FakeMidiPort): Promise<void> {
  await page.evaluate(
    `midiAccess.inputs.set(${JSON.stringify(port.id)}, ${JSON.stringify(port)}); midiAccess.onstatechange();`,
  );
}

/** Waits until the app has connected the port. With `repeatIntervalMs`, keeps sending. */
export async function sendMidiBytes(
  page: Page,
  { id }: FakeMidiPort,
  bytes: number[],
  repeatIntervalMs?: number,
): Promise<void> {
  const handler = `midiAccess.inputs.get(${JSON.stringify(id)}).onmidimessage`;
  const send = `${handler}({ data: Uint8Array.of(${bytes.join()}) })`;
  await page.waitForFunction(`Boolean(${handler})`);
  await page.evaluate(
    repeatIntervalMs === undefined ? send : `setInterval(() => ${send}, ${repeatIntervalMs})`,
  );
}
