import type { KeyboardScale } from '@/domain/keyboard/keyboardScale';
import { formatStepName, getStepLabel, type DegreeKind, type LabeledScale } from '@/domain/tuning/labels';

import { computeStepColor } from '../pitch/pitchColor';

export interface KeyAppearance {
  kind: DegreeKind;
  pitchColor: string;
  /** An octave's first key carries its number. */
  label: string;
  isRoot: boolean;
  spokenName: string;
}

const SPOKEN_SIGNS: Record<string, string> = {
  '♯': ' sharp',
  '♭': ' flat',
  '↑': ' up',
  '↓': ' down',
  '·': ', period',
};

/** `E♭↑4` becomes `E flat up 4`. */
function formatSpokenName(name: string): string {
  return name.replace(/−?\d+$/, ' $&').replace(/[♯♭↑↓·]/g, (sign) => SPOKEN_SIGNS[sign]);
}

function computeKeyAppearance(
  tuning: LabeledScale,
  scale: KeyboardScale,
  firstStep: number,
  keyStep: number,
): KeyAppearance {
  const step = firstStep + keyStep;
  const isRoot = keyStep % tuning.labels.length === 0;
  const name = formatStepName(tuning, step);
  return {
    kind: scale.kinds[keyStep % scale.stepCount],
    pitchColor: computeStepColor(tuning, step),
    label: isRoot ? name : getStepLabel(tuning, step),
    isRoot,
    spokenName: formatSpokenName(name),
  };
}

/** The lookup returns the same object for the same `keyStep`, which is relative to `firstStep`. */
export function createAppearanceLookup(
  tuning: LabeledScale,
  scale: KeyboardScale,
  firstStep: number,
): (keyStep: number) => KeyAppearance {
  const appearances: KeyAppearance[] = [];
  return (keyStep) => (appearances[keyStep] ??= computeKeyAppearance(tuning, scale, firstStep, keyStep));
}
