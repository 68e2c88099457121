import { getTelemetryField } from '@/domain/engine/telemetry';

import { INITIAL_AUDIO_STATE, reduceAudioEvent, type AudioCommand, type AudioEvent } from './audioLifecycle';
import type { DeviceAudio } from '../../../modules/synth/src/expoModules';
import { logFailure } from '../logFailure';

export interface AudioControllerOptions {
  device: DeviceAudio;
  canPlayInBackground: boolean;
  releaseNotes: () => void;
  stopAllSound: () => void;
  setMidiEnabled: (isEnabled: boolean) => void;
  readTelemetry: () => Float32Array;
}

export const RETRY_DELAY_MS = 500;

/** Background audio ends after an interval this long with no MIDI input, if nothing sounds at its end. */
export const IDLE_INTERVAL_MS = 10 * 60 * 1000;

function isIdle(previousTelemetry: Float32Array, telemetry: Float32Array): boolean {
  const previousCounts = getTelemetryField(previousTelemetry, 'midiMessageCounts');
  return (
    getTelemetryField(telemetry, 'voiceCount')[0] === 0 &&
    getTelemetryField(telemetry, 'playbackSeconds')[0] < 0 &&
    getTelemetryField(telemetry, 'midiMessageCounts').every((count, index) => count === previousCounts[index])
  );
}

/** Executes the commands of the audio lifecycle. Returns the function that receives its events. */
export function createAudioController(options: AudioControllerOptions): (event: AudioEvent) => void {
  const { device, canPlayInBackground, releaseNotes, stopAllSound, setMidiEnabled, readTelemetry } = options;
  let state = INITIAL_AUDIO_STATE;
  let idleTimer: ReturnType<typeof setInterval> | undefined;

  const handleStartError = (error: unknown): void => {
    console.warn('startAudio failed', error);
    handleEvent('startFailed');
  };

  const endRendering = (result: Promise<void>): void => {
    // Release and reverb tails would otherwise continue when the output resumes.
    stopAllSound();
    logFailure('Stopping the audio output', result);
  };

  const commandHandlers: Record<AudioCommand, () => void> = {
    start: () => void device.startAudio().then(() => handleEvent('startSucceeded'), handleStartError),
    pause: () => endRendering(device.pauseAudio()),
    stop: () => endRendering(device.stopAudio()),
    releaseNotes,
    scheduleRetry: () => setTimeout(() => handleEvent('retryTimeout'), RETRY_DELAY_MS),
  };

  function startIdleTimer(): ReturnType<typeof setInterval> {
    let previousTelemetry = readTelemetry();
    return setInterval(() => {
      const telemetry = readTelemetry();
      if (isIdle(previousTelemetry, telemetry)) handleEvent('idleTimeout');
      previousTelemetry = telemetry;
    }, IDLE_INTERVAL_MS);
  }

  function updateIdleTimer(): void {
    if (state.status === 'active' && !state.isForeground) {
      idleTimer ??= startIdleTimer();
    } else {
      clearInterval(idleTimer);
      idleTimer = undefined;
    }
  }

  function handleEvent(event: AudioEvent): void {
    const transition = reduceAudioEvent(state, event, canPlayInBackground);
    state = transition.state;
    // Before notes are released, so that no note-on follows the release.
    setMidiEnabled(state.status === 'active');
    updateIdleTimer();
    for (const command of transition.commands) commandHandlers[command]();
  }

  return handleEvent;
}
