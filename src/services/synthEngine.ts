import type { Message } from '@/domain/engine/messages';
import type { QualityMode } from '@/domain/engine/protocol';
import type { Script } from '@/domain/engine/script';

/** The live engine of one instrument instance. */
export interface SynthEngine {
  /** A worklet, so that a touch reaches the engine from the UI thread. Also callable from JavaScript. */
  sendCommand: (type: number, first: number, second: number, third: number) => void;
  sendMessage: (message: Message) => void;
  /** Fills `telemetry`, of length TELEMETRY_LENGTH, with the engine's latest values. */
  readTelemetry: (telemetry: Float32Array) => void;
  /** Removes and returns the script events recorded since the previous call. */
  readRecording: () => Promise<Script>;
  /** Plays `script` on a second engine that is mixed into the output, replacing any current playback. */
  startPlayback: (script: Script) => void;
  stopPlayback: () => void;
}

export interface RenderRequest {
  script: Script;
  /** Replaces the script's own quality setting. */
  quality: QualityMode;
  /** Time at which the remaining notes are released; later events are ignored. */
  lengthSeconds: number;
  tailSeconds: number;
}

/** Audio at Limit.exportSampleRateHz. */
export interface StereoAudio {
  left: Float32Array;
  right: Float32Array;
}

export type ExportResult =
  | { status: 'finished'; fileUri: string }
  | { status: 'cancelled' }
  | { status: 'storageFull' }
  | { status: 'failed'; message: string };

export interface ExportJob {
  /** Fraction in [0, 1]. */
  getProgress: () => number;
  cancel: () => void;
  /** Unless the status is `finished`, the partial file has been deleted. */
  result: Promise<ExportResult>;
}

/** Renders with a separate engine on a worker thread. */
export interface OfflineRenderer {
  /** For renders of a few seconds, which are held in memory. */
  renderAudio: (request: RenderRequest) => Promise<StereoAudio>;
}

export interface WavExporter {
  getFreeByteCount: () => Promise<number>;
  /** Streams a 48 kHz, 24-bit stereo WAV into the export directory. */
  startExport: (request: RenderRequest, fileName: string) => ExportJob;
  /** Deletes the finished export of that name. */
  deleteExport: (fileName: string) => void;
  /** Empties the export directory. */
  deleteExports: () => void;
}
