// Factory presets state every modulation as the value that its destination reaches, in the destination's
// own unit. This file converts those values to the normalized offsets that a patch stores.
import { computeOffset } from '../../patch/macroTargets';
import type { ParameterId } from '../../patch/parameters';
import {
  createPatch,
  MACRO_IDS,
  type Macro,
  type ModulationSource,
  type ParameterValues,
  type PatchDescription,
} from '../../patch/patch';
import type { BuiltInTuningId } from '../../tuning/builtInScales';
import { getBuiltInTuning } from '../../tuning/builtInTunings';
import { DEFAULT_REFERENCE_PITCH_HZ } from '../../tuning/pitch';
import { FACTORY_ID_PREFIX, type Preset, type PresetTuning } from '../preset';
import { toTuningSource } from '../storedTuning';

type Envelope = [attackSeconds: number, decaySeconds: number, sustainLevel: number, releaseSeconds: number];

/** `peakValue` is the destination's value when the source is 1. An LFO swings as far the other way. */
type SlotDescription = [source: ModulationSource, destination: ParameterId, peakValue: number];

interface MacroDescription {
  name: string;
  /** The knob's position on load, in [0, 1). There the macro leaves its targets at their stored values. */
  position: number;
  /** The value of each target when the knob is fully up. */
  targets: Partial<ParameterValues>;
}

interface PresetDescription {
  /** Permanent: favorites and host projects refer to it. */
  slug: string;
  name: string;
  /** The first tag is the category. */
  tags: string[];
  /** A built-in tuning that the preset is made for. */
  tuningId?: BuiltInTuningId;
  params: PatchDescription['params'];
  envelopes: Partial<Record<'env1' | 'env2' | 'env3', Envelope>>;
  modSlots: SlotDescription[];
  macros: [MacroDescription, MacroDescription, MacroDescription, MacroDescription];
}

const OFFSET_DECIMAL_COUNT = 3;

function roundOffset(offset: number): number {
  // Adding 0 turns -0, which JSON cannot store, into 0.
  return Number(offset.toFixed(OFFSET_DECIMAL_COUNT)) + 0;
}

function createMacro(params: ParameterValues, { name, position, targets }: MacroDescription): Macro {
  const entries = Object.entries(targets) as [ParameterId, number][];
  return {
    name,
    targets: entries.map(([paramId, peakValue]) => {
      const max = roundOffset(computeOffset(paramId, params[paramId], peakValue));
      return { paramId, min: roundOffset((-max * position) / (1 - position)), max };
    }),
  };
}

function createParameterValues({ params, envelopes, macros }: PresetDescription): ParameterValues {
  const envelopeEntries = Object.entries(envelopes).flatMap(([id, [attack, decay, sustain, release]]) => [
    [`${id}AttackSeconds`, attack],
    [`${id}DecaySeconds`, decay],
    [`${id}SustainLevel`, sustain],
    [`${id}ReleaseSeconds`, release],
  ]);
  const macroEntries = MACRO_IDS.map((id, index) => [id, macros[index].position]);
  return createPatch({ params: { ...params, ...Object.fromEntries([...envelopeEntries, ...macroEntries]) } })
    .params;
}

function createPresetTuning(tuningId: BuiltInTuningId): PresetTuning {
  return { ...toTuningSource(getBuiltInTuning(tuningId)), referencePitchHz: DEFAULT_REFERENCE_PITCH_HZ };
}

export function definePreset(description: PresetDescription): Preset {
  const { slug, name, tags, tuningId } = description;
  const params = createParameterValues(description);
  const modSlots = description.modSlots.map(([source, destination, peakValue]) => ({
    source,
    destination,
    amount: roundOffset(computeOffset(destination, params[destination], peakValue)),
  }));
  const macros = description.macros.map((macro) => createMacro(params, macro));
  return {
    id: FACTORY_ID_PREFIX + slug,
    name,
    isFactory: true,
    tags,
    patch: createPatch({ params, modSlots, macros }),
    tuning: tuningId === undefined ? null : createPresetTuning(tuningId),
  };
}
