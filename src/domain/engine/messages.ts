import {
  KEY_MAPPINGS,
  MessageType,
  QUALITY_MODES,
  SettingId,
  type KeyMapping,
  type QualityMode,
} from './protocol';
import { PARAMETER_BY_ID, type ParameterId } from '../patch/parameters';
import { MODULATION_SOURCES, type ParameterValues, type Patch } from '../patch/patch';
import { getRoutes } from '../patch/routes';

export type Message = readonly number[];

/** A tuning as the engine needs it. The frequency of a step is rootFrequencyHz × 2^(cents / 1200). */
export interface TuningTable {
  /** Frequency of step 0. */
  rootFrequencyHz: number;
  /** Cents of degrees 1..N; the last one is the period. */
  degreeCents: readonly number[];
  /** Step of each of the 128 MIDI keys; null for an unmapped key. */
  keySteps: readonly (number | null)[];
}

export interface EngineSettings {
  qualityMode: QualityMode;
  maxVoices: number;
  mpeEnabled: boolean;
  /** Range of the MPE member channels while MPE is on, otherwise of every channel. */
  bendRangeSemitones: number;
  keyMapping: KeyMapping;
}

export const DEFAULT_ENGINE_SETTINGS: EngineSettings = {
  qualityMode: 'liveSafe',
  maxVoices: 16,
  mpeEnabled: false,
  bendRangeSemitones: 2,
  keyMapping: 'stepPerKey',
};

/** A temporary change of what is heard that leaves the patch untouched. */
export interface Overrides {
  gainDb: number;
  /** Indices into the result of getRoutes. */
  mutedRouteIndices: readonly number[];
  isEqualTempered: boolean;
  params: Partial<ParameterValues>;
}

export const NO_OVERRIDES: Overrides = {
  gainDb: 0,
  mutedRouteIndices: [],
  isEqualTempered: false,
  params: {},
};

function encodeParameterPairs(params: Partial<ParameterValues>): number[] {
  return Object.entries(params).flatMap(([id, value]) => [PARAMETER_BY_ID[id as ParameterId].address, value]);
}

function encodeRouteWords(patch: Patch): number[] {
  return getRoutes(patch).flatMap(({ source, destination, offset, amount }) => [
    MODULATION_SOURCES.indexOf(source),
    PARAMETER_BY_ID[destination].address,
    offset,
    amount,
  ]);
}

export function encodeNoteOn(noteId: number, step: number, velocity: number): Message {
  return [MessageType.noteOn, noteId, step, velocity];
}

export function encodeNoteOff(noteId: number): Message {
  return [MessageType.noteOff, noteId, 0, 0];
}

export function encodeRecording(isRecording: boolean): Message {
  return [MessageType.setRecording, Number(isRecording), 0, 0];
}

export function encodeMidiBytes(sourceIndex: number, bytes: Iterable<number>): Message {
  return [MessageType.midiBytes, sourceIndex, ...bytes];
}

export function encodeParameter(id: ParameterId, value: number): Message {
  return [MessageType.setParameter, PARAMETER_BY_ID[id].address, value, 0];
}

export function encodePatch(patch: Patch): Message {
  const pairs = encodeParameterPairs(patch.params);
  return [MessageType.setPatch, pairs.length / 2, ...pairs, ...encodeRouteWords(patch)];
}

export function encodeRoutes(patch: Patch): Message {
  return [MessageType.setRoutes, ...encodeRouteWords(patch)];
}

export function encodeTuning({ rootFrequencyHz, degreeCents, keySteps }: TuningTable): Message {
  return [
    MessageType.setTuning,
    rootFrequencyHz,
    degreeCents.length,
    ...degreeCents,
    ...keySteps.map((step) => step ?? NaN),
  ];
}

export function encodeSetting(name: keyof typeof SettingId, value: number): Message {
  return [MessageType.setSetting, SettingId[name], value, 0];
}

export function encodeSettings(settings: EngineSettings): Message[] {
  return [
    encodeSetting('qualityMode', QUALITY_MODES.indexOf(settings.qualityMode)),
    encodeSetting('maxVoices', settings.maxVoices),
    encodeSetting('mpeEnabled', Number(settings.mpeEnabled)),
    encodeSetting('bendRangeSemitones', settings.bendRangeSemitones),
    encodeSetting('keyMapping', KEY_MAPPINGS.indexOf(settings.keyMapping)),
  ];
}

export function encodeOverrides({ gainDb, mutedRouteIndices, isEqualTempered, params }: Overrides): Message {
  const routeMask = mutedRouteIndices.reduce((mask, index) => mask | (1 << index), 0);
  return [
    MessageType.setOverrides,
    gainDb,
    routeMask,
    Number(isEqualTempered),
    ...encodeParameterPairs(params),
  ];
}
