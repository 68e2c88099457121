import { PARAMETER_BY_ID } from './parameters';
import { constrainValue } from './parameterValue';

const MS_PER_MINUTE = 60000;
const MAX_TAP_COUNT = 6;
/** A pause longer than a beat at the lowest tempo starts a new series of taps. */
const MAX_TAP_INTERVAL_MS = MS_PER_MINUTE / PARAMETER_BY_ID.tempoBpm.min;

/** Returns the recent taps that belong to one series with the tap at `timeMs`. */
export function appendTap(tapTimesMs: readonly number[], timeMs: number): number[] {
  const isSameSeries = timeMs - (tapTimesMs.at(-1) ?? -Infinity) <= MAX_TAP_INTERVAL_MS;
  return isSameSeries ? [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT) : [timeMs];
}

/** Returns the mean tempo in whole beats per minute, or null for fewer than two taps. */
export function computeTappedTempoBpm(tapTimesMs: readonly number[]): number | null {
  const intervalCount = tapTimesMs.length - 1;
  if (intervalCount < 1) return null;
  const meanIntervalMs = (tapTimesMs[intervalCount] - tapTimesMs[0]) / intervalCount;
  return constrainValue(PARAMETER_BY_ID.tempoBpm, Math.round(MS_PER_MINUTE / meanIntervalMs));
}
