// Phrases that several rules share.
import { formatDuration, formatNumber, formatPercent, formatValue } from '../patch/formatValue';
import { PARAMETER_BY_ID, type ParameterId } from '../patch/parameters';
import { convertCentsToRatio, OCTAVE_CENTS, SEMITONE_CENTS } from '../tuning/cents';

const COUNT_WORDS = ['no', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight'];
const INTERVAL_NAMES: Partial<Record<number, string>> = {
  1: 'a semitone',
  5: 'a fourth',
  7: 'a fifth',
  12: 'an octave',
  19: 'an octave and a fifth',
};
/** An interval this close to a whole number of semitones is named after it. */
const NAMED_INTERVAL_TOLERANCE_CENTS = 15;

const MIN_AUDIBLE_LEVEL = 0.003;

/** A false or empty part is left out. */
export type OptionalText = string | false | undefined;

export function joinSentences(...sentences: OptionalText[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** "a, b and c" */
export function joinList(items: readonly OptionalText[], conjunction: 'and' | 'or' = 'and'): string {
  const texts = [...new Set(items.filter(Boolean))];
  return [texts.slice(0, -1).join(', '), texts.at(-1)].filter(Boolean).join(` ${conjunction} `);
}

/** Keeps a line from breaking between a number and its unit. */
export function bindUnits(text: string): string {
  return text.replace(/(\d) (?=(k?Hz|m?s|dB|BPM|cents?)\b)/g, '$1\u00A0');
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function spellCount(count: number): string {
  return COUNT_WORDS[count] ?? String(count);
}

export function roundToTwoDigits(value: number): number {
  return Number(value.toPrecision(2));
}

export function formatRoughDuration(seconds: number): string {
  return formatDuration(roundToTwoDigits(seconds));
}

/** "440 Hz", "1.2 kHz" */
export function formatRoughFrequency(frequencyHz: number): string {
  const roundedHz = roundToTwoDigits(frequencyHz);
  return roundedHz < 1000 ? `${roundedHz} Hz` : `${roundedHz / 1000} kHz`;
}

function formatWholeUnits(value: number, unit: string): string {
  return `${formatNumber(value, 0)} ${unit}${Math.round(Math.abs(value)) === 1 ? '' : 's'}`;
}

export function formatWholeCents(cents: number): string {
  return formatWholeUnits(Math.abs(cents), 'cent');
}

function formatWholeDecibels(decibels: number): string {
  return `${formatNumber(decibels, 0)} dB`;
}

/** Formats a computed value with few digits, and with its unit spelled out. */
export function formatParameter(id: ParameterId, value: number): string {
  const parameter = PARAMETER_BY_ID[id];
  switch (parameter.unit) {
    case 'percent':
      return formatPercent(value);
    case 'level':
      return value < MIN_AUDIBLE_LEVEL ? 'silence' : formatWholeDecibels(20 * Math.log10(value));
    case 'decibels':
      return formatWholeDecibels(value);
    case 'hertz':
      return id.endsWith('RateHz') ? describeRate(value) : formatRoughFrequency(value);
    case 'cents':
      return formatWholeUnits(value, 'cent');
    case 'semitones':
      return formatWholeUnits(value, 'semitone');
    case 'octaves':
      return `${formatNumber(value, 1)} octaves`;
    case 'pan':
      return formatValue(parameter, value).replace(/L$/, 'left').replace(/R$/, 'right').toLowerCase();
    default:
      return formatValue(parameter, roundToTwoDigits(value));
  }
}

/** "5.5 times a second", "about once a second", "once every 3.2 s" */
export function describeRate(rateHz: number): string {
  if (roundToTwoDigits(rateHz) === 2) return 'twice a second';
  if (rateHz >= 1.15) return `${roundToTwoDigits(rateHz)} times a second`;
  return rateHz > 0.87 ? 'about once a second' : `once every ${formatRoughDuration(1 / rateHz)}`;
}

/** "7 cents", "a fifth", "two octaves", "about 15 semitones" */
export function describeInterval(cents: number): string {
  const distanceCents = Math.abs(cents);
  const semitoneCount = Math.round(distanceCents / SEMITONE_CENTS);
  const isWhole = Math.abs(distanceCents - semitoneCount * SEMITONE_CENTS) <= NAMED_INTERVAL_TOLERANCE_CENTS;
  if (semitoneCount === 0 || (!isWhole && semitoneCount <= 2)) return formatWholeCents(cents);
  if (!isWhole) return `${(distanceCents / SEMITONE_CENTS).toFixed(1)} semitones`;
  const octaveCount = (semitoneCount * SEMITONE_CENTS) / OCTAVE_CENTS;
  return (
    INTERVAL_NAMES[semitoneCount] ??
    (Number.isInteger(octaveCount) ? `${spellCount(octaveCount)} octaves` : `${semitoneCount} semitones`)
  );
}

/** "an octave below", "a fifth above" */
export function describeTransposition(cents: number): string {
  return `${describeInterval(cents)} ${cents < 0 ? 'below' : 'above'}`;
}

/** The rate at which a tone at `frequencyHz` beats against one that is `cents` away. */
export function describeBeating(frequencyHz: number, cents: number): string {
  return describeRate(frequencyHz * (convertCentsToRatio(Math.abs(cents)) - 1));
}
