import { TELEMETRY_LENGTH, TELEMETRY_OFFSETS } from '@/domain/engine/telemetry';

import { createAudioController, IDLE_INTERVAL_MS, RETRY_DELAY_MS } from './audioController';

function launchApp() {
  const calls = [];
  const telemetry = new Float32Array(TELEMETRY_LENGTH);
  telemetry[TELEMETRY_OFFSETS.playbackSeconds] = -1;
  const device = {
    startAudio: jest.fn(async () => {}),
    pauseAudio: jest.fn(async () => {}),
    stopAudio: jest.fn(async () => {}),
  };
  const handleEvent = createAudioController({
    device,
    canPlayInBackground: true,
    releaseNotes: () => calls.push('releaseNotes'),
    stopAllSound: () => calls.push('stopAllSound'),
    setMidiEnabled: (isEnabled) => calls.push(isEnabled ? 'enableMidi' : 'disableMidi'),
    readTelemetry: () => telemetry.slice(),
  });
  handleEvent('foreground');
  return { calls, telemetry, device, handleEvent };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('an interruption disables MIDI before it ends the notes and their tails', () => {
  const { calls, handleEvent } = launchApp();
  handleEvent('interruptionBegan');
  expect(calls).toEqual(['enableMidi', 'disableMidi', 'releaseNotes', 'stopAllSound']);
});

test('a start that the system refuses is repeated after the delay', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { device, handleEvent } = launchApp();
  device.startAudio.mockClear().mockRejectedValueOnce(new Error('device busy'));
  await jest.advanceTimersByTimeAsync(0);
  handleEvent('outputChanged');
  await jest.advanceTimersByTimeAsync(10 * RETRY_DELAY_MS);
  expect(device.startAudio).toHaveBeenCalledTimes(2);
});

test('background audio stops after an idle interval', async () => {
  const { device, handleEvent } = launchApp();
  handleEvent('background');
  await jest.advanceTimersByTimeAsync(IDLE_INTERVAL_MS);
  expect(device.stopAudio).toHaveBeenCalledTimes(1);
});

test.each(['voiceCount', 'playbackSeconds', 'midiMessageCounts'])(
  'background audio continues while %s shows activity',
  async (field) => {
    const { device, telemetry, handleEvent } = launchApp();
    handleEvent('background');
    telemetry[TELEMETRY_OFFSETS[field]] = 1;
    await jest.advanceTimersByTimeAsync(IDLE_INTERVAL_MS);
    expect(device.stopAudio).not.toHaveBeenCalled();
  },
);

test('returning to the foreground restarts the idle interval', async () => {
  const { device, handleEvent } = launchApp();
  handleEvent('background');
  await jest.advanceTimersByTimeAsync(IDLE_INTERVAL_MS - 1);
  handleEvent('foreground');
  handleEvent('background');
  await jest.advanceTimersByTimeAsync(1);
  expect(device.stopAudio).not.toHaveBeenCalled();
});
