import fc from 'fast-check';

import { INITIAL_AUDIO_STATE, MAX_START_ATTEMPT_COUNT, reduceAudioEvent } from './audioLifecycle';

const IOS = true;
const ANDROID = false;

/** Launches the app, applies `events`, and returns the commands of the last one. */
function getLastCommands(canPlayInBackground, events) {
  let transition = reduceAudioEvent(INITIAL_AUDIO_STATE, 'foreground', canPlayInBackground);
  for (const event of events) transition = reduceAudioEvent(transition.state, event, canPlayInBackground);
  return transition.commands;
}

const failedRetries = Array(MAX_START_ATTEMPT_COUNT - 1)
  .fill(['startFailed', 'retryTimeout'])
  .flat();

test.each([
  ['launching starts the output', [], ['start']],
  ['a note does not restart a running output', ['noteOn'], []],
  ['an interruption releases the notes and pauses', ['interruptionBegan'], ['releaseNotes', 'pause']],
  ['the end of an interruption resumes', ['interruptionBegan', 'interruptionEnded'], ['start']],
  ['a note resumes if no end is reported', ['interruptionBegan', 'noteOn'], ['start']],
  ['returning to the app resumes', ['interruptionBegan', 'background', 'foreground'], ['start']],
  ['a device change reopens the stream and keeps the notes', ['outputChanged'], ['start']],
  ['a device change during a call does not resume', ['interruptionBegan', 'outputChanged'], []],
  ['removing headphones releases the notes', ['headphonesRemoved'], ['releaseNotes']],
  ['a media-services reset rebuilds the output', ['mediaServicesReset'], ['releaseNotes', 'start']],
  ['a failed start schedules a retry', ['startFailed'], ['releaseNotes', 'scheduleRetry']],
  ['the retry starts the output', ['startFailed', 'retryTimeout'], ['start']],
  ['an interruption cancels the retry', ['startFailed', 'interruptionBegan', 'retryTimeout'], []],
  ['a later success cancels the retry', ['startFailed', 'startSucceeded', 'retryTimeout'], []],
  ['retries end at the limit', [...failedRetries, 'startFailed'], ['releaseNotes', 'pause']],
  ['a note tries again after the limit', [...failedRetries, 'startFailed', 'noteOn'], ['start']],
  ['an idle timeout does not stop the foreground app', ['idleTimeout'], []],
])('%s', (_name, events, expectedCommands) => {
  expect(getLastCommands(IOS, events)).toEqual(expectedCommands);
  expect(getLastCommands(ANDROID, events)).toEqual(expectedCommands);
});

test.each([
  ['keeps playing in the background', ['background'], []],
  ['does not restart on returning', ['background', 'foreground'], []],
  [
    'resumes in the background after a call',
    ['background', 'interruptionBegan', 'interruptionEnded'],
    ['start'],
  ],
  ['stops when idle in the background', ['background', 'idleTimeout'], ['releaseNotes', 'stop']],
])('iOS %s', (_name, events, expectedCommands) => {
  expect(getLastCommands(IOS, events)).toEqual(expectedCommands);
});

test('Android releases the notes and the focus in the background', () => {
  expect(getLastCommands(ANDROID, ['background'])).toEqual(['releaseNotes', 'stop']);
});

test('no event starts the output while an Android app is in the background', () => {
  const event = fc.constantFrom(
    ...['interruptionBegan', 'interruptionEnded', 'outputChanged', 'headphonesRemoved', 'mediaServicesReset'],
    ...['noteOn', 'startSucceeded', 'startFailed', 'retryTimeout', 'idleTimeout'],
  );
  fc.assert(
    fc.property(fc.array(event), fc.array(event, { minLength: 1 }), (before, after) => {
      expect(getLastCommands(ANDROID, [...before, 'background', ...after])).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
