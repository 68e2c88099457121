// Drives the preview from outside, for browser tests and screen captures.
import './registerSqlLoader';

import type { Locator, Page } from '@playwright/test';

import type { Database } from '@/services/services';
import { createLibrary } from '@/session/library';
import { createSessionState } from '@/session/sessionState';
import { createSession, type SessionActions } from '@/session/sessionStore';
import { serializeSession } from '@/session/storedSession';
import { writeProperty } from '@/storage/properties';

import { createMemoryDatabase } from './memoryDatabase';
import { DATABASE_FILE_NAME } from '../standIns/databaseFileName';

/** What the app finds on the device. By default: an empty library, and the init patch in 12-TET. */
export interface AppSetup {
  /** Starts with no database at all. */
  isFirstLaunch?: boolean;
  editSession?: (actions: SessionActions) => void;
  /** Adds rows with the functions of src/storage/. */
  editLibrary?: (database: Database) => void;
  /** Replaces the whole database file. */
  databaseBytes?: Uint8Array;
  /** The page to open, below the preview's URL. */
  path?: string;
}

export interface TestFile {
  name: string;
  content: string | Uint8Array;
}

async function createDatabaseBytes({ editSession, editLibrary }: AppSetup): Promise<Uint8Array> {
  const access = await createMemoryDatabase();
  createLibrary(access);
  const { store, actions } = createSession(createSessionState());
  actions.updateKeyboard({ hasSeenGestureHints: true });
  editSession?.(actions);
  editLibrary?.(access.open());
  writeProperty(access.open(), 'session', serializeSession(store.getState()));
  return access.connection.export();
}

async function writeDatabaseFile(page: Page, bytes: Uint8Array): Promise<void> {
  await page.goto('/metadata.json');
  await page.evaluate(
    async ([fileName, base64]) => {
      const directory = await navigator.storage.getDirectory();
      const stream = await (await directory.getFileHandle(fileName, { create: true })).createWritable();
      await stream.write(await (await fetch(`data:;base64,${base64}`)).blob());
      await stream.close();
    },
    [DATABASE_FILE_NAME, Buffer.from(bytes).toString('base64')],
  );
}

/** Runs in the page: also connects whatever plays to an analyser. */
const AUDIO_TAP_SCRIPT = `
  const connect = AudioNode.prototype.connect;
  AudioNode.prototype.connect = function (target, ...rest) {
    if (target instanceof AudioDestinationNode) {
      window.audioTap ??= new AnalyserNode(this.context, { fftSize: 32768 });
      connect.call(this, window.audioTap);
    }
    return connect.call(this, target, ...rest);
  };`;

export async function openApp(page: Page, setup: AppSetup = {}): Promise<void> {
  if (!setup.isFirstLaunch)
    await writeDatabaseFile(page, setup.databaseBytes ?? (await createDatabaseBytes(setup)));
  await page.addInitScript(AUDIO_TAP_SCRIPT);
  await page.goto(setup.path ?? '/');
  await page.getByTestId('sound-name').first().waitFor();
}

/** Returns a copy of the database as the app has saved it. */
export async function readLibrary(page: Page): Promise<Database> {
  const bytes = await page.evaluate(
    (fileName) =>
      navigator.locks.request(fileName, async () => {
        const fileHandle = await (await navigator.storage.getDirectory()).getFileHandle(fileName);
        return new Uint8Array(await (await fileHandle.getFile()).arrayBuffer());
      }),
    DATABASE_FILE_NAME,
  );
  return (await createMemoryDatabase(bytes)).open();
}

/** Sends the app to the background, so that it saves its session, then starts it again. */
export async function restartApp(page: Page): Promise<void> {
  await page.evaluate(async (lockName) => {
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));
    await navigator.locks.request(lockName, Boolean);
  }, DATABASE_FILE_NAME);
  await page.reload();
  await page.getByTestId('sound-name').first().waitFor();
}

/** Waits `settleSeconds`, then returns the next 32768 frames of the output, mixed to mono. */
export async function captureAudio(page: Page, settleSeconds: number = 0.15): Promise<Float32Array> {
  const samples = await page.evaluate(async (delaySeconds) => {
    const { audioTap } = window as unknown as { audioTap: AnalyserNode };
    const { context, fftSize } = audioTap;
    const endSeconds = context.currentTime + delaySeconds + fftSize / context.sampleRate;
    while (context.currentTime < endSeconds) await new Promise((resolve) => setTimeout(resolve, 20));
    const buffer = new Float32Array(fftSize);
    audioTap.getFloatTimeDomainData(buffer);
    return Array.from(buffer);
  }, settleSeconds);
  return Float32Array.from(samples);
}

/** Taps the control that opens the file picker, and picks `files`. */
export async function pickFiles(page: Page, testId: string, files: readonly TestFile[]): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), page.getByTestId(testId).click()]);
  await chooser.setFiles(
    files.map(({ name, content }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

/** Opens a text file in the app, as another app would. */
export async function openFile(page: Page, name: string, text: string): Promise<void> {
  await page.evaluate(
    ([fileName, content]) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([content], fileName));
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    [name, text],
  );
}

/** Taps each test id in turn. */
export async function tap(page: Page | Locator, ...testIds: string[]): Promise<void> {
  for (const testId of testIds) await page.getByTestId(testId).click();
}
