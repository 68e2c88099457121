import { createPatch, type PatchDescription } from '../../patch/patch';
import { findBuiltInTuning } from '../../tuning/builtInTunings';
import { DEFAULT_REFERENCE_PITCH_HZ } from '../../tuning/pitch';
import { FACTORY_ID_PREFIX, type Preset, type PresetTuning } from '../preset';
import { toTuningSource } from '../storedTuning';

interface PresetDescription extends PatchDescription {
  /** Permanent: favorites and host projects refer to it. */
  slug: string;
  name: string;
  /** The first tag is the category. */
  tags: string[];
  /** A built-in tuning that the preset is made for. */
  tuningId?: string;
}

function getPresetTuning(tuningId: string): PresetTuning {
  const tuning = findBuiltInTuning(tuningId);
  if (!tuning) throw new RangeError(`tuningId=${tuningId} is not a built-in tuning`);
  return { ...toTuningSource(tuning), referencePitchHz: DEFAULT_REFERENCE_PITCH_HZ };
}

export function definePreset({ slug, name, tags, tuningId, ...patchDescription }: PresetDescription): Preset {
  const tuning = tuningId === undefined ? null : getPresetTuning(tuningId);
  return {
    id: FACTORY_ID_PREFIX + slug,
    name,
    isFactory: true,
    tags,
    patch: createPatch(patchDescription),
    tuning,
  };
}
