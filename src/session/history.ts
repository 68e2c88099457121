import type { ParameterValues } from '@/domain/patch/patch';

import {
  selectSound,
  type HistoryStep,
  type HostChanges,
  type SessionState,
  type SlotId,
  type Snapshot,
  type Sound,
} from './sessionState';

export const MAX_UNDO_STEP_COUNT = 500;

function getSnapshot({ slots, activeSlot, tuning, referencePitchHz }: Snapshot): Snapshot {
  return { slots, activeSlot, tuning, referencePitchHz };
}

function createStep(snapshot: Snapshot): HistoryStep {
  return { ...getSnapshot(snapshot), hostChanges: {} };
}

function getSoundKey(slot: SlotId, { presetId }: Sound): string {
  return `${slot}:${presetId}`;
}

/** Merges `changes` into the last step of `stack`, over that step's older ones. */
function addHostChanges(stack: HistoryStep[], changes: HostChanges): HistoryStep[] {
  const step = stack.at(-1);
  if (step === undefined) return stack;
  const hostChanges = { ...step.hostChanges };
  for (const [key, values] of Object.entries(changes)) hostChanges[key] = { ...hostChanges[key], ...values };
  return [...stack.slice(0, -1), { ...step, hostChanges }];
}

function restoreSound({ slots, hostChanges }: HistoryStep, slot: SlotId): Sound {
  const sound = slots[slot];
  const values = hostChanges[getSoundKey(slot, sound)];
  if (values === undefined) return sound;
  const params = { ...sound.patch.params, ...values };
  return { ...sound, patch: { ...sound.patch, params }, isModified: true };
}

/** Returns `next` with an undo step to `previous`. All changes within one gesture share a step. */
export function recordUndoStep(previous: SessionState, next: SessionState): SessionState {
  if (next === previous || previous.gesture === 'changed') return next;
  return {
    ...next,
    gesture: previous.gesture === 'started' ? 'changed' : 'none',
    undoStack: [...previous.undoStack, createStep(previous)].slice(-MAX_UNDO_STEP_COUNT),
    redoStack: [],
  };
}

/** Makes `values` outlast every existing undo and redo step that has the same preset in the active slot. */
export function recordHostValues(state: SessionState, values: Partial<ParameterValues>): SessionState {
  const changes = { [getSoundKey(state.activeSlot, selectSound(state))]: values };
  return {
    ...state,
    undoStack: addHostChanges(state.undoStack, changes),
    redoStack: addHostChanges(state.redoStack, changes),
  };
}

function moveInHistory(
  state: SessionState,
  source: 'undoStack' | 'redoStack',
  target: 'undoStack' | 'redoStack',
): SessionState {
  const step = state[source].at(-1);
  if (step === undefined) return state;
  return {
    ...state,
    ...getSnapshot(step),
    slots: { A: restoreSound(step, 'A'), B: restoreSound(step, 'B') },
    patchOrigin: 'load',
    gesture: 'none',
    [source]: addHostChanges(state[source].slice(0, -1), step.hostChanges),
    // Both directions show the slot that the step changed, even if the user has switched slots since.
    [target]: [...state[target], createStep({ ...state, activeSlot: step.activeSlot })],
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
  const updateStep = (step: HistoryStep): HistoryStep => ({ ...step, ...update(step) });
  return {
    ...state,
    ...update(getSnapshot(state)),
    undoStack: state.undoStack.map(updateStep),
    redoStack: state.redoStack.map(updateStep),
  };
}
