// Compares a scale's intervals above step 0 with pure ratios and with 12-TET.

import { convertRatioToCents, SEMITONE_CENTS } from '../cents';
import { computeStepCents, findNearestStep, type Scale } from '../scale';

/** In order of importance: a scale without a written guide shows the first ones that it comes near. */
const INTERVAL_NAMES = {
  '3/2': 'Fifth',
  '5/4': 'Major third',
  '6/5': 'Minor third',
  '7/4': 'Seventh',
  '4/3': 'Fourth',
  '5/3': 'Major sixth',
  '11/8': 'Wide fourth',
  '7/6': 'Narrow third',
  '9/7': 'Wide third',
  '11/9': 'Neutral third',
  '7/5': 'Tritone',
  '8/5': 'Minor sixth',
  '13/8': 'Neutral sixth',
  '9/8': 'Whole tone',
  '8/7': 'Wide tone',
  '15/8': 'Major seventh',
  '16/15': 'Half step',
  '2/1': 'Octave',
  '7/3': 'Narrow tenth',
} as const;

export type PureRatio = keyof typeof INTERVAL_NAMES;

export interface IntervalComparison {
  ratio: PureRatio;
  name: string;
  /** The scale's step nearest to the pure interval. */
  step: number;
  pureCents: number;
  tunedCents: number;
  equalTemperedCents: number;
}

const NEAR_CENTS = 20;
const MIN_INTERVAL_COUNT = 3;
const MAX_INTERVAL_COUNT = 6;

export function roundToSemitone(cents: number): number {
  return Math.round(cents / SEMITONE_CENTS) * SEMITONE_CENTS;
}

export function compareInterval(scale: Scale, ratio: PureRatio): IntervalComparison {
  const [numerator, denominator] = ratio.split('/').map(Number);
  const pureCents = convertRatioToCents(numerator / denominator);
  const step = findNearestStep(scale, pureCents);
  return {
    ratio,
    name: INTERVAL_NAMES[ratio],
    step,
    pureCents,
    tunedCents: computeStepCents(scale, step),
    equalTemperedCents: roundToSemitone(pureCents),
  };
}

export function computeErrorCents({ tunedCents, pureCents }: IntervalComparison): number {
  return Math.abs(tunedCents - pureCents);
}

/** The most important ratios that `scale` comes near, or else its closest three, in ascending size. */
export function chooseRatios(scale: Scale): PureRatio[] {
  const intervals = (Object.keys(INTERVAL_NAMES) as PureRatio[]).map((ratio) =>
    compareInterval(scale, ratio),
  );
  const nearIntervals = intervals.filter((interval) => computeErrorCents(interval) <= NEAR_CENTS);
  const chosenIntervals =
    nearIntervals.length >= MIN_INTERVAL_COUNT
      ? nearIntervals.slice(0, MAX_INTERVAL_COUNT)
      : intervals
          .sort((first, second) => computeErrorCents(first) - computeErrorCents(second))
          .slice(0, MIN_INTERVAL_COUNT);
  return chosenIntervals
    .sort((first, second) => first.pureCents - second.pureCents)
    .map(({ ratio }) => ratio);
}
