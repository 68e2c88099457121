import { createMemoryDatabase } from '@dev/testing/memoryDatabase';

import { createLibrary } from './library';
import { persistSession, readSession, SESSION_SAVE_DELAY_MS } from './sessionPersistence';
import { createSessionState } from './sessionState';
import { createSession } from './sessionStore';

let actions;
let library;
let emitLifecycleEvent;

beforeEach(async () => {
  jest.useRealTimers();
  library = createLibrary(await createMemoryDatabase());
  jest.useFakeTimers();
  const session = createSession(createSessionState());
  actions = session.actions;
  persistSession(session.store, library, (listener) => (emitLifecycleEvent = listener));
});

test('a change is saved after the delay', () => {
  actions.setReferencePitch(432);
  jest.advanceTimersByTime(SESSION_SAVE_DELAY_MS);
  expect(readSession(library).referencePitchHz).toBe(432);
});

test('a pending change is saved when the app enters the background', () => {
  actions.setReferencePitch(432);
  emitLifecycleEvent('background');
  expect(readSession(library).referencePitchHz).toBe(432);
});

test('a change in the background is saved only on return to the foreground', () => {
  emitLifecycleEvent('background');
  actions.setReferencePitch(432);
  jest.advanceTimersByTime(SESSION_SAVE_DELAY_MS);
  const backgroundValue = readSession(library).referencePitchHz;
  emitLifecycleEvent('foreground');
  expect([backgroundValue, readSession(library).referencePitchHz]).toEqual([440, 432]);
});
