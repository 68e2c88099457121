// When the standalone app's audio output runs. Platform code only reports events and executes commands.
import type { DeviceAudioEvent } from '../../../modules/synth/src/expoModules';

/** `active`: running or starting. `retrying`: a start failed. `paused`: interrupted. `stopped`: not needed. */
export type OutputStatus = 'active' | 'retrying' | 'paused' | 'stopped';

export interface AudioState {
  status: OutputStatus;
  isForeground: boolean;
  /** Consecutive failed starts. */
  failureCount: number;
}

export type AudioEvent =
  | DeviceAudioEvent
  | 'foreground'
  | 'background'
  | 'noteOn'
  | 'startSucceeded'
  | 'startFailed'
  | 'retryTimeout'
  | 'idleTimeout';

export type AudioCommand = 'start' | 'pause' | 'stop' | 'releaseNotes' | 'scheduleRetry';

export interface AudioTransition {
  state: AudioState;
  commands: AudioCommand[];
}

/** After this many failures the output waits for a note or for the app to return to the foreground. */
export const MAX_START_ATTEMPT_COUNT = 5;

export const INITIAL_AUDIO_STATE: AudioState = { status: 'stopped', isForeground: false, failureCount: 0 };

function keepState(state: AudioState): AudioTransition {
  return { state, commands: [] };
}

function startOutput(state: AudioState, ...firstCommands: AudioCommand[]): AudioTransition {
  return { state: { ...state, status: 'active', failureCount: 0 }, commands: [...firstCommands, 'start'] };
}

function stopOutput(state: AudioState): AudioTransition {
  if (state.status === 'stopped') return keepState(state);
  return { state: { ...state, status: 'stopped' }, commands: ['releaseNotes', 'stop'] };
}

function pauseOutput(state: AudioState): AudioTransition {
  return { state: { ...state, status: 'paused' }, commands: ['releaseNotes', 'pause'] };
}

function handleStartFailure(state: AudioState): AudioTransition {
  const failureCount = state.failureCount + 1;
  if (failureCount >= MAX_START_ATTEMPT_COUNT) return pauseOutput(state);
  // MIDI is discarded until a start succeeds, so a note-off could be lost.
  return {
    state: { ...state, status: 'retrying', failureCount },
    commands: ['releaseNotes', 'scheduleRetry'],
  };
}

/** iOS plays in the background. Android would need a foreground service, so it stops. */
export function reduceAudioEvent(
  state: AudioState,
  event: AudioEvent,
  canPlayInBackground: boolean,
): AudioTransition {
  const { status } = state;
  const needsOutput = status === 'active' || status === 'retrying';

  switch (event) {
    case 'foreground': {
      const foregroundState = { ...state, isForeground: true };
      return status === 'active' ? keepState(foregroundState) : startOutput(foregroundState);
    }
    case 'background': {
      const backgroundState = { ...state, isForeground: false };
      return canPlayInBackground ? keepState(backgroundState) : stopOutput(backgroundState);
    }
    case 'idleTimeout':
      return state.isForeground ? keepState(state) : stopOutput(state);
    case 'interruptionBegan':
      return needsOutput ? pauseOutput(state) : keepState(state);
    case 'interruptionEnded':
      return status === 'paused' ? startOutput(state) : keepState(state);
    case 'noteOn':
      // The system does not always report the end of an interruption.
      return status === 'paused' && state.isForeground ? startOutput(state) : keepState(state);
    case 'outputChanged':
      return needsOutput ? startOutput(state) : keepState(state);
    case 'mediaServicesReset':
      return needsOutput ? startOutput(state, 'releaseNotes') : keepState(state);
    case 'headphonesRemoved':
      // A latched chord must not continue from the speaker.
      return needsOutput ? { state, commands: ['releaseNotes'] } : keepState(state);
    case 'startSucceeded':
      return keepState(needsOutput ? { ...state, status: 'active', failureCount: 0 } : state);
    case 'startFailed':
      return status === 'active' ? handleStartFailure(state) : keepState(state);
    case 'retryTimeout':
      return status === 'retrying'
        ? { state: { ...state, status: 'active' }, commands: ['start'] }
        : keepState(state);
  }
}
