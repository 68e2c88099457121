export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Modulo whose result has the sign of `divisor`. */
export function computeFlooredModulo(dividend: number, divisor: number): number {
  'worklet';
  return dividend - divisor * Math.floor(dividend / divisor);
}

export function computeGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : computeGreatestCommonDivisor(second, first % second);
}
