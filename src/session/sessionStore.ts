import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EngineSettings } from '@/domain/engine/messages';
import type { KnownMidiDevice } from '@/domain/midi/midiDevices';
import type { ParameterId } from '@/domain/patch/parameters';
import type { ParameterValues, Patch } from '@/domain/patch/patch';
import type { Preset } from '@/domain/presets/preset';
import type { Tuning } from '@/domain/tuning/tuning';

import { recordUndoStep, redo, undo } from './history';
import { createNewSound, type KeyboardPreferences, type SessionState, type SlotId } from './sessionState';
import * as transitions from './transitions';

export interface SessionActions {
  /** Changes between beginGesture and endGesture form one undo step; any other change is its own. */
  beginGesture: () => void;
  endGesture: () => void;
  setParameter: (id: ParameterId, value: number) => void;
  setParameters: (values: Partial<ParameterValues>) => void;
  /** `recipe` mutates an immer draft. For modulation slots and macros. */
  editPatch: (recipe: (patch: Patch) => void) => void;
  /** Marks the sound modified. Undo and redo of edits to this sound keep `values`. */
  applyHostValues: (values: Partial<ParameterValues>) => void;
  loadPreset: (preset: Preset) => void;
  startNewSound: () => void;
  selectSlot: (slot: SlotId) => void;
  copyToOtherSlot: () => void;
  undo: () => void;
  redo: () => void;
  markSaved: (preset: Preset) => void;
  renamePreset: (presetId: string, name: string) => void;
  setTuning: (tuning: Tuning) => void;
  renameTuning: (tuningId: string, name: string) => void;
  setPreviewTuning: (tuning: Tuning | null) => void;
  /** Clamps `referencePitchHz`. */
  setReferencePitch: (referencePitchHz: number) => void;
  setTuningKept: (isTuningKept: boolean) => void;
  setHold: (isHoldEnabled: boolean) => void;
  updateSettings: (changes: Partial<EngineSettings>) => void;
  updateKeyboard: (changes: Partial<KeyboardPreferences>) => void;
  setMidiDevices: (midiDevices: KnownMidiDevice[]) => void;
}

export interface Session {
  store: StoreApi<SessionState>;
  actions: SessionActions;
}

export function createSession(initialState: SessionState): Session {
  const store = createStore<SessionState>(() => initialState);
  const update = store.setState;
  const updateWithUndo = (transition: (state: SessionState) => SessionState): void =>
    update((state) => recordUndoStep(state, transition(state)));

  const actions: SessionActions = {
    beginGesture: () => update((state) => (state.gesture === 'none' ? { gesture: 'started' } : state)),
    endGesture: () => update({ gesture: 'none' }),
    setParameter: (id, value) => actions.setParameters({ [id]: value }),
    setParameters: (values) => updateWithUndo((state) => transitions.setParameters(state, values)),
    editPatch: (recipe) => updateWithUndo((state) => transitions.editPatch(state, recipe)),
    applyHostValues: (values) => update((state) => transitions.applyHostValues(state, values)),
    loadPreset: (preset) => updateWithUndo((state) => transitions.loadPreset(state, preset)),
    startNewSound: () => updateWithUndo((state) => transitions.loadSound(state, createNewSound())),
    selectSlot: (slot) => update((state) => transitions.selectSlot(state, slot)),
    copyToOtherSlot: () => updateWithUndo(transitions.copyToOtherSlot),
    undo: () => update(undo),
    redo: () => update(redo),
    markSaved: (preset) => update((state) => transitions.markSaved(state, preset)),
    renamePreset: (presetId, name) => update((state) => transitions.renamePreset(state, presetId, name)),
    setTuning: (tuning) =>
      updateWithUndo((state) => transitions.setTuning(state, tuning, state.referencePitchHz)),
    renameTuning: (tuningId, name) => update((state) => transitions.renameTuning(state, tuningId, name)),
    setPreviewTuning: (previewTuning) => update({ previewTuning }),
    setReferencePitch: (referencePitchHz) =>
      updateWithUndo((state) => transitions.setTuning(state, state.tuning, referencePitchHz)),
    setTuningKept: (isTuningKept) => update({ isTuningKept }),
    setHold: (isHoldEnabled) => update({ isHoldEnabled }),
    updateSettings: (changes) => update(({ settings }) => ({ settings: { ...settings, ...changes } })),
    updateKeyboard: (changes) => update(({ keyboard }) => ({ keyboard: { ...keyboard, ...changes } })),
    setMidiDevices: (midiDevices) => update({ midiDevices }),
  };
  return { store, actions };
}
