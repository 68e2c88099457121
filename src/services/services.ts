import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import type { MidiInputs } from './midiInputs';
import type { PluginHost } from './pluginHost';
import type { OfflineRenderer, SynthEngine, WavExporter } from './synthEngine';
import type { Unsubscribe } from './unsubscribe';

export interface PickedFile {
  name: string;
  /** Known before the file is read, so that an oversized file is refused unread. */
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface FileAccess {
  /** Opens the system picker for any number of files of any type. Resolves to [] if it is cancelled. */
  pickFiles: () => Promise<PickedFile[]>;
  /** Opens the share sheet with a new UTF-8 file. */
  shareText: (fileName: string, text: string, mimeType: string) => Promise<void>;
}

export type Database = BaseSQLiteDatabase<'sync', unknown>;

export interface DatabaseAccess {
  /** Opens the library's database file, and creates it if it is missing. May throw. */
  open: () => Database;
  /** Called after each committed write, so that the other process can refresh. */
  notifyWrite: () => void;
  /** `listener` runs when the other process has written, and when this one regains focus. */
  subscribeToExternalWrites: (listener: () => void) => Unsubscribe;
}

export interface Haptics {
  playDetent: () => void;
  playImpact: () => void;
}

export type LifecycleEvent = 'foreground' | 'background' | 'audioInterrupted';

/** Services that the host provides in the plug-in. */
export interface StandaloneServices {
  midiInputs: MidiInputs;
  wavExporter: WavExporter;
  shareFile: (fileUri: string, mimeType: string) => Promise<void>;
  /** `listener` receives each file that another app opens in this one, the file that launched it included. */
  subscribeToOpenedFiles: (listener: (file: PickedFile) => void) => Unsubscribe;
  subscribeToLifecycle: (listener: (event: LifecycleEvent) => void) => Unsubscribe;
  setKeepAwake: (isEnabled: boolean) => void;
  openSystemSettings: () => void;
}

interface CommonServices {
  engine: SynthEngine;
  offlineRenderer: OfflineRenderer;
  database: DatabaseAccess;
  files: FileAccess;
  haptics: Haptics;
  createUuid: () => string;
}

export interface AppServices extends CommonServices {
  standalone: StandaloneServices;
  pluginHost?: undefined;
}

export interface PluginServices extends CommonServices {
  standalone?: undefined;
  pluginHost: PluginHost;
}

/** Everything that an entry point passes in. */
export type Services = AppServices | PluginServices;
