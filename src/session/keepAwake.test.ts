import { TELEMETRY_LENGTH, TELEMETRY_OFFSETS } from '@/domain/engine/telemetry';

import { KEEP_AWAKE_POLL_INTERVAL_MS, KEEP_AWAKE_TIMEOUT_MS, keepAwakeWhilePlaying } from './keepAwake';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function startPolling() {
  const telemetry = new Float32Array(TELEMETRY_LENGTH);
  telemetry[TELEMETRY_OFFSETS.playbackSeconds] = -1;
  const setKeepAwake = jest.fn();
  keepAwakeWhilePlaying({ readTelemetry: (target) => target.set(telemetry) }, setKeepAwake);
  return { telemetry, setKeepAwake };
}

test('a silent instrument lets the screen lock', () => {
  const { setKeepAwake } = startPolling();
  jest.advanceTimersByTime(KEEP_AWAKE_TIMEOUT_MS);
  expect(setKeepAwake).not.toHaveBeenCalled();
});

test('a sounding note keeps the screen on beyond the timeout', () => {
  const { telemetry, setKeepAwake } = startPolling();
  telemetry[TELEMETRY_OFFSETS.voiceCount] = 1;
  jest.advanceTimersByTime(2 * KEEP_AWAKE_TIMEOUT_MS);
  expect(setKeepAwake.mock.calls).toEqual([[true]]);
});

test('a MIDI message keeps the screen on until the timeout', () => {
  const { telemetry, setKeepAwake } = startPolling();
  telemetry[TELEMETRY_OFFSETS.midiMessageCounts + 3] = 2;
  jest.advanceTimersByTime(KEEP_AWAKE_TIMEOUT_MS);
  expect(setKeepAwake.mock.calls).toEqual([[true]]);
  jest.advanceTimersByTime(KEEP_AWAKE_POLL_INTERVAL_MS);
  expect(setKeepAwake).toHaveBeenLastCalledWith(false);
});

test('a playing take keeps the screen on', () => {
  const { telemetry, setKeepAwake } = startPolling();
  telemetry[TELEMETRY_OFFSETS.playbackSeconds] = 12;
  jest.advanceTimersByTime(KEEP_AWAKE_POLL_INTERVAL_MS);
  expect(setKeepAwake.mock.calls).toEqual([[true]]);
});
