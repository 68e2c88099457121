import type { ParameterValues } from '../../patch/patch';
import type { Claim, ComparisonKind } from '../card';
import { fixParameters, type SoundModel } from '../model/soundModel';

type Values = Partial<ParameterValues>;

const NO_TAILS: Values = { delayEnabled: 0, reverbEnabled: 0, arpEnabled: 0 };

/** Settings under which no other part has the same kind of effect, and so none can mask it. */
const NEUTRAL_VALUES: Partial<Record<ComparisonKind, Values>> = {
  longer: { ...NO_TAILS, driveEnabled: 0, phaserEnabled: 0, chorusEnabled: 0, env1ReleaseSeconds: 0.05 },
  slower: NO_TAILS,
  shorter: { ...NO_TAILS, driveEnabled: 0, compressorEnabled: 0 },
  wider: { ...NO_TAILS, chorusEnabled: 0, phaserEnabled: 0, osc1Pan: 0, osc2Pan: 0, unisonSpread: 0 },
};

/** The claim that the patch is `kind` with the values `subject`, compared with the values `baseline`. */
export function compareValues(
  model: SoundModel,
  kind: ComparisonKind,
  subject: Values,
  baseline: Values,
): Claim {
  const commonValues = { ...NEUTRAL_VALUES[kind], ...subject };
  return {
    kind,
    subject: fixParameters(model, commonValues),
    baseline: fixParameters(model, { ...commonValues, ...baseline }),
  };
}
