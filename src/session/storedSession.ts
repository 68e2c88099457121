// The session as JSON text: a row of the app's database, and the view's part of a plug-in's state.
import { createPatch } from '@/domain/patch/patch';
import { FACTORY_PRESETS } from '@/domain/presets/factoryPresets';
import { restoreTuning, toTuningSource } from '@/domain/presets/storedTuning';
import type { TuningSource } from '@/domain/tuning/tuning';

import {
  createSessionState,
  createSoundFromPreset,
  DEFAULT_PREFERENCES,
  type Preferences,
  type SessionState,
  type Snapshot,
  type Sound,
} from './sessionState';
import { loadPreset } from './transitions';

export const SESSION_FORMAT_VERSION = 1;

export interface StoredSession extends Omit<Snapshot, 'tuning'>, Preferences {
  version: typeof SESSION_FORMAT_VERSION;
  tuning: TuningSource;
}

export function serializeSession(state: SessionState): string {
  const {
    slots,
    activeSlot,
    referencePitchHz,
    isTuningKept,
    isHoldEnabled,
    settings,
    keyboard,
    midiDevices,
  } = state;
  const stored: StoredSession = {
    version: SESSION_FORMAT_VERSION,
    slots,
    activeSlot,
    tuning: toTuningSource(state.tuning),
    referencePitchHz,
    isTuningKept,
    isHoldEnabled,
    settings,
    keyboard,
    midiDevices,
  };
  return JSON.stringify(stored);
}

function restoreSound(sound: Sound): Sound {
  return { ...sound, patch: createPatch(sound.patch) };
}

/** Fields that a later release adds take their defaults. Throws if `stored` is not a session of this version. */
export function restoreSession({ version, ...stored }: StoredSession): SessionState {
  if (version !== SESSION_FORMAT_VERSION)
    throw new RangeError(`session version=${version} is not ${SESSION_FORMAT_VERSION}`);
  const defaultState = createSessionState();
  return {
    ...defaultState,
    ...stored,
    slots: { A: restoreSound(stored.slots.A), B: restoreSound(stored.slots.B) },
    tuning: restoreTuning(stored.tuning) ?? defaultState.tuning,
    settings: { ...DEFAULT_PREFERENCES.settings, ...stored.settings },
    keyboard: { ...DEFAULT_PREFERENCES.keyboard, ...stored.keyboard },
  };
}

export function createFirstSession(): SessionState {
  const [preset] = FACTORY_PRESETS;
  return loadPreset(createSessionState(createSoundFromPreset(preset)), preset);
}
