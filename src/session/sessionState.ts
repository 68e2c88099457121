import { DEFAULT_ENGINE_SETTINGS, type EngineSettings } from '@/domain/engine/messages';
import type { KnownMidiDevice } from '@/domain/midi/midiDevices';
import { createPatch, type ParameterValues, type Patch } from '@/domain/patch/patch';
import type { Preset } from '@/domain/presets/preset';
import type { SoundNames } from '@/domain/take/takeDraft';
import { DEFAULT_TUNING } from '@/domain/tuning/builtInTunings';
import { DEFAULT_REFERENCE_PITCH_HZ } from '@/domain/tuning/pitch';
import type { Tuning } from '@/domain/tuning/tuning';

export type SlotId = 'A' | 'B';

/** The content of an A/B slot. */
export interface Sound {
  patch: Patch;
  name: string;
  presetId: string | null;
  /** Whether the preset stores a tuning, which makes a tuning change a modification. */
  hasTuning: boolean;
  isModified: boolean;
}

/** The part of the session that undo restores. */
export interface Snapshot {
  slots: Record<SlotId, Sound>;
  activeSlot: SlotId;
  tuning: Tuning;
  referencePitchHz: number;
}

/** Values that the host set, keyed by the slot and the preset id of the sound that it changed. */
export type HostChanges = Partial<Record<string, Partial<ParameterValues>>>;

export interface HistoryStep extends Snapshot {
  /**
   * Not yet applied to this step or to those below it in its stack. They are applied and passed down when
   * the step is restored, so that automation updates one step and not all of them.
   */
  hostChanges: HostChanges;
}

export interface KeyboardPreferences {
  /** null selects what suits the tuning. A tuning change resets both. */
  layout: 'piano' | 'hex' | 'steps' | null;
  periodCount: 2 | 3 | 4 | null;
  touchMode: 'glide' | 'retrigger';
  periodShift: number;
  isMiniKeyboardCollapsed: boolean;
  hasSeenGestureHints: boolean;
}

export interface Preferences {
  isTuningKept: boolean;
  isHoldEnabled: boolean;
  settings: EngineSettings;
  keyboard: KeyboardPreferences;
  midiDevices: KnownMidiDevice[];
}

export interface SessionState extends Snapshot, Preferences {
  /** Replaces `tuning` in the engine and on the keyboards while a new tuning is edited. */
  previewTuning: Tuning | null;
  /** What last changed the active patch: an edit of some values, or a replacement of the whole patch. */
  patchOrigin: 'edit' | 'load';
  /** `changed`: the current gesture already has its undo step. */
  gesture: 'none' | 'started' | 'changed';
  undoStack: HistoryStep[];
  redoStack: HistoryStep[];
}

export const DEFAULT_PREFERENCES: Preferences = {
  isTuningKept: false,
  isHoldEnabled: false,
  settings: DEFAULT_ENGINE_SETTINGS,
  keyboard: {
    layout: null,
    periodCount: null,
    touchMode: 'glide',
    periodShift: 0,
    isMiniKeyboardCollapsed: false,
    hasSeenGestureHints: false,
  },
  midiDevices: [],
};

export function createNewSound(): Sound {
  return { patch: createPatch(), name: 'New sound', presetId: null, hasTuning: false, isModified: false };
}

export function createSoundFromPreset({ id, name, patch, tuning }: Preset): Sound {
  return { patch, name, presetId: id, hasTuning: tuning !== null, isModified: false };
}

/** Returns a session with `sound` in both slots, in 12-TET at A440. */
export function createSessionState(sound: Sound = createNewSound()): SessionState {
  return {
    ...DEFAULT_PREFERENCES,
    slots: { A: sound, B: sound },
    activeSlot: 'A',
    tuning: DEFAULT_TUNING,
    referencePitchHz: DEFAULT_REFERENCE_PITCH_HZ,
    previewTuning: null,
    patchOrigin: 'load',
    gesture: 'none',
    undoStack: [],
    redoStack: [],
  };
}

export function selectSound(state: Snapshot): Sound {
  return state.slots[state.activeSlot];
}

export function selectPatch(state: Snapshot): Patch {
  return selectSound(state).patch;
}

/** The tuning that is heard. */
export function selectAudibleTuning(state: SessionState): Tuning {
  return state.previewTuning ?? state.tuning;
}

export function selectSoundNames(state: SessionState): SoundNames {
  return { soundName: selectSound(state).name, tuningName: selectAudibleTuning(state).name };
}
