import type { StoreApi } from 'zustand/vanilla';

import type { StandaloneServices } from '@/services/services';
import type { Unsubscribe } from '@/services/unsubscribe';
import { readProperty, writeProperty } from '@/storage/properties';

import type { Library } from './library';
import type { SessionState } from './sessionState';
import { createFirstSession, restoreSession, serializeSession } from './storedSession';

export const SESSION_SAVE_DELAY_MS = 500;

export function readSession(library: Library): SessionState {
  const session = library.read((database) => {
    const text = readProperty(database, 'session');
    return text === null ? null : restoreSession(JSON.parse(text));
  }, null);
  return session ?? createFirstSession();
}

/**
 * Saves the standalone app's session soon after each change, and before the app enters the
 * background. It does not write in the background, where iOS ends a process that holds a lock.
 */
export function persistSession(
  store: StoreApi<SessionState>,
  library: Library,
  subscribeToLifecycle: StandaloneServices['subscribeToLifecycle'],
): Unsubscribe {
  let savedState = store.getState();
  let isInBackground = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function save(): void {
    clearTimeout(timer);
    const state = store.getState();
    if (state === savedState || isInBackground) return;
    if (library.writeSilently((database) => writeProperty(database, 'session', serializeSession(state))))
      savedState = state;
  }

  const unsubscribeFromStore = store.subscribe(() => {
    clearTimeout(timer);
    timer = setTimeout(save, SESSION_SAVE_DELAY_MS);
  });
  const unsubscribeFromLifecycle = subscribeToLifecycle((event) => {
    if (event === 'foreground') isInBackground = false;
    save();
    if (event === 'background') isInBackground = true;
  });

  return () => {
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
    save();
  };
}
