import type { Overrides } from '../engine/messages';
import type { EffectId } from '../graphs/effects';
import type { EnvelopeId } from '../graphs/envelope';
import type { SourceKind } from '../patch/labels';
import type { ParameterId } from '../patch/parameters';

export type OscillatorId = 'osc1' | 'osc2';
export type LfoId = 'lfo1' | 'lfo2';
export type Gesture = 'velocity' | 'modwheel' | 'pressure' | 'slide';
export type Stage = 'osc' | 'unison' | 'fm' | 'filter' | 'amp' | 'fx';

/** The patch as it is heard under some overrides; `{}` is the patch itself. */
export type Variant = Partial<Overrides>;

export type ComparisonKind = 'darker' | 'brighter' | 'wider' | 'slower' | 'longer' | 'shorter' | 'noEffect';
export type PropertyKind = 'silent' | 'quiet' | 'dark' | 'bright' | 'wide';

/** What a text asserts about a note on step 0, in a form that tests check against rendered audio. */
export type Claim = { kind: ComparisonKind; subject: Variant; baseline: Variant } | { kind: PropertyKind };

export type CardPicture =
  | { kind: 'oscillator'; oscillator: OscillatorId }
  | { kind: 'envelope'; envelope: EnvelopeId }
  | { kind: 'lfo'; lfo: LfoId }
  | { kind: 'effect'; effect: EffectId }
  /** The normalized values between which a source moves a control. */
  | { kind: 'sweep'; sourceKind: SourceKind | null; start: number; end: number }
  | { kind: 'sourceMix' | 'unison' | 'filter' | 'arpeggio' | 'glide' | 'tuning' | 'silence' | 'noEffect' };

export type CardTarget = { parameterId: ParameterId } | { slotIndex: number } | 'tuning';

export interface AnatomyCard {
  /** Unique within a patch, and stable while the patch is edited. */
  ruleId: string;
  /** The name of the part, as on the Edit screen. */
  partName: string;
  title: string;
  body: string;
  picture: CardPicture;
  target: CardTarget;
  stage?: Stage;
  /** A macro or a gesture: it is listed after the parts that sound by themselves. */
  isPerformanceControl?: boolean;
  /** Takes the part out of the sound. Absent if that would change nothing, or leave nothing. */
  bypass?: Variant;
  /** The gesture that the audition phrase performs, without which the part is not heard. */
  gesture?: Gesture;
  /** Replaces the steps of the audition phrase. */
  auditionSteps?: readonly number[];
  claims?: Claim[];
}

/** The claim that the patch is `kind` compared with `baseline`. */
export function compareWith(kind: ComparisonKind, baseline: Variant): Claim {
  return { kind, subject: {}, baseline };
}
