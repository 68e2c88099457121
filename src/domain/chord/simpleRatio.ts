// Finds the frequency ratio, such as 4:5:6, that a chord approximates. Each candidate costs its
// tuning error plus a penalty for large prime factors, and the cheapest one is chosen.
import { convertCentsToRatio, convertRatioToCents } from '../tuning/cents';

export interface SimpleRatio {
  /** One term per pitch, ascending. */
  terms: number[];
  /** The largest error of any interval within the chord. */
  errorCents: number;
}

const MAX_BASS_TERM = 32;
/** Bounds the factorization; it admits intervals of more than ten octaves. */
const MAX_TERM = 2048;
const MAX_ERROR_CENTS = 36;
const CENTS_PER_COMPLEXITY = 1.5;

/** Euler's gradus, less one, of the terms' least common multiple: p - 1 for each prime factor p. */
function computeComplexity(terms: readonly number[]): number {
  let remainders = terms;
  let complexity = 0;
  let factor = 2;
  while (remainders.some((remainder) => remainder > 1)) {
    if (remainders.some((remainder) => remainder % factor === 0)) {
      remainders = remainders.map((remainder) => (remainder % factor === 0 ? remainder / factor : remainder));
      complexity += factor - 1;
    } else {
      factor++;
    }
  }
  return complexity;
}

function approximateChord(pitchesCents: readonly number[], bassTerm: number): SimpleRatio | null {
  const exactTerms = pitchesCents.map((cents) => bassTerm * convertCentsToRatio(cents - pitchesCents[0]));
  const terms = exactTerms.map(Math.round);
  if (new Set(terms).size < terms.length || terms[terms.length - 1] > MAX_TERM) return null;
  const errors = terms.map((term, index) => convertRatioToCents(exactTerms[index] / term));
  const errorCents = Math.max(...errors) - Math.min(...errors);
  return errorCents <= MAX_ERROR_CENTS ? { terms, errorCents } : null;
}

/** `pitchesCents` is ascending. Returns null if no simple ratio is within MAX_ERROR_CENTS. */
export function findSimpleRatio(pitchesCents: readonly number[]): SimpleRatio | null {
  let bestRatio: SimpleRatio | null = null;
  let lowestCost = Infinity;
  for (let bassTerm = 1; bassTerm <= MAX_BASS_TERM; bassTerm++) {
    const ratio = approximateChord(pitchesCents, bassTerm);
    const cost = ratio ? ratio.errorCents + CENTS_PER_COMPLEXITY * computeComplexity(ratio.terms) : Infinity;
    if (cost < lowestCost) {
      lowestCost = cost;
      bestRatio = ratio;
    }
  }
  return bestRatio;
}
