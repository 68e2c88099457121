import { AppState, Platform } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';

import { MessageType } from '@/domain/engine/protocol';
import type { LifecycleEvent, StandaloneServices } from '@/services/services';
import type { SynthEngine } from '@/services/synthEngine';

import type { SynthDeviceModule } from '../../../modules/synth/src/expoModules';
import type { Synth } from '../../../modules/synth/src/Synth.nitro';
import { createAudioController } from '../audio/audioController';
import { createSynthEngine } from '../synthEngine';

export interface StandaloneAudio {
  engine: SynthEngine;
  subscribeToLifecycle: StandaloneServices['subscribeToLifecycle'];
}

/** `notifyNote` runs on the JavaScript thread; a touch has reached the engine by then. */
function observeNotes(engine: SynthEngine, notifyNote: () => void): SynthEngine {
  const { sendCommand } = engine;
  return {
    ...engine,
    sendCommand: (type, first, second, third) => {
      'worklet';
      sendCommand(type, first, second, third);
      if (type === MessageType.noteOn) scheduleOnRN(notifyNote);
    },
    sendMessage: (message) => {
      engine.sendMessage(message);
      if (message[0] === MessageType.noteOn) notifyNote();
    },
    startPlayback: (script) => {
      engine.startPlayback(script);
      notifyNote();
    },
  };
}

/** Starts the app's audio output and keeps it in step with the system, for the life of the runtime. */
export function startStandaloneAudio(device: SynthDeviceModule, binding: Synth): StandaloneAudio {
  const instanceId = binding.standaloneInstanceId;
  const listeners = new Set<(event: LifecycleEvent) => void>();
  const publishEvent = (event: LifecycleEvent): void => listeners.forEach((listener) => listener(event));

  const handleAudioEvent = createAudioController({
    device,
    canPlayInBackground: Platform.OS === 'ios',
    releaseNotes: () => {
      binding.interrupt(instanceId);
      publishEvent('audioInterrupted');
    },
    stopAllSound: () => binding.sendCommand(instanceId, MessageType.stopAllSound, 0, 0, 0),
    setMidiEnabled: (isEnabled) => binding.setMidiEnabled(isEnabled),
    readTelemetry: () => Float32Array.from(binding.readTelemetry(instanceId)),
  });

  device.addListener('onAudioEvent', ({ type }) => handleAudioEvent(type));
  AppState.addEventListener('change', (appState) => {
    if (appState !== 'active' && appState !== 'background') return;
    const event = appState === 'active' ? 'foreground' : 'background';
    handleAudioEvent(event);
    publishEvent(event);
  });
  if (AppState.currentState !== 'background') handleAudioEvent('foreground');

  return {
    engine: observeNotes(createSynthEngine(binding, instanceId), () => handleAudioEvent('noteOn')),
    subscribeToLifecycle: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
