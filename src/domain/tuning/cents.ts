export const OCTAVE_CENTS = 1200;
export const SEMITONE_CENTS = 100;

/** Scala files round cents to as few as three decimals. */
const EQUALITY_TOLERANCE_CENTS = 0.005;

export function convertRatioToCents(ratio: number): number {
  'worklet';
  return OCTAVE_CENTS * Math.log2(ratio);
}

export function convertCentsToRatio(cents: number): number {
  'worklet';
  return 2 ** (cents / OCTAVE_CENTS);
}

export function areCentsEqual(first: number, second: number): boolean {
  return Math.abs(first - second) < EQUALITY_TOLERANCE_CENTS;
}

/** At most two decimals: `1200¢`, `38.71¢`. */
export function formatCents(cents: number): string {
  return `${Number(cents.toFixed(2))}¢`.replace('-', '−');
}

/** A signed difference with one decimal: `+0.8¢`, `−5.2¢`, `0.0¢`. */
export function formatCentsOffset(cents: number): string {
  const magnitude = Math.abs(cents).toFixed(1);
  if (Number(magnitude) === 0) return `${magnitude}¢`;
  return `${cents < 0 ? '−' : '+'}${magnitude}¢`;
}
