import { Limit } from '@/domain/engine/protocol';
import type { SynthEngine } from '@/services/synthEngine';

import type { LiveEngine } from '../engine/liveEngine';
import { createRemoteCall } from '../engine/remoteCalls';

export async function createAudioContext(): Promise<AudioContext> {
  const context = new AudioContext({ sampleRate: Limit.exportSampleRateHz, latencyHint: 'interactive' });
  await context.audioWorklet.addModule('/generated/audioWorklet.js');
  // A browser starts audio only after a user's gesture.
  for (const type of ['pointerdown', 'pointerup', 'keydown']) {
    window.addEventListener(type, () => void context.resume(), { capture: true });
  }
  return context;
}

/** The real engine, as WebAssembly in an AudioWorklet. */
export function createWorkletEngine(context: AudioContext, wasmBytes: ArrayBuffer): SynthEngine {
  const node = new AudioWorkletNode(context, 'synth', {
    numberOfInputs: 0,
    outputChannelCount: [2],
    processorOptions: { wasmBytes },
  });
  node.connect(context.destination);
  const call = createRemoteCall<LiveEngine>(node.port);
  let latestTelemetry: Float32Array | null = null;
  let isTelemetryPending = false;

  async function requestTelemetry(): Promise<void> {
    isTelemetryPending = true;
    latestTelemetry = await call('readTelemetry');
    isTelemetryPending = false;
  }
  void requestTelemetry();

  return {
    sendCommand: (...words) => void call('sendMessage', words),
    sendMessage: (message) => void call('sendMessage', message),
    // The answer to one read arrives in time for the next.
    readTelemetry: (telemetry) => {
      if (latestTelemetry) telemetry.set(latestTelemetry);
      if (!isTelemetryPending) void requestTelemetry();
    },
    readRecording: () => call('readRecording'),
    startPlayback: (script) => void call('startPlayback', script),
    stopPlayback: () => void call('stopPlayback'),
  };
}
