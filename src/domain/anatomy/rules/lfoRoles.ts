// What musicians call an LFO, by what it moves.
import { PARAMETER_BY_ID, type ParameterId } from '../../patch/parameters';
import type { Route } from '../../patch/routes';
import { SEMITONE_CENTS } from '../../tuning/cents';
import type { LfoId } from '../card';
import { getActiveRoutes } from '../model/inactivity';
import { getRange, type SoundModel } from '../model/soundModel';
import { computeLfoRateHz } from '../model/timing';

export interface LfoRole {
  /** "vibrato" */
  noun: string;
  /** For the summary: "quivers". */
  verb: string;
  /** What is heard, as a card's title. */
  title: string;
}

const VIBRATO_RATE_HZ = 3;
const PULSE_RATE_HZ = 1;
/** A fraction of a knob's travel, in each direction. */
const MIN_NOTABLE_TRAVEL = 0.065;
const MIN_NOTABLE_CENTS = 5;
/** A route of this amount moves Semitones by one semitone. */
const MAX_VIBRATO_SEMITONES_AMOUNT = 1 / 96;

export function isPitchDestination(id: ParameterId): boolean {
  return id.endsWith('Semitones') || id.endsWith('FineCents');
}

/** Oscillator 2 changes the tone instead of the pitch while it is synced, or is heard only as a modulator. */
export function isTimbrePitch(model: SoundModel, id: ParameterId): boolean {
  const isPitch = id === 'osc2Semitones' || id === 'osc2FineCents';
  return isPitch && (model.params.syncEnabled === 1 || getRange(model, 'osc2Level').max === 0);
}

function findPitchRole({ destination, amount }: Route, subject: string, rateHz: number): LfoRole {
  if (destination.endsWith('Semitones') && Math.abs(amount) > MAX_VIBRATO_SEMITONES_AMOUNT) {
    return { noun: 'pitch sweep', verb: 'swoops', title: `${subject} swoops up and down` };
  }
  return rateHz >= VIBRATO_RATE_HZ
    ? { noun: 'vibrato', verb: 'quivers', title: `${subject} has vibrato` }
    : { noun: 'pitch drift', verb: 'wavers', title: `${subject} drifts in and out of tune` };
}

/** Returns null for a destination whose movement has no name of its own. */
export function findLfoRole(model: SoundModel, route: Route, lfo: LfoId): LfoRole | null {
  const id = route.destination;
  const rateHz = computeLfoRateHz(model.params, lfo);
  const isFast = rateHz >= PULSE_RATE_HZ;
  const isLayered = getRange(model, 'osc1Level').max > 0 && getRange(model, 'osc2Level').max > 0;
  const subject =
    isLayered && id.startsWith('osc') ? `Oscillator ${id.startsWith('osc1') ? 1 : 2}` : 'The sound';
  if (isTimbrePitch(model, id) || id === 'fmAmount' || id === 'ringAmount') {
    return { noun: 'shimmer', verb: 'shimmers', title: 'The added overtones shimmer' };
  }
  if (isPitchDestination(id)) return findPitchRole(route, subject, rateHz);
  if (id === 'filterCutoffHz') {
    return isFast
      ? { noun: 'filter wobble', verb: 'wobbles', title: 'The filter wobbles' }
      : { noun: 'filter sweep', verb: 'slowly shifts color', title: 'The filter drifts up and down' };
  }
  if (id === 'masterGainDb' || id === 'osc1Level' || id === 'osc2Level') {
    return isFast
      ? { noun: 'tremolo', verb: 'pulses', title: `${subject} pulses in volume` }
      : { noun: 'slow swell', verb: 'breathes', title: `${subject} comes and goes` };
  }
  if (id.endsWith('Pan'))
    return { noun: 'side-to-side sway', verb: 'sways', title: `${subject} sways left and right` };
  if (!id.endsWith('Position')) return null;
  return { noun: 'color change', verb: 'keeps changing color', title: `${subject} keeps changing color` };
}

/** Whether the route, at the LFO's present depth, moves its destination too little to stand out. */
export function isLfoRouteFaint(model: SoundModel, { destination, amount }: Route, lfo: LfoId): boolean {
  const travel = Math.abs(amount) * getRange(model, `${lfo}Depth`).max;
  if (!isPitchDestination(destination)) return travel < MIN_NOTABLE_TRAVEL;
  const { min, max } = PARAMETER_BY_ID[destination];
  return travel * (max - min) * (destination.endsWith('Semitones') ? SEMITONE_CENTS : 1) < MIN_NOTABLE_CENTS;
}

/** The role of the first route of `lfo` that has one. */
export function findMainLfoRole(model: SoundModel, lfo: LfoId): LfoRole | undefined {
  return getActiveRoutes(model, lfo)
    .flatMap((route) => findLfoRole(model, route, lfo) ?? [])
    .at(0);
}
