import type { AnatomyInput } from '@/domain/anatomy/describeSound';
import { Limit } from '@/domain/engine/protocol';
import { createPatch, type PatchDescription } from '@/domain/patch/patch';
import type { Preset } from '@/domain/presets/preset';
import { DEFAULT_TUNING, findBuiltInTuning } from '@/domain/tuning/builtInTunings';
import { DEFAULT_REFERENCE_PITCH_HZ } from '@/domain/tuning/pitch';

export function createAnatomyInput(
  description: PatchDescription = {},
  tuningId: string = DEFAULT_TUNING.id,
): AnatomyInput {
  const tuning = findBuiltInTuning(tuningId);
  if (!tuning) throw new RangeError(`tuningId=${tuningId} is not a built-in tuning`);
  return {
    patch: createPatch(description),
    tuning,
    referencePitchHz: DEFAULT_REFERENCE_PITCH_HZ,
    maxVoices: Limit.maxVoiceCount,
  };
}

export function createPresetInput({ patch, tuning }: Preset): AnatomyInput {
  return createAnatomyInput(patch, tuning?.id);
}
