import type { ParameterRange, Unit } from './parameterDefinition';

const MINUS_SIGN = '−';

/** Formats with a typographic minus sign. A value that rounds to zero has no sign. */
export function formatNumber(value: number, fractionDigitCount: number, hasPlusSign = false): string {
  const digits = Math.abs(value).toFixed(fractionDigitCount);
  if (Number(digits) === 0) return digits;
  if (value < 0) return MINUS_SIGN + digits;
  return hasPlusSign ? `+${digits}` : digits;
}

/** Formats with at most `maxFractionDigitCount` fraction digits and no trailing zeros. */
function formatTrimmed(value: number, maxFractionDigitCount: number, hasPlusSign = false): string {
  return formatNumber(value, maxFractionDigitCount, hasPlusSign).replace(/\.0+$|(\.\d*[1-9])0+$/, '$1');
}

function roundToThreeDigits(value: number): number {
  return Number(value.toPrecision(3));
}

/** "0.35 Hz", "41.2 Hz", "440 Hz", "1.20 kHz" */
export function formatFrequency(frequencyHz: number): string {
  const roundedHz = roundToThreeDigits(frequencyHz);
  if (roundedHz < 1) return `${roundedHz.toFixed(2)} Hz`;
  return roundedHz < 1000 ? `${roundedHz.toPrecision(3)} Hz` : `${(roundedHz / 1000).toPrecision(3)} kHz`;
}

/** "2.5 ms", "420 ms", "2.4 s" */
export function formatDuration(seconds: number): string {
  const roundedSeconds = roundToThreeDigits(seconds);
  if (roundedSeconds >= 1) return `${formatTrimmed(roundedSeconds, 2)} s`;
  return `${formatTrimmed(seconds * 1000, seconds < 0.01 ? 1 : 0)} ms`;
}

/** "−2.0 dB" */
export function formatDecibels(decibels: number): string {
  return decibels === -Infinity ? 'Off' : `${formatNumber(decibels, 1, true)} dB`;
}

/** "42%" for 0.42, or "+42%" if `isSigned`. */
export function formatPercent(fraction: number, isSigned = false): string {
  return `${formatNumber(fraction * 100, 0, isSigned)}%`;
}

function formatPan(pan: number): string {
  const percent = Math.round(Math.abs(pan) * 100);
  if (percent === 0) return 'Center';
  return `${percent}% ${pan < 0 ? 'L' : 'R'}`;
}

const FORMATTER_BY_UNIT: Record<Unit, (value: number, isSigned: boolean) => string> = {
  none: (value) => formatTrimmed(value, 2),
  percent: (fraction, isSigned) => `${formatTrimmed(fraction * 100, 1, isSigned)}%`,
  level: (gain) => formatDecibels(20 * Math.log10(gain)),
  pan: formatPan,
  hertz: formatFrequency,
  seconds: formatDuration,
  decibels: formatDecibels,
  cents: (cents, isSigned) => `${formatTrimmed(cents, 1, isSigned)}¢`,
  semitones: (semitones, isSigned) => `${formatTrimmed(semitones, 2, isSigned)} st`,
  octaves: (octaves, isSigned) => `${formatTrimmed(octaves, 2, isSigned)} oct`,
  ratio: (ratio) => `${formatTrimmed(ratio, 1)}:1`,
  bpm: (tempoBpm) => `${formatTrimmed(tempoBpm, 1)} BPM`,
};

/** Returns `value` in a musician's units, such as "1.20 kHz", "420 ms", "−2.0 dB" or "+14¢". */
export function formatValue(parameter: ParameterRange, value: number): string {
  if (parameter.kind === 'toggle') return value === 0 ? 'Off' : 'On';
  if (parameter.kind === 'choice') return parameter.options[value].label;
  return FORMATTER_BY_UNIT[parameter.unit](value, parameter.min < 0);
}
