// Pure state transitions. sessionStore.ts decides which of them are undo steps.
import { produce } from 'immer';

import { PARAMETER_BY_ID, type ParameterId } from '@/domain/patch/parameters';
import { constrainValue } from '@/domain/patch/parameterValue';
import type { ParameterValues, Patch } from '@/domain/patch/patch';
import type { Preset } from '@/domain/presets/preset';
import { restoreTuning } from '@/domain/presets/storedTuning';
import { clampReferencePitchHz } from '@/domain/tuning/pitch';
import { isSameVersion, type Tuning } from '@/domain/tuning/tuning';

import { recordHostValues, updateAllSnapshots } from './history';
import {
  createSoundFromPreset,
  selectPatch,
  selectSound,
  type SessionState,
  type SlotId,
  type Snapshot,
  type Sound,
} from './sessionState';

function replaceSound(state: SessionState, sound: Sound): SessionState {
  return { ...state, slots: { ...state.slots, [state.activeSlot]: sound } };
}

function mapSounds(snapshot: Snapshot, update: (sound: Sound) => Sound): Snapshot {
  return { ...snapshot, slots: { A: update(snapshot.slots.A), B: update(snapshot.slots.B) } };
}

export function editPatch(state: SessionState, recipe: (patch: Patch) => void): SessionState {
  const patch = produce(selectPatch(state), (draft) => void recipe(draft));
  if (patch === selectPatch(state)) return state;
  return { ...replaceSound(state, { ...selectSound(state), patch, isModified: true }), patchOrigin: 'edit' };
}

/** Ignores values that are not finite, and constrains the others. */
export function setParameters(state: SessionState, values: Partial<ParameterValues>): SessionState {
  const entries = Object.entries(values) as [ParameterId, number][];
  const assignValues = (patch: Patch): void => {
    for (const [id, value] of entries) {
      if (Number.isFinite(value)) patch.params[id] = constrainValue(PARAMETER_BY_ID[id], value);
    }
  };
  return editPatch(state, assignValues);
}

/** As setParameters, and undo and redo of edits to this sound keep `values`. */
export function applyHostValues(state: SessionState, values: Partial<ParameterValues>): SessionState {
  const nextState = setParameters(state, values);
  if (nextState === state) return state;
  const { params } = selectPatch(nextState);
  const ids = Object.keys(values) as ParameterId[];
  return recordHostValues(nextState, Object.fromEntries(ids.map((id) => [id, params[id]])));
}

/** Returns `state` if the active slot already holds `sound`, so that no undo step is without effect. */
export function loadSound(state: SessionState, sound: Sound): SessionState {
  if (JSON.stringify(sound) === JSON.stringify(selectSound(state))) return state;
  return { ...replaceSound(state, sound), patchOrigin: 'load' };
}

function replaceTuning(state: SessionState, tuning: Tuning, referencePitchHz: number): SessionState {
  const keyboard =
    tuning.id === state.tuning.id ? state.keyboard : { ...state.keyboard, layout: null, periodCount: null };
  return { ...state, tuning, referencePitchHz: clampReferencePitchHz(referencePitchHz), keyboard };
}

function hasSamePitches(first: Snapshot, second: Snapshot): boolean {
  return isSameVersion(first.tuning, second.tuning) && first.referencePitchHz === second.referencePitchHz;
}

export function loadPreset(state: SessionState, preset: Preset): SessionState {
  const loadedState = loadSound(state, createSoundFromPreset(preset));
  if (preset.tuning === null || state.isTuningKept) return loadedState;
  const tunedState = replaceTuning(
    loadedState,
    restoreTuning(preset.tuning) ?? state.tuning,
    preset.tuning.referencePitchHz,
  );
  return loadedState === state && hasSamePitches(tunedState, state) ? state : tunedState;
}

export function setTuning(state: SessionState, tuning: Tuning, referencePitchHz: number): SessionState {
  const nextState = replaceTuning(state, tuning, referencePitchHz);
  if (hasSamePitches(nextState, state)) return state;
  const sound = selectSound(state);
  return sound.hasTuning ? replaceSound(nextState, { ...sound, isModified: true }) : nextState;
}

export function copyToOtherSlot(state: SessionState): SessionState {
  const sound = selectSound(state);
  return state.slots.A === state.slots.B ? state : { ...state, slots: { A: sound, B: sound } };
}

export function selectSlot(state: SessionState, activeSlot: SlotId): SessionState {
  return { ...state, activeSlot, patchOrigin: 'load' };
}

/** Records that the active sound was saved as `preset`. Other versions of that preset now differ from it. */
export function markSaved(state: SessionState, preset: Preset): SessionState {
  const markOutdated = (sound: Sound): Sound =>
    sound.presetId === preset.id ? { ...sound, isModified: true } : sound;
  const savedSound = { ...createSoundFromPreset(preset), patch: selectPatch(state) };
  return replaceSound(
    updateAllSnapshots(state, (snapshot) => mapSounds(snapshot, markOutdated)),
    savedSound,
  );
}

export function renamePreset(state: SessionState, presetId: string, name: string): SessionState {
  const rename = (sound: Sound): Sound => (sound.presetId === presetId ? { ...sound, name } : sound);
  return updateAllSnapshots(state, (snapshot) => mapSounds(snapshot, rename));
}

export function renameTuning(state: SessionState, tuningId: string, name: string): SessionState {
  return updateAllSnapshots(state, (snapshot) =>
    snapshot.tuning.id === tuningId ? { ...snapshot, tuning: { ...snapshot.tuning, name } } : snapshot,
  );
}
