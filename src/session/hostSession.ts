// Builds a plug-in view's session from the state that the engine holds for the host.
// It imports arktype, so only the plug-in may import it at start-up.
import { type } from 'arktype';

import { KEY_MAPPINGS, Limit, QUALITY_MODES } from '@/domain/engine/protocol';
import { PARAMETERS } from '@/domain/patch/parameters';
import type { ParameterValues } from '@/domain/patch/patch';
import { patchSchema } from '@/domain/patch/patchSchema';
import { FACTORY_PRESETS } from '@/domain/presets/factoryPresets';
import { referencePitchSchema, tuningSourceSchema } from '@/domain/presets/parsePresetFile';
import type { HostSnapshot } from '@/services/pluginHost';

import { createSessionState, selectPatch, type SessionState } from './sessionState';
import { restoreSession, SESSION_FORMAT_VERSION } from './storedSession';
import { loadPreset, setParameters } from './transitions';

const soundSchema = type({
  patch: patchSchema,
  name: 'string',
  presetId: 'string | null',
  hasTuning: 'boolean',
  isModified: 'boolean',
});
const positiveIntegerSchema = type('number.integer >= 1');

const sessionTextSchema = type('string.json.parse').pipe(
  type({
    version: type.unit(SESSION_FORMAT_VERSION),
    slots: { A: soundSchema, B: soundSchema },
    activeSlot: "'A' | 'B'",
    tuning: tuningSourceSchema,
    referencePitchHz: referencePitchSchema,
    isTuningKept: 'boolean',
    isHoldEnabled: 'boolean',
    settings: {
      qualityMode: type.enumerated(...QUALITY_MODES),
      maxVoices: positiveIntegerSchema.atMost(Limit.maxVoiceCount),
      mpeEnabled: 'boolean',
      bendRangeSemitones: positiveIntegerSchema.atMost(Limit.maxBendRangeSemitones),
      keyMapping: type.enumerated(...KEY_MAPPINGS),
    },
    keyboard: {
      layout: "'piano' | 'hex' | 'steps' | null",
      periodCount: '2 | 3 | 4 | null',
      touchMode: "'glide' | 'retrigger'",
      periodShift: 'number.integer',
      isMiniKeyboardCollapsed: 'boolean',
      hasSeenGestureHints: 'boolean',
    },
  }),
);

/** Gesture hints belong to the app's first launch, not to every new instance. */
function createNewInstanceSession(): SessionState {
  const state = createSessionState();
  return { ...state, keyboard: { ...state.keyboard, hasSeenGestureHints: true } };
}

function parseSessionText(sessionText: string): SessionState {
  const stored = sessionTextSchema(sessionText);
  return stored instanceof type.errors
    ? createNewInstanceSession()
    : restoreSession({ ...stored, midiDevices: [] });
}

function loadHostPreset(state: SessionState, presetIndex: number, isTuningKept: boolean): SessionState {
  const preset = FACTORY_PRESETS[presetIndex];
  return preset
    ? { ...loadPreset({ ...state, isTuningKept }, preset), isTuningKept: state.isTuningKept }
    : state;
}

/** Returns the engine's values that differ from the session's by more than their float32 rounding. */
export function getHostChangedValues(
  state: SessionState,
  { parameterValues }: HostSnapshot,
): Partial<ParameterValues> {
  const { params } = selectPatch(state);
  const entries = PARAMETERS.map(({ id }, index) => [id, parameterValues[index]] as const);
  return Object.fromEntries(entries.filter(([id, value]) => Math.fround(params[id]) !== Math.fround(value)));
}

export function createHostSession(snapshot: HostSnapshot): SessionState {
  // The engine has applied Keep tuning: tuningPresetIndex names only a preset whose tuning it loaded.
  const tunedState = loadHostPreset(
    parseSessionText(snapshot.sessionText),
    snapshot.tuningPresetIndex,
    false,
  );
  const state = loadHostPreset(tunedState, snapshot.presetIndex, true);
  return setParameters(state, getHostChangedValues(state, snapshot));
}
