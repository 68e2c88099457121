export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export function listDivisors(value: number): number[] {
  return createRange(value + 1).filter((divisor) => value % divisor === 0);
}

/** The first of the candidates with the highest score. `candidates` must not be empty. */
export function findBest<T>(candidates: readonly T[], computeScore: (candidate: T) => number): T {
  const scores = candidates.map((candidate) => computeScore(candidate));
  return candidates[scores.reduce((best, score, index) => (score > scores[best] ? index : best), 0)];
}
