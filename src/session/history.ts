import type { SessionState, Snapshot } from './sessionState';

export const MAX_UNDO_STEP_COUNT = 500;

function getSnapshot({ slots, activeSlot, tuning, referencePitchHz }: Snapshot): Snapshot {
  return { slots, activeSlot, tuning, referencePitchHz };
}

/** Returns `next` with an undo step to `previous`. All changes within one gesture share a step. */
export function recordUndoStep(previous: SessionState, next: SessionState): SessionState {
  if (next === previous || previous.gesture === 'changed') return next;
  return {
    ...next,
    gesture: previous.gesture === 'started' ? 'changed' : 'none',
    undoStack: [...previous.undoStack, getSnapshot(previous)].slice(-MAX_UNDO_STEP_COUNT),
    redoStack: [],
  };
}

function moveInHistory(
  state: SessionState,
  source: 'undoStack' | 'redoStack',
  target: 'undoStack' | 'redoStack',
): SessionState {
  const snapshot = state[source].at(-1);
  if (snapshot === undefined) return state;
  return {
    ...state,
    ...snapshot,
    patchOrigin: 'load',
    gesture: 'none',
    [source]: state[source].slice(0, -1),
    // Both directions show the slot that the step changed, even if the user has switched slots since.
    [target]: [...state[target], { ...getSnapshot(state), activeSlot: snapshot.activeSlot }],
  };
}

export function undo(state: SessionState): SessionState {
  return moveInHistory(state, 'undoStack', 'redoStack');
}

export function redo(state: SessionState): SessionState {
  return moveInHistory(state, 'redoStack', 'undoStack');
}

/** Applies `update` to the present and to every undo and redo step. */
export function updateAllSnapshots(
  state: SessionState,
  update: (snapshot: Snapshot) => Snapshot,
): SessionState {
  return {
    ...state,
    ...update(getSnapshot(state)),
    undoStack: state.undoStack.map(update),
    redoStack: state.redoStack.map(update),
  };
}
