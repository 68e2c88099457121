import { randomUUID } from 'node:crypto';

import type { Message } from '@/domain/engine/messages';
import { Limit } from '@/domain/engine/protocol';
import { TELEMETRY_LENGTH, TELEMETRY_OFFSETS } from '@/domain/engine/telemetry';
import type { AppServices } from '@/services/services';
import type { SynthEngine } from '@/services/synthEngine';

import { createMemoryDatabase } from './memoryDatabase';
import { loadWasmModule } from '../engine/nodeEngine';
import { renderAudio } from '../engine/offlineRender';

/** Makes no sound: it lists the messages that it receives, and reports whatever `telemetry` holds. */
export interface EchoEngine extends SynthEngine {
  messages: Message[];
  telemetry: Float32Array;
}

export function createEchoEngine(): EchoEngine {
  const messages: Message[] = [];
  const telemetry = new Float32Array(TELEMETRY_LENGTH);
  telemetry[TELEMETRY_OFFSETS.voiceLimit] = Limit.maxVoiceCount;
  telemetry[TELEMETRY_OFFSETS.recordingSeconds] = -1;
  telemetry[TELEMETRY_OFFSETS.playbackSeconds] = -1;
  return {
    messages,
    telemetry,
    sendCommand: (...words) => void messages.push(words),
    sendMessage: (message) => void messages.push(message),
    readTelemetry: (target) => target.set(telemetry),
    readRecording: async () => new Float64Array(),
    startPlayback: () => {},
    stopPlayback: () => {},
  };
}

export type TestServices = AppServices & { engine: EchoEngine };

/** Services with no devices and no files. A test replaces the members that it observes. */
export async function createTestServices(): Promise<TestServices> {
  const ignore = (): void => {};
  return {
    engine: createEchoEngine(),
    offlineRenderer: { renderAudio: async (request) => renderAudio(loadWasmModule(), request) },
    database: await createMemoryDatabase(),
    files: { pickFiles: async () => [], shareText: async () => {} },
    haptics: { playDetent: ignore, playImpact: ignore },
    createUuid: randomUUID,
    standalone: {
      midiInputs: {
        subscribeToPorts: () => ignore,
        connectPort: ignore,
        disconnectPort: ignore,
        getBluetoothPermission: async () => 'undetermined',
        pairBluetoothDevice: async () => 'granted',
      },
      wavExporter: {
        getFreeByteCount: async () => Infinity,
        startExport: () => ({
          getProgress: () => 0,
          cancel: ignore,
          result: Promise.resolve({ status: 'cancelled' }),
        }),
        deleteExport: ignore,
        deleteExports: ignore,
      },
      shareFile: async () => {},
      subscribeToOpenedFiles: () => ignore,
      subscribeToLifecycle: () => ignore,
      setKeepAwake: ignore,
      openSystemSettings: ignore,
    },
  };
}
