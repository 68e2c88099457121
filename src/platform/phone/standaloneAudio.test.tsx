import { AppState } from 'react-native';

import { encodeNoteOn } from '@/domain/engine/messages';
import { MessageType } from '@/domain/engine/protocol';

import { startStandaloneAudio } from './standaloneAudio';

function launchApp() {
  let notifyAudioEvent;
  const device = {
    startAudio: jest.fn(async () => {}),
    pauseAudio: jest.fn(async () => {}),
    addListener: (_name, listener) => (notifyAudioEvent = (type) => listener({ type })),
  };
  const binding = {
    standaloneInstanceId: 0,
    sendCommand: jest.fn(),
    sendMessage: jest.fn(),
    startPlayback: jest.fn(),
    interrupt: jest.fn(),
    setMidiEnabled: jest.fn(),
    readTelemetry: () => [],
  };
  globalThis.synthBinding = binding;
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
  const { engine, subscribeToLifecycle } = startStandaloneAudio(device, binding);
  const events = [];
  subscribeToLifecycle((event) => events.push(event));
  const [, setAppState] = addAppStateListener.mock.lastCall;
  return { device, binding, engine, events, notifyAudioEvent, setAppState };
}

test('a touch reaches the engine synchronously', () => {
  const { binding, engine } = launchApp();
  engine.sendCommand(MessageType.noteOn, 1, -3, 0.5);
  expect(binding.sendCommand).toHaveBeenCalledWith(0, MessageType.noteOn, 1, -3, 0.5);
});

test('an interruption reaches the engine and the screens', () => {
  const { binding, events, notifyAudioEvent } = launchApp();
  notifyAudioEvent('interruptionBegan');
  expect(binding.interrupt).toHaveBeenCalledWith(0);
  expect(events).toEqual(['audioInterrupted']);
});

test.each([
  ['a touch', (engine) => engine.sendCommand(MessageType.noteOn, 1, 0, 0.5)],
  ['an audition', (engine) => engine.sendMessage(encodeNoteOn(1, 0, 0.5))],
  ['playing a take', (engine) => engine.startPlayback(new Float64Array())],
])('%s resumes an interrupted output', async (_name, makeSound) => {
  const { device, engine, notifyAudioEvent } = launchApp();
  notifyAudioEvent('interruptionBegan');
  device.startAudio.mockClear();
  makeSound(engine);
  await new Promise(setImmediate);
  expect(device.startAudio).toHaveBeenCalledTimes(1);
});

test('the inactive state between foreground and background is not reported', () => {
  const { events, setAppState } = launchApp();
  for (const appState of ['inactive', 'background', 'inactive', 'active']) setAppState(appState);
  expect(events).toEqual(['background', 'foreground']);
});
